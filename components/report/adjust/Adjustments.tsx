import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Group, Row, SwitchRow, useSave, useToast } from '@/components/ui';
import type { Correction } from '@/data/night/corrections';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import type { NightReport } from '@/types/records';

import { SleepTimeRow } from './SleepTimeRow';

const SHORTEST_TRIMMED_SEC = 5 * 60;

interface Regrouping {
  kind: 'divide' | 'rejoin';
  time?: string;
  run(): Promise<void>;
}

/** The corrections that few nights need. Each can be undone in the same place. */
export function Adjustments({ report, canRejoin }: { report: NightReport; canRejoin: boolean }) {
  const { t } = useTranslation('report');
  const formats = useFormats();
  const { nights } = useServices();
  const save = useSave();
  const toast = useToast();
  // The question outlives its dialog, so that its words hold still while that fades.
  const [asked, setAsked] = useState<Regrouping & { open: boolean }>();
  const { night, recordings, elapsedSec } = report;
  const correct = (correction: Correction) => nights.correct(night.id, correction);

  const regroupings = recordings.slice(1).map(({ id, startSec }): Regrouping => ({
    kind: 'divide',
    time: formats.nightTime(night, startSec),
    run: () => correct({ kind: 'split', recordingId: id }),
  }));
  if (canRejoin) regroupings.push({ kind: 'rejoin', run: () => nights.rejoin(night) });

  return (
    <>
      <Group title={t('adjust.title')} footnote={t('adjust.footnote')}>
        {!night.isDamaged &&
          elapsedSec >= SHORTEST_TRIMMED_SEC &&
          (['asleepSec', 'wokeSec'] as const).map((edge) => (
            <SleepTimeRow key={edge} report={report} edge={edge} />
          ))}
        {regroupings.map(({ kind, time, run }, index) => (
          <Row
            key={index}
            icon={kind === 'divide' ? 'cut-outline' : 'link-outline'}
            label={t(`${kind}.action`, { time })}
            hint={t(`${kind}.hint`, { total: recordings.length })}
            onPress={() => setAsked({ kind, time, run, open: true })}
          />
        ))}
        {recordings.length === 1 && (
          <SwitchRow
            icon="sunny-outline"
            label={t('nap.action')}
            hint={t('nap.hint')}
            value={night.isNap}
            onChange={(isNap) => void save(correct({ kind: 'label', isNap }))}
          />
        )}
        {!night.isNap && (night.score !== null || night.leftOut) && (
          <SwitchRow
            icon="eye-off-outline"
            label={t('leftOut.action')}
            hint={t('leftOut.hint')}
            value={night.leftOut}
            onChange={(leftOut) => void save(correct({ kind: 'leaveOut', leftOut }))}
          />
        )}
      </Group>
      {asked && (
        <ConfirmDialog
          visible={asked.open}
          title={t(`${asked.kind}.title`)}
          message={t(`${asked.kind}.message`, { time: asked.time })}
          confirmLabel={t(`${asked.kind}.confirm`)}
          onConfirm={() => asked.run().then(() => toast(t(`${asked.kind}.done`)))}
          onClose={() => setAsked({ ...asked, open: false })}
        />
      )}
    </>
  );
}
