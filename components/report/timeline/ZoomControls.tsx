import { useTranslation } from 'react-i18next';
import { styled, XStack, YStack } from 'tamagui';

import { Caption, IconButton, Measured } from '@/components/ui';
import { Scrubber } from '@/components/ui/Scrubber';
import { useFormats } from '@/hooks/useFormats';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { Night } from '@/types/records';

import { xOf } from './scale';
import { SnoreLane } from './SnoreLane';
import type { TimelineView } from './useTimelineView';

const THINNEST_WINDOW = 8;
const STEPPER = { plain: true, repeats: true, color: 'periwinkle', haptic: 'select' } as const;

const Window = styled(YStack, {
  position: 'absolute',
  top: 6,
  bottom: 6,
  borderWidth: 2,
  borderRadius: 5,
  borderColor: 'peach',
  backgroundColor: 'peachTint',
});

export function ZoomButtons({ view }: { view: TimelineView }) {
  const { t } = useTranslation('report', { keyPrefix: 'timeline.zoom' });
  const formats = useFormats();
  const { timeline, canZoom, zoom } = view;
  if (!canZoom(1) && !canZoom(-1)) return null;

  return (
    <XStack alignItems="center" borderRadius="pill" backgroundColor="well">
      <IconButton
        {...STEPPER}
        icon="remove"
        label={t('out')}
        disabled={!canZoom(-1)}
        onPress={() => zoom(-1)}
      />
      <Caption
        testID="zoom"
        minWidth={52}
        textAlign="center"
        color="textSoft"
        maxFontSizeMultiplier={1.3}
      >
        {canZoom(-1) ? formats.duration(timeline.lengthSec) : t('all')}
      </Caption>
      <IconButton
        {...STEPPER}
        icon="add"
        label={t('in')}
        disabled={!canZoom(1)}
        onPress={() => zoom(1)}
      />
    </XStack>
  );
}

/** The whole night in small, with a window that shows and moves the zoomed stretch. */
export function ZoomOverview({ night, view }: { night: Night; view: TimelineView }) {
  const { t } = useTranslation('report', { keyPrefix: 'timeline.zoom' });
  const formats = useFormats();
  const { overview, timeline, secAt, centreOn } = view;
  const position = xOf({ timeline: overview, width: 1 }, secAt(0.5));
  const moveTo = (to: number) => centreOn(to * overview.lengthSec);
  const step = (direction: 1 | -1) => centreOn(secAt(0.5 + 0.75 * direction));

  function windowIn(width: number) {
    const across = Math.max(THINNEST_WINDOW, (width * timeline.lengthSec) / overview.lengthSec);
    return { left: position * width - across / 2, width: across };
  }

  return (
    <XStack marginHorizontal={-12} marginVertical={-6}>
      <IconButton
        {...STEPPER}
        icon="chevron-back"
        label={t('earlier')}
        disabled={secAt(0) === 0}
        onPress={() => step(-1)}
      />
      <Measured height={TOUCH_TARGET} style={{ flex: 1 }}>
        {(width) => (
          <Scrubber
            width={width}
            label={t('overview')}
            position={position}
            spoken={formats.nightTimes(night, secAt(0), secAt(1))}
            onTap={moveTo}
            onDrag={moveTo}
            onStep={step}
          >
            <YStack height={TOUCH_TARGET} justifyContent="center" pointerEvents="none">
              <SnoreLane timeline={overview} width={width} />
            </YStack>
            <Window style={windowIn(width)} />
          </Scrubber>
        )}
      </Measured>
      <IconButton
        {...STEPPER}
        icon="chevron-forward"
        label={t('later')}
        disabled={overview.lengthSec - secAt(1) < 1}
        onPress={() => step(1)}
      />
    </XStack>
  );
}
