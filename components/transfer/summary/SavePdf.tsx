import { useTranslation } from 'react-i18next';

import { Button, Caption } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { Summary } from '@/services/transfer/summary/load';

import { TaskStatus } from '../TaskStatus';
import { useFileTask } from '../useFileTask';

export function SavePdf({ summary, withNotes }: { summary: Summary; withNotes: boolean }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'summary' });
  const { transfer } = useServices();
  const task = useFileTask();

  async function save(): Promise<string> {
    await transfer.saveSummary(summary, withNotes);
    return t(withNotes ? 'savedWithNotes' : 'saved');
  }

  return (
    <>
      {!task.busy && <TaskStatus task={task} />}
      {task.state.status === 'idle' && <Caption textAlign="center">{t('cloudFolder')}</Caption>}
      <Button
        icon="document-text-outline"
        label={t('action')}
        busy={task.busy}
        onPress={() => void task.run('summary', save)}
      />
    </>
  );
}
