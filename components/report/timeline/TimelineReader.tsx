import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Caption, Subheading } from '@/components/ui';
import { Scrubber } from '@/components/ui/Scrubber';
import { nextStop } from '@/services/statistics/stretch';
import type { NightTimeline } from '@/services/statistics/timeline';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { NightReport } from '@/types/records';

import { ClipMarkers } from './ClipMarkers';
import { TimelineFrame } from './TimelineFrame';
import { TimelinePlot } from './TimelinePlot';
import { useReadout } from './useReadout';

interface TimelineReaderProps {
  report: NightReport;
  timeline: NightTimeline;
  cursorSec: number | null;
  onCursor(sec: number): void;
}

export function TimelineReader({ report, timeline, cursorSec, onCursor }: TimelineReaderProps) {
  const { t } = useTranslation('report');
  const { headline, detail } = useReadout(report, cursorSec);
  const { lengthSec, stops } = timeline;
  const hasClips = report.clips.length > 0;
  const position = (cursorSec ?? 0) / lengthSec;
  const moveTo = (to: number) => onCursor(to * lengthSec);

  return (
    <YStack gap={hasClips ? 0 : '3'}>
      <YStack testID="readout">
        <Subheading>{headline}</Subheading>
        <Caption>{detail}</Caption>
      </YStack>
      <TimelineFrame report={report} timeline={timeline} headroom={hasClips ? TOUCH_TARGET : 0}>
        {(width) => (
          <>
            {hasClips && (
              <ClipMarkers report={report} pixelsPerSec={width / lengthSec} onPick={onCursor} />
            )}
            <Scrubber
              width={width}
              label={t('timeline.spoken')}
              position={position}
              spoken={cursorSec === null ? headline : `${headline}, ${detail}`}
              onTap={moveTo}
              onDrag={moveTo}
              onStep={(direction) => onCursor(nextStop(stops, cursorSec ?? 0, direction))}
            >
              <TimelinePlot timeline={timeline} width={width} />
              {cursorSec !== null && (
                <YStack
                  position="absolute"
                  top={0}
                  bottom={0}
                  width={2}
                  backgroundColor="text"
                  style={{ left: position * width - 1 }}
                />
              )}
            </Scrubber>
          </>
        )}
      </TimelineFrame>
    </YStack>
  );
}
