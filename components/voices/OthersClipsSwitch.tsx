import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, SwitchRow, useSave, type IconName } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { Clip } from '@/types/records';

/** Turning it off asks first, if that would delete clips which are stored already. */
export function OthersClipsSwitch({ icon }: { icon?: IconName }) {
  const { t } = useTranslation('voices', { keyPrefix: 'othersClips' });
  const { voices, nights, settings } = useServices();
  const save = useSave();
  const keeps = useAppStore('settings', (state) => state.keepsOthersClips);
  const [question, setQuestion] = useState({ visible: false, clips: [] as Clip[] });
  const [busy, setBusy] = useState(false);

  async function change(keepsOthersClips: boolean): Promise<void> {
    const clips = keepsOthersClips ? [] : await voices.listOthersClips();
    if (clips.length > 0) setQuestion({ visible: true, clips });
    else await settings.update({ keepsOthersClips });
  }

  return (
    <>
      <SwitchRow
        icon={icon}
        label={t('label')}
        hint={t(keeps ? 'kept' : 'notKept')}
        value={keeps}
        disabled={busy}
        onChange={(next) => {
          setBusy(true);
          void save(change(next)).then(() => setBusy(false));
        }}
      />
      <ConfirmDialog
        danger
        visible={question.visible}
        title={t('confirmTitle')}
        message={t('confirm', { count: question.clips.length })}
        confirmLabel={t('confirmAction')}
        onConfirm={async () => {
          await nights.dropClips(question.clips);
          await settings.update({ keepsOthersClips: false });
        }}
        onClose={() => setQuestion({ ...question, visible: false })}
      />
    </>
  );
}
