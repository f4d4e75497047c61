import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnLeave } from '@/hooks/useOnLeave';
import { attempt } from '@/utils/attempt';

import { Button } from './Button';
import { Dialog, DialogActions, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The dialog waits for it, then calls `onClose`, or stays open and says that it failed. */
  onConfirm(): unknown;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { confirmLabel, cancelLabel, danger, onConfirm, onClose, children, ...dialog } = props;
  const { t } = useTranslation();
  const [status, setStatus] = useState<'asking' | 'working' | 'failed'>('asking');
  const working = status === 'working';

  function close(): void {
    setStatus('asking');
    onClose();
  }

  // A question that was walked away from may be untrue, or a trap, when the screen is next seen.
  useOnLeave(() => dialog.visible && !working && close());

  async function confirm(): Promise<void> {
    setStatus('working');
    if (await attempt(onConfirm)) close();
    else setStatus('failed');
  }

  return (
    <Dialog {...dialog} onClose={() => working || close()}>
      {children}
      <DialogActions error={status === 'failed' && t('saveFailed')}>
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          busy={working}
          onPress={() => void confirm()}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="text"
          disabled={working}
          onPress={close}
        />
      </DialogActions>
    </Dialog>
  );
}
