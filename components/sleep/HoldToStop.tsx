import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { haptics, Overline } from '@/components/ui';
import { palette } from '@/theme/palette';

const HOLD_MS = 1200;
const RELEASE_MS = 200;
const SIZE = 88;
const CENTRE = SIZE / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - 2 };
const RING_LENGTH = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function HoldToStop({ onHeld }: { onHeld(): void }) {
  const { t } = useTranslation('sleep');
  const filled = useSharedValue(0);
  const ring = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * (1 - filled.get()) }));

  function complete(): void {
    haptics.success();
    onHeld();
  }

  function fill(): void {
    haptics.tap();
    // The ring says how long is left to hold, so it fills under Reduce Motion too.
    const timing = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    // The full ring ends the hold: `onLongPress` gives up when a sleepy finger drifts 10 points.
    filled.set(
      withTiming(1, timing, (finished) => {
        if (finished) scheduleOnRN(complete);
      }),
    );
  }

  /** A press with no place on the screen comes from a keyboard or a switch, which need not hold. */
  function press({ nativeEvent }: GestureResponderEvent): void {
    if (!nativeEvent.pageX) complete();
  }

  return (
    <Pressable
      role="button"
      aria-label={t('hold')}
      accessibilityHint={t('holdHint')}
      accessibilityActions={[{ name: 'activate', label: t('stop.confirm') }]}
      onAccessibilityAction={complete}
      onAccessibilityTap={complete}
      onPressIn={fill}
      onPressOut={() => filled.set(withTiming(0, { duration: RELEASE_MS }))}
      onPress={press}
      style={styles.button}
    >
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle
            {...RING}
            fill={palette.surface}
            stroke={palette.glassSelectedEdge}
            strokeWidth={2}
          />
          <AnimatedCircle
            {...RING}
            fill="none"
            stroke={palette.peach}
            strokeWidth={4}
            strokeDasharray={[RING_LENGTH, RING_LENGTH]}
            animatedProps={ring}
          />
          <Rect
            x={CENTRE - 11}
            y={CENTRE - 11}
            width={22}
            height={22}
            rx={6}
            fill={palette.periwinkle}
          />
        </Svg>
      </View>
      <Overline textAlign="center">{t('hold')}</Overline>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: 12, userSelect: 'none' },
  ring: { transform: [{ rotate: '-90deg' }] },
});
