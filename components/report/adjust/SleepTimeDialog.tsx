import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, DialogActions, ErrorText, haptics, TimePicker } from '@/components/ui';
import type { Correction } from '@/data/night/corrections';
import { usePreviewQuery } from '@/hooks/queries/usePreviewQuery';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import {
  edgeSecOf,
  timeOfDayAt,
  trimAtTime,
  type SleepEdge,
} from '@/services/statistics/sleepTimes';
import type { NightReport } from '@/types/records';
import { attempt } from '@/utils/attempt';

import { ScoreChange } from '../ScoreChange';

interface SleepTimeDialogProps {
  report: NightReport;
  edge: SleepEdge;
  /** Where the picker begins, if not at the edge as it stands. */
  suggestedSec?: number;
  visible: boolean;
  onClose(): void;
}

/** "I fell asleep at…" and "I woke at…", with the new score in view before it is saved. */
export function SleepTimeDialog(props: SleepTimeDialogProps) {
  const { report, edge, suggestedSec, visible, onClose } = props;
  const { t } = useTranslation(['report', 'common']);
  const formats = useFormats();
  const { nights } = useServices();
  const { night, elapsedSec } = report;
  const [picked, setPicked] = useState<{ time: string | null }>();
  const [status, setStatus] = useState<'picking' | 'submitted' | 'saving' | 'failed'>('picking');

  const initial = timeOfDayAt(report, suggestedSec ?? edgeSecOf(report, edge));
  const { time } = picked ?? { time: initial };
  const outcome = time === null ? null : trimAtTime(report, edge, time);
  const trim = typeof outcome === 'string' ? null : outcome;
  const { data: preview } = usePreviewQuery(night, visible ? trim : null);

  async function save(correction: Correction): Promise<void> {
    setStatus('saving');
    if (!(await attempt(() => nights.correct(night.id, correction)))) return setStatus('failed');
    haptics.success();
    setStatus('picking');
    onClose();
  }

  return (
    <Dialog
      visible={visible}
      title={t(`trim.${edge}.label`)}
      message={t(`trim.${edge}.message`)}
      onClose={onClose}
      onHidden={() => {
        setPicked(undefined);
        setStatus('picking');
      }}
    >
      <TimePicker
        initial={initial}
        submitted={status === 'submitted'}
        onChange={(next) => setPicked({ time: next })}
      />
      {typeof outcome === 'string' ? (
        <ErrorText>
          {t(`trim.${outcome}`, { times: formats.nightTimes(night, 0, elapsedSec) })}
        </ErrorText>
      ) : (
        <ScoreChange before={night} after={preview?.night} />
      )}
      <DialogActions error={status === 'failed' && t('common:saveFailed')}>
        <Button
          label={t('common:save')}
          busy={status === 'saving'}
          disabled={typeof outcome === 'string'}
          onPress={() => (trim ? void save(trim) : setStatus('submitted'))}
        />
        <Button label={t('common:cancel')} variant="text" onPress={onClose} />
      </DialogActions>
    </Dialog>
  );
}
