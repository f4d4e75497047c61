import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import { readingAt } from '@/services/statistics/timelineReading';
import type { NightReport } from '@/types/records';

import type { TimelineView } from './useTimelineView';

/** The timeline in words: the moment under the cursor or, without one, the loudest in view. */
export function useReadout(report: NightReport, view: TimelineView) {
  const { t } = useTranslation('report', { keyPrefix: 'timeline' });
  const formats = useFormats();
  const { timeline, cursorSec, loudestSec } = view;
  const timeAt = (sec: number) => formats.nightTime(report.night, sec);

  if (cursorSec === null) {
    const detail = t(view.canZoom(1) ? 'hintWithZoom' : 'hint');
    if (loudestSec !== null)
      return { headline: t('loudest', { time: timeAt(loudestSec) }), detail };
    return { headline: t(timeline.uncounted.length > 0 ? 'noneCounted' : 'noneHeard'), detail };
  }

  const reading = readingAt(report, timeline, cursorSec);
  const time = timeAt(reading.atSec);
  if (reading.heard === 'pause') return { headline: time, detail: t(`pause.${reading.reason}`) };
  const headline = `${time} · ${formats.decibels(reading.db)}`;
  if (reading.heard !== 'snoring') return { headline, detail: t(`heard.${reading.heard}`) };

  const snoring = t(`snoring.${reading.intensity}`);
  const detail =
    reading.louderDb === null
      ? t('lasting', { snoring, time: formats.duration(reading.episodeSec) })
      : t('underSound', { snoring, level: formats.decibels(reading.louderDb) });
  return { headline, detail };
}
