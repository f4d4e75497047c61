import { useTranslation } from 'react-i18next';

import { Button, Caption } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { Summary } from '@/services/transfer/summary';

import { TaskStatus } from './TaskStatus';
import { useFileTask } from './useFileTask';

export function SavePdf({ summary }: { summary: Summary }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'summary' });
  const { transfer } = useServices();
  const task = useFileTask();
  const save = () =>
    void task.run('summary', () => transfer.saveSummary(summary).then(() => t('saved')));
  return (
    <>
      {!task.busy && <TaskStatus task={task} />}
      {task.state.status === 'idle' && <Caption textAlign="center">{t('cloudFolder')}</Caption>}
      <Button icon="document-text-outline" label={t('action')} busy={task.busy} onPress={save} />
    </>
  );
}
