import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { JobOptions } from '@/services/transfer/job';

import { TaskRow } from './TaskRow';
import type { FileTask } from './useFileTask';

export function ExportGroup({ task }: { task: FileTask }) {
  const { t } = useTranslation('transfer');
  const { transfer } = useServices();

  async function saveCsv(job: JobOptions): Promise<string> {
    return t('holds', { contents: t('nights', { count: await transfer.saveCsv(job) }) });
  }

  return (
    <Group title={t('export')}>
      <TaskRow task={task} name="csv" icon="grid-outline" work={saveCsv} />
    </Group>
  );
}
