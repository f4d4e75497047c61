import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, useToast } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { problemOf } from '@/services/transfer/problems';
import type { Clip, Night } from '@/types/records';

interface SaveClipDialogProps {
  night: Night;
  /** Null hides the dialog. Keep it mounted, since the folder picker opens after that. */
  clip: Clip | null;
  onClose(): void;
}

export function SaveClipDialog({ night, clip, onClose }: SaveClipDialogProps) {
  const { t } = useTranslation('transfer');
  const { transfer } = useServices();
  const toast = useToast();
  const confirmed = useRef<Clip | null>(null);

  async function saveConfirmed(): Promise<void> {
    const chosen = confirmed.current;
    confirmed.current = null;
    if (!chosen) return;
    try {
      await transfer.saveClip(night, chosen);
      toast(t('clip.done'));
    } catch (error) {
      const problem = problemOf(error);
      if (problem === 'cancelled') return;
      console.warn(error);
      toast(`${t('clip.failed')} ${t(`problems.${problem}`)}`, 'failed');
    }
  }

  return (
    <ConfirmDialog
      visible={clip !== null}
      title={t('clip.action')}
      message={t('cloudFolder')}
      confirmLabel={t('clip.pickFolder')}
      onConfirm={() => (confirmed.current = clip)}
      onClose={onClose}
      onHidden={() => void saveConfirmed()}
    />
  );
}
