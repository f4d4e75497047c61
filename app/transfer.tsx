import { useTranslation } from 'react-i18next';

import { TaskStatus } from '@/components/transfer/TaskStatus';
import { TransferGroups } from '@/components/transfer/TransferGroups';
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
      <TransferGroups task={task} />
    </Screen>
  );
}
