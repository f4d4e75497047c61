import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Notice } from '@/components/ui';
import { useReadinessQuery } from '@/hooks/queries/useReadinessQuery';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';

import { WARNING_ICONS } from './Warnings';

export function StartButton() {
  const { t } = useTranslation('tonight');
  const { session } = useServices();
  const phase = useAppStore('session', (state) => state.phase);
  const { warnings, refetch } = useReadinessQuery();
  const [asking, setAsking] = useState(false);
  const mended = warnings.length === 0;

  async function startOrWarn(): Promise<void> {
    const { data } = await refetch();
    if (data?.warnings.length) setAsking(true);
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
        message={mended ? t('warning.mended') : undefined}
        confirmLabel={t(mended ? 'start' : 'warning.confirm')}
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
