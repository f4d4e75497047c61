import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group, Row, SwitchRow } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useClipBytes } from '@/hooks/useClipBytes';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import type { Tally } from '@/services/transfer/backupWriter';

import type { FileTask } from './useFileTask';

export function TransferGroups({ task: { run, busy } }: { task: FileTask }) {
  const { t } = useTranslation('transfer');
  const { transfer } = useServices();
  const formats = useFormats();
  const clipBytes = useClipBytes();
  const days = useAppStore('settings', (settings) => settings.clipRetentionDays);
  const [withClips, setWithClips] = useState(true);

  function inWords(tally: Tally): string {
    const nights = t('nights', { count: tally.nights });
    const clips = t('clips', { count: tally.clips });
    if (tally.clips === 0) return nights;
    return tally.nights === 0 ? clips : t('nightsAndClips', { nights, clips });
  }

  const saveBackup = () =>
    void run('backup', async (job) =>
      t('holds', { contents: inWords(await transfer.saveBackup({ ...job, withClips })) }),
    );

  const restore = () =>
    void run('restore', async (job) => {
      const added = await transfer.restore(job);
      if (added.nights + added.clips === 0) return t('restore.nothingNew');
      return t('restore.added', { contents: inWords(added) });
    });

  const saveCsv = () =>
    void run('csv', async (job) =>
      t('holds', { contents: t('nights', { count: await transfer.saveCsv(job) }) }),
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
        <Row
          icon="archive-outline"
          label={t('backup.action')}
          hint={t('backup.hint')}
          disabled={busy}
          onPress={saveBackup}
        />
      </Group>
      <Group
        title={t('restore.group')}
        footnote={days === null ? undefined : t('restore.retention', { days })}
      >
        <Row
          icon="refresh-outline"
          label={t('restore.action')}
          hint={t('restore.hint')}
          disabled={busy}
          onPress={restore}
        />
      </Group>
      <Group title={t('export')}>
        <Row
          icon="grid-outline"
          label={t('csv.action')}
          hint={t('csv.hint')}
          disabled={busy}
          onPress={saveCsv}
        />
      </Group>
    </>
  );
}
