import { useTranslation } from 'react-i18next';

import { BackupGroup } from '@/components/transfer/BackupGroup';
import { ExportGroup } from '@/components/transfer/ExportGroup';
import { RestoreGroup } from '@/components/transfer/RestoreGroup';
import { TaskStatus } from '@/components/transfer/TaskStatus';
import { useFileTask } from '@/components/transfer/useFileTask';
import { Notice, Screen } from '@/components/ui';

export default function Transfer() {
  const { t } = useTranslation('transfer');
  const task = useFileTask();
  return (
    <Screen
      back
      title={t('title')}
      footer={task.state.status !== 'idle' && <TaskStatus task={task} />}
    >
      <Notice icon="folder-open-outline" message={t('cloudFolder')} />
      <BackupGroup task={task} />
      <RestoreGroup task={task} />
      <ExportGroup task={task} />
    </Screen>
  );
}
