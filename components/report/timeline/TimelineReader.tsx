import { useTranslation } from 'react-i18next';
import { styled, YStack } from 'tamagui';

import { Caption, Subheading } from '@/components/ui';
import { Scrubber } from '@/components/ui/Scrubber';
import { useAppStore } from '@/hooks/useAppStore';
import { TIMELINE_SLOTS, viewOf } from '@/services/statistics/timeline';
import { snappedToSnoring } from '@/services/statistics/timelineReading';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { Clip, NightReport } from '@/types/records';
import { clamp } from '@/utils/numbers';
import { spansIn } from '@/utils/spansIn';

import { ClipMarkers } from './ClipMarkers';
import { xOf, type Drawn } from './scale';
import { TimelineFrame } from './TimelineFrame';
import { TimelinePlot } from './TimelinePlot';
import { useReadout } from './useReadout';
import type { TimelineView } from './useTimelineView';

/** How far from a band a tap may land and still mean it. */
const TAP_REACH = 6;

const Rule = styled(YStack, { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1 });

function Playhead({ clips, ...drawn }: Drawn & { clips: Clip[] }) {
  const { clipId, positionSec } = useAppStore('playback', (playback) => playback);
  const clip = spansIn(clips, viewOf(drawn.timeline)).find(({ id }) => id === clipId);
  if (!clip) return null;
  return <Rule backgroundColor="peach" style={{ left: xOf(drawn, clip.startSec + positionSec) }} />;
}

export function TimelineReader({ report, view }: { report: NightReport; view: TimelineView }) {
  const { t } = useTranslation('report');
  const { headline, detail } = useReadout(report, view);
  const { timeline, cursorSec, setCursorSec, secAt } = view;
  const hasClips = report.clips.length > 0;
  const position = cursorSec === null ? 0 : xOf({ timeline, width: 1 }, cursorSec);
  const moveTo = (to: number) => setCursorSec(secAt(clamp(to, 0, 1)));
  const tapAt = (to: number, width: number) =>
    setCursorSec(snappedToSnoring(timeline, secAt(to), (TAP_REACH * timeline.lengthSec) / width));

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
              <ClipMarkers
                report={report}
                timeline={timeline}
                width={width}
                onPick={setCursorSec}
              />
            )}
            <Scrubber
              width={width}
              label={t('timeline.spoken')}
              position={position}
              spoken={cursorSec === null ? headline : `${headline}, ${detail}`}
              onTap={(to) => tapAt(to, width)}
              onDrag={moveTo}
              onPinch={view.zoom}
              onStep={(direction) => moveTo(position + direction / TIMELINE_SLOTS)}
            >
              <TimelinePlot timeline={timeline} width={width} />
              {cursorSec !== null && (
                <Rule backgroundColor="text" style={{ left: position * width }} />
              )}
              <Playhead clips={report.clips} timeline={timeline} width={width} />
            </Scrubber>
          </>
        )}
      </TimelineFrame>
    </YStack>
  );
}
