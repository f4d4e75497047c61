import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, DialogActions, FactorChips } from '@/components/ui';
import { useOnLeave } from '@/hooks/useOnLeave';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/utils/attempt';

interface TagDialogProps {
  visible: boolean;
  savedIds: string[];
  onClose(): void;
}

/** Tags the night that is running, or else the one to come. Each tap is saved at once. */
export function TagDialog({ visible, savedIds, onClose }: TagDialogProps) {
  const { t } = useTranslation(['tonight', 'common']);
  const { tonightTags } = useServices();
  // Ahead of what is saved, so that a quick second tap builds on the first.
  const [tapped, setTapped] = useState<string[] | 'failed' | null>(null);
  useOnLeave(onClose);

  async function tag(ids: string[]): Promise<void> {
    setTapped(ids);
    if (!(await attempt(() => tonightTags.set(ids)))) setTapped('failed');
  }

  return (
    <Dialog
      visible={visible}
      title={t('tag.title')}
      message={t('tag.message')}
      onClose={onClose}
      onHidden={() => setTapped(null)}
    >
      <FactorChips
        selectedIds={Array.isArray(tapped) ? tapped : savedIds}
        onChange={(ids) => void tag(ids)}
      />
      <DialogActions error={tapped === 'failed' && t('common:saveFailed')}>
        <Button label={t('common:done')} onPress={onClose} />
      </DialogActions>
    </Dialog>
  );
}
