import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Measured } from '@/components/ui';
import { AXIS_HEIGHT, ChartAxis, ChartLabel } from '@/components/ui/ChartAxis';
import { useFormats } from '@/hooks/useFormats';
import type { Formats } from '@/i18n/formats';
import { roundTimes, viewOf, type NightTimeline } from '@/services/statistics/timeline';
import type { NightReport } from '@/types/records';

import { CURVE_HEIGHT, decibelScale, PLOT_HEIGHT, xOf, type Drawn } from './scale';

const GUTTER = 22;
const TIME_WIDTH = 58;
// A time this close to the view's end would reach the card's edge.
const END_CLEARANCE = 16;

function timeLabels(report: NightReport, drawn: Drawn, formats: Formats) {
  const { timeline, width } = drawn;
  const { stepSec, times } = roundTimes(report, width / TIME_WIDTH, viewOf(timeline));
  function textAt(sec: number): string {
    if (timeline.countsSeconds) return formats.timer(sec);
    return (stepSec < 3600 ? formats.nightTime : formats.nightHour)(report.night, sec);
  }
  return times
    .map((sec) => ({ x: xOf(drawn, sec), text: textAt(sec) }))
    .filter(({ x }) => x <= width - END_CLEARANCE);
}

interface TimelineFrameProps {
  report: NightReport;
  timeline: NightTimeline;
  /** The height of whatever the children put above the plot. */
  headroom?: number;
  children(width: number): ReactNode;
}

/** Decibels down the left and clock times along the bottom. */
export function TimelineFrame({ report, timeline, headroom = 0, children }: TimelineFrameProps) {
  const formats = useFormats();
  return (
    <XStack>
      <YStack position="relative" width={GUTTER} marginTop={headroom} aria-hidden>
        {decibelScale(timeline).rules.map(({ db, y }) => (
          <ChartLabel key={db} x={8} top={y - 8} text={String(db)} />
        ))}
        <ChartLabel x={8} top={CURVE_HEIGHT + 4} text="dB" />
      </YStack>
      <Measured height={headroom + PLOT_HEIGHT + AXIS_HEIGHT} style={{ flex: 1 }}>
        {(width) => (
          <>
            {children(width)}
            <ChartAxis labels={timeLabels(report, { timeline, width }, formats)} />
          </>
        )}
      </Measured>
    </XStack>
  );
}
