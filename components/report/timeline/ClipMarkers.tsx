import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { YStack } from 'tamagui';

import { Icon, Touch } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { spacedClips } from '@/services/statistics/loudestClips';
import { viewOf } from '@/services/statistics/timeline';
import { TOUCH_TARGET } from '@/theme/metrics';
import type { Clip, Night, NightReport } from '@/types/records';
import { spansIn } from '@/utils/spansIn';

import { useClipPlayback } from '../useClipPlayback';
import { xOf, type Drawn } from './scale';

interface MarkerProps {
  night: Night;
  clip: Clip;
  x: number;
  onPick(sec: number): void;
}

function Marker({ night, clip, x, onPick }: MarkerProps) {
  const { t } = useTranslation('report');
  const time = useFormats().nightTime(night, clip.startSec);
  const { status, toggle } = useClipPlayback(clip);
  const playing = status === 'playing';
  const color = playing ? 'peach' : 'periwinkle';

  return (
    <Touch
      aria-label={t(playing ? 'timeline.pauseMarker' : 'timeline.playMarker', { time })}
      haptic="select"
      onPress={() => {
        onPick(clip.startSec);
        toggle();
      }}
      style={{
        position: 'absolute',
        left: x - TOUCH_TARGET / 2,
        alignItems: 'center',
        justifyContent: 'flex-end',
      }}
    >
      <YStack
        width={26}
        height={26}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        backgroundColor={color}
      >
        <Icon name={playing ? 'pause' : 'play'} size={13} color="ground" />
      </YStack>
      <YStack width={2} height={8} backgroundColor={color} />
    </Touch>
  );
}

interface ClipMarkersProps extends Drawn {
  report: NightReport;
  onPick(sec: number): void;
}

/** A pin for as many clips as leave each a thumb's width. A zoom makes room for more. */
export const ClipMarkers = memo(function ClipMarkers(props: ClipMarkersProps) {
  const { report, timeline, width, onPick } = props;
  const inView = spansIn(report.clips, viewOf(timeline));
  return (
    <View style={{ height: TOUCH_TARGET }}>
      {spacedClips(inView, (TOUCH_TARGET * timeline.lengthSec) / width).map((clip) => (
        <Marker
          key={clip.id}
          night={report.night}
          clip={clip}
          x={xOf(props, clip.startSec)}
          onPick={onPick}
        />
      ))}
    </View>
  );
});
