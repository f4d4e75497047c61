import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Group } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { JobOptions } from '@/services/transfer/job';
import { attempt } from '@/utils/attempt';

import { wordRestore } from './outcomes';
import { TaskRow } from './TaskRow';
import type { FileTask } from './useFileTask';

export function RestoreGroup({ task }: { task: FileTask }) {
  const { t } = useTranslation('transfer', { keyPrefix: 'restore' });
  const { transfer, nights, settings } = useServices();
  const keptDays = useAppStore('settings', (state) => state.clipRetentionDays);
  const [offer, setOffer] = useState({ visible: false, days: 0, count: 0 });
  const { days, count } = offer;

  async function offerRetention(offeredDays: number): Promise<void> {
    setOffer({
      visible: true,
      days: offeredDays,
      count: await nights.countLosingClips(offeredDays),
    });
  }

  async function restore(job: JobOptions): Promise<string> {
    const restored = await transfer.restore(job);
    const { offeredRetentionDays } = restored;
    if (offeredRetentionDays) await attempt(() => offerRetention(offeredRetentionDays));
    return wordRestore(restored);
  }

  async function takeRetention(): Promise<void> {
    await settings.update({ clipRetentionDays: days });
    await nights.applyRetention();
  }

  return (
    <>
      <Group
        title={t('group')}
        footnote={keptDays === null ? undefined : t('retention', { days: keptDays })}
      >
        <TaskRow task={task} name="restore" icon="refresh-outline" work={restore} />
      </Group>
      <ConfirmDialog
        danger={count > 0}
        visible={offer.visible}
        title={t('offer.title', { days })}
        message={`${t('offer.reason', { days })} ${count > 0 ? t('offer.deletes', { count }) : t('offer.deletesLater')}`}
        confirmLabel={t('offer.take', { days })}
        cancelLabel={t('offer.keep')}
        onConfirm={takeRetention}
        onClose={() => setOffer({ ...offer, visible: false })}
      />
    </>
  );
}
