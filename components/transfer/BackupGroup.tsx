import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Row, SwitchRow } from '@/components/ui';
import { useClipBytesQuery } from '@/hooks/queries/useClipBytesQuery';
import { useReportQuery } from '@/hooks/queries/useReportQuery';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import type { Omission } from '@/services/transfer/backup/writer';
import type { JobOptions } from '@/services/transfer/job';

import { wordBackup } from './outcomes';
import { TaskRow } from './TaskRow';
import type { FileTask } from './useFileTask';

const MAX_LISTED_OMISSIONS = 20;

function OmissionRow({ night, lacks }: Omission) {
  const { t } = useTranslation('transfer', { keyPrefix: 'omissions' });
  const formats = useFormats();
  const isDeleted = useReportQuery(night.id).data === null;
  return (
    <Row
      icon="alert-circle-outline"
      label={formats.date(night.nightDate, 'withYear')}
      hint={t(isDeleted ? 'deleted' : lacks)}
      disabled={isDeleted}
      onPress={() => router.navigate(`/night/${night.id}`)}
    />
  );
}

export function BackupGroup({ task }: { task: FileTask }) {
  const { t } = useTranslation('transfer');
  const { transfer } = useServices();
  const formats = useFormats();
  const clipBytes = useClipBytesQuery().data;
  const [withClips, setWithClips] = useState(true);
  const [omissions, setOmissions] = useState<Omission[]>([]);

  async function save(job: JobOptions): Promise<string> {
    const backedUp = await transfer.saveBackup({ ...job, withClips });
    setOmissions(backedUp.omissions.slice(0, MAX_LISTED_OMISSIONS));
    return wordBackup(backedUp);
  }

  return (
    <>
      {omissions.length > 0 && (
        <Group title={t('omissions.title')} footnote={t('omissions.footnote')}>
          {omissions.map((omission) => (
            <OmissionRow key={omission.night.id} {...omission} />
          ))}
        </Group>
      )}
      <Group title={t('backup.group')} footnote={t('backup.footnote')}>
        <SwitchRow
          icon="pulse-outline"
          label={t('backup.withClips')}
          hint={clipBytes ? t('backup.clipSize', { size: formats.bytes(clipBytes) }) : undefined}
          value={withClips}
          disabled={task.busy}
          onChange={setWithClips}
        />
        <TaskRow task={task} name="backup" icon="archive-outline" work={save} />
      </Group>
    </>
  );
}
