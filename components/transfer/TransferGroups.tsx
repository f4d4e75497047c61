import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Row, SwitchRow, type IconName } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useClipBytesQuery } from '@/hooks/queries/useClipBytesQuery';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import type { Tally } from '@/services/transfer/backupWriter';
import type { JobOptions } from '@/services/transfer/job';

import type { FileTask } from './useFileTask';

export function TransferGroups({ task: { run, busy } }: { task: FileTask }) {
  const { t } = useTranslation('transfer');
  const { transfer } = useServices();
  const formats = useFormats();
  const clipBytes = useClipBytesQuery().data;
  const days = useAppStore('settings', (settings) => settings.clipRetentionDays);
  const [withClips, setWithClips] = useState(true);

  function inWords(tally: Tally): string {
    const nights = t('nights', { count: tally.nights });
    const clips = t('clips', { count: tally.clips });
    if (tally.clips === 0) return nights;
    return tally.nights === 0 ? clips : t('nightsAndClips', { nights, clips });
  }

  async function saveBackup(job: JobOptions): Promise<string> {
    return t('holds', { contents: inWords(await transfer.saveBackup({ ...job, withClips })) });
  }

  async function restore(job: JobOptions): Promise<string> {
    const added = await transfer.restore(job);
    if (added.nights + added.clips === 0) return t('restore.nothingNew');
    return t('restore.added', { contents: inWords(added) });
  }

  async function saveCsv(job: JobOptions): Promise<string> {
    return t('holds', { contents: t('nights', { count: await transfer.saveCsv(job) }) });
  }

  const taskRow = (name: 'backup' | 'restore' | 'csv', icon: IconName, work: typeof restore) => (
    <Row
      icon={icon}
      label={t(`${name}.action`)}
      hint={t(`${name}.hint`)}
      disabled={busy}
      onPress={() => void run(name, work)}
    />
  );

  return (
    <>
      <Group title={t('backup.group')} footnote={t('backup.footnote')}>
        <SwitchRow
          icon="pulse-outline"
          label={t('backup.withClips')}
          hint={clipBytes ? t('backup.clipSize', { size: formats.bytes(clipBytes) }) : undefined}
          value={withClips}
          disabled={busy}
          onChange={setWithClips}
        />
        {taskRow('backup', 'archive-outline', saveBackup)}
      </Group>
      <Group
        title={t('restore.group')}
        footnote={days === null ? undefined : t('restore.retention', { days })}
      >
        {taskRow('restore', 'refresh-outline', restore)}
      </Group>
      <Group title={t('export')}>{taskRow('csv', 'grid-outline', saveCsv)}</Group>
    </>
  );
}
