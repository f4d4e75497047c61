import { useMemo } from 'react';
import { YStack } from 'tamagui';

import { timelineOf } from '@/services/statistics/timeline';
import type { NightReport } from '@/types/records';

import { TimelineFrame } from './TimelineFrame';
import { TimelineLegend } from './TimelineLegend';
import { TimelinePlot } from './TimelinePlot';

/** A whole night as a picture, with nothing to touch. */
export function StillTimeline({ report }: { report: NightReport }) {
  const timeline = useMemo(() => timelineOf(report), [report]);
  return (
    <YStack gap="2">
      <TimelineFrame report={report} timeline={timeline}>
        {(width) => <TimelinePlot timeline={timeline} width={width} />}
      </TimelineFrame>
      <TimelineLegend report={report} />
    </YStack>
  );
}
