import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Group, Notice, Row, useToast } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';

export function DeleteAllGroup() {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAll' });
  const { deleteAllData } = useServices();
  const toast = useToast();
  const recording = useAppStore('session', (session) => session.night !== null);
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Group>
        <Row danger icon="trash-outline" label={t('label')} onPress={() => setAsking(true)} />
      </Group>
      <ConfirmDialog
        danger
        visible={asking}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('action')}
        onConfirm={() => deleteAllData().then(() => toast(t('done')))}
        onClose={() => setAsking(false)}
      >
        {recording && <Notice icon="moon" tone="warm" message={t('running')} />}
      </ConfirmDialog>
    </>
  );
}
