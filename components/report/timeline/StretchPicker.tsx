import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, XStack, YStack } from 'tamagui';

import { Body, Caption, IconButton, Strong, Subheading } from '@/components/ui';
import { Scrubber } from '@/components/ui/Scrubber';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormats } from '@/hooks/useFormats';
import { snoreSecWithin } from '@/services/statistics/snoring';
import { edgeOf, moveEdge, nearerEdge, nextStop, type Edge } from '@/services/statistics/stretch';
import type { NightTimeline } from '@/services/statistics/timeline';
import type { Span } from '@/types/detection';
import type { NightReport } from '@/types/records';

import { TimelineFrame } from './TimelineFrame';
import { TimelinePlot } from './TimelinePlot';

const EDGES: Edge[] = ['start', 'end'];

const Handle = styled(YStack, {
  width: 10,
  height: 36,
  marginHorizontal: -6,
  borderRadius: 'pill',
  backgroundColor: 'peach',
});

const Selection = styled(XStack, {
  position: 'absolute',
  top: 0,
  bottom: 0,
  alignItems: 'center',
  justifyContent: 'space-between',
  borderWidth: 2,
  borderRadius: 4,
  borderColor: 'peach',
  backgroundColor: 'peachTint',
});

interface StretchPickerProps {
  report: NightReport;
  timeline: NightTimeline;
  stretch: Span;
  onChange(stretch: Span): void;
}

/** Chooses a stretch of the night by dragging its ends, or with buttons that step them. */
export function StretchPicker({ report, timeline, stretch, onChange }: StretchPickerProps) {
  const { t } = useTranslation('report', { keyPrefix: 'stretch' });
  const formats = useFormats();
  const held = useRef<Edge>('end');
  const { lengthSec, stops } = timeline;

  const move = (edge: Edge, sec: number) => onChange(moveEdge(stops, stretch, edge, sec));
  const step = (edge: Edge, direction: 1 | -1) =>
    move(edge, nextStop(stops, edgeOf(stretch, edge), direction));
  const drag = (position: number) => move(held.current, position * lengthSec);
  function grab(position: number): void {
    held.current = nearerEdge(stretch, position * lengthSec);
  }

  const timeOf = (edge: Edge) =>
    timeline.countsSeconds
      ? formats.timer(edgeOf(stretch, edge))
      : formats.nightTime(report.night, edgeOf(stretch, edge));
  const chosen = t('chosen', { time: formats.duration(snoreSecWithin(report.episodes, stretch)) });
  const spoken = `${timeOf('start')} – ${timeOf('end')}, ${chosen}`;
  useAnnouncement(spoken);

  return (
    <YStack gap="3">
      <YStack>
        <Subheading>{chosen}</Subheading>
        <Caption>{t('hint')}</Caption>
      </YStack>
      <TimelineFrame report={report} timeline={timeline} headroom={0}>
        {(width) => (
          <Scrubber
            width={width}
            label={t('spoken')}
            position={edgeOf(stretch, 'end') / lengthSec}
            spoken={spoken}
            onTouch={grab}
            onTap={drag}
            onDrag={drag}
            onStep={(direction) => step('end', direction)}
          >
            <TimelinePlot timeline={timeline} width={width} />
            <Selection
              style={{
                left: (width * stretch.startSec) / lengthSec,
                width: (width * stretch.durationSec) / lengthSec,
              }}
            >
              <Handle />
              <Handle />
            </Selection>
          </Scrubber>
        )}
      </TimelineFrame>
      {EDGES.map((edge) => (
        <XStack key={edge} flexWrap="wrap" alignItems="center" justifyContent="space-between">
          <Body>{t(`${edge}.label`)}</Body>
          <XStack alignItems="center">
            <IconButton
              icon="remove"
              label={t(`${edge}.earlier`)}
              haptic="select"
              onPress={() => step(edge, -1)}
            />
            <Strong minWidth={96} textAlign="center" maxFontSizeMultiplier={1.6}>
              {timeOf(edge)}
            </Strong>
            <IconButton
              icon="add"
              label={t(`${edge}.later`)}
              haptic="select"
              onPress={() => step(edge, 1)}
            />
          </XStack>
        </XStack>
      ))}
    </YStack>
  );
}
