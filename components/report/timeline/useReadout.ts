import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { readingAt } from '@/services/statistics/timeline';
import type { NightReport } from '@/types/records';

/** The timeline in words: the moment under the cursor or, without one, the night's peak. */
export function useReadout(report: NightReport, cursorSec: number | null) {
  const { t } = useTranslation('report');
  const formats = useFormats();
  const { night, episodes, clips } = report;

  if (cursorSec === null) {
    const loudest = episodes.find(({ peakDb }) => peakDb === night.peakDb);
    return {
      headline: loudest
        ? t('timeline.loudest', { time: formats.nightTime(night, loudest.startSec) })
        : t('noSnoring'),
      detail: t(clips.length > 0 ? 'timeline.hintWithClips' : 'timeline.hint'),
    };
  }

  const time = formats.nightTime(night, cursorSec);
  const reading = readingAt(report, cursorSec);
  if (reading.pause) return { headline: time, detail: t(`timeline.pause.${reading.pause}`) };
  return {
    headline: `${time} · ${formats.decibels(reading.maxDb)}`,
    detail: reading.intensity ? t(`timeline.snoring.${reading.intensity}`) : t('noSnoring'),
  };
}
