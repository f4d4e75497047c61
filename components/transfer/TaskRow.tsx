import { useTranslation } from 'react-i18next';

import { Row, type IconName } from '@/components/ui';
import type { JobOptions } from '@/services/transfer/job';

import type { FileTask } from './useFileTask';

interface TaskRowProps {
  task: FileTask;
  name: 'backup' | 'restore' | 'csv';
  icon: IconName;
  /** Resolves with a sentence about what it did. */
  work(job: JobOptions): Promise<string>;
}

export function TaskRow({ task, name, icon, work }: TaskRowProps) {
  const { t } = useTranslation('transfer');
  return (
    <Row
      icon={icon}
      label={t(`${name}.action`)}
      hint={t(`${name}.hint`)}
      disabled={task.busy}
      onPress={() => void task.run(name, work)}
    />
  );
}
