import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Notice, type IconName } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { StartWarning } from '@/services/readiness';

const WARNING_ICONS: Record<StartWarning, IconName> = {
  batteryLow: 'battery-dead-outline',
  storageLow: 'file-tray-full-outline',
};

export function StartButton() {
  const { t } = useTranslation('tonight');
  const { session, readiness } = useServices();
  const phase = useAppStore('session', (state) => state.phase);
  const [warnings, setWarnings] = useState<StartWarning[]>([]);
  const [asking, setAsking] = useState(false);

  async function startOrWarn(): Promise<void> {
    const found = await readiness.warnings();
    setWarnings(found);
    if (found.length > 0) setAsking(true);
    else await session.start();
  }

  return (
    <>
      <Button
        icon="moon"
        label={t('start')}
        busy={phase === 'starting'}
        disabled={phase !== 'idle'}
        onPress={() => void startOrWarn()}
      />
      <ConfirmDialog
        visible={asking}
        title={t('warning.title')}
        confirmLabel={t('warning.confirm')}
        cancelLabel={t('warning.cancel')}
        onConfirm={() => void session.start()}
        onClose={() => setAsking(false)}
      >
        {warnings.map((name) => (
          <Notice
            key={name}
            tone="warm"
            icon={WARNING_ICONS[name]}
            title={t(`warning.${name}.title`)}
            message={t(`warning.${name}.message`)}
          />
        ))}
      </ConfirmDialog>
    </>
  );
}
