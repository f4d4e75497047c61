import { useMemo, useState } from 'react';

import { timelineOf, wholeNight } from '@/services/statistics/timeline';
import { loudestSecIn } from '@/services/statistics/timelineReading';
import { nextZoomSec, viewAround } from '@/services/statistics/timelineZoom';
import type { Span } from '@/types/detection';
import type { NightReport } from '@/types/records';
import { endOf } from '@/utils/spans';

export type TimelineView = ReturnType<typeof useTimelineView>;

/** Which stretch of a night is shown, and which moment of it is read. */
export function useTimelineView(report: NightReport) {
  const [zoomed, setZoomed] = useState<Span | null>(null);
  const [pickedSec, setCursorSec] = useState<number | null>(null);
  const night = useMemo(() => wholeNight(report), [report]);
  const view = zoomed ?? night;
  const overview = useMemo(() => timelineOf(report), [report]);
  const detail = useMemo(() => zoomed && timelineOf(report, zoomed), [report, zoomed]);
  const loudestSec = useMemo(() => loudestSecIn(report, view), [report, view]);

  const isInView = pickedSec !== null && view.startSec <= pickedSec && pickedSec <= endOf(view);
  const cursorSec = isInView ? pickedSec : null;
  const secAt = (position: number) => view.startSec + position * view.durationSec;
  const focusSec = cursorSec ?? loudestSec ?? secAt(0.5);

  /** A pinch keeps the moment at its position. Without one, the focus comes to the middle. */
  function zoom(direction: 1 | -1, position?: number): void {
    const lengthSec = nextZoomSec(night, view, direction);
    if (lengthSec === undefined) return;
    const middleSec =
      position === undefined ? focusSec : secAt(position) + (0.5 - position) * lengthSec;
    setZoomed(lengthSec < night.durationSec ? viewAround(night, middleSec, lengthSec) : null);
  }

  return {
    timeline: detail ?? overview,
    overview,
    cursorSec,
    loudestSec,
    focusSec,
    secAt,
    setCursorSec,
    zoom,
    canZoom: (direction: 1 | -1) => nextZoomSec(night, view, direction) !== undefined,
    centreOn: (sec: number) => setZoomed(viewAround(night, sec, view.durationSec)),
  };
}
