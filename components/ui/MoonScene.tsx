import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { sparklePath } from '@/theme/moon';
import { palette } from '@/theme/palette';

import { Moon } from './Moon';

const STARS = [
  { cx: 22, cy: 62, r: 1.3, opacity: 0.5 },
  { cx: 48, cy: 158, r: 1, opacity: 0.4 },
  { cx: 74, cy: 112, r: 1.5, opacity: 0.7 },
  { cx: 108, cy: 22, r: 1.1, opacity: 0.5 },
  { cx: 262, cy: 172, r: 1.1, opacity: 0.45 },
  { cx: 284, cy: 30, r: 1.4, opacity: 0.65 },
  { cx: 322, cy: 84, r: 1, opacity: 0.5 },
  { cx: 340, cy: 150, r: 1.3, opacity: 0.4 },
];
const SPARKLES = sparklePath(62, 44, 5) + sparklePath(292, 124, 4.5);

interface MoonSceneProps {
  /** It grows from here into whatever room the screen has to spare. */
  minHeight: number;
  floating: boolean;
}

export function MoonScene({ minHeight, floating }: MoonSceneProps) {
  return (
    <View style={{ flexGrow: 1, minHeight }} aria-hidden>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 200">
          {STARS.map((star) => (
            <Circle key={star.cx} {...star} fill={palette.text} />
          ))}
          <Path d={SPARKLES} fill={palette.peach} opacity={0.7} />
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, { justifyContent: 'center' }]}>
        <Animated.View
          style={[styles.float, { animationPlayState: floating ? 'running' : 'paused' }]}
        >
          <Moon size="100%" />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = css.create({
  float: {
    height: '100%',
    maxHeight: 280,
    animationName: css.keyframes({
      from: { transform: [{ translateY: 0 }] },
      to: { transform: [{ translateY: -7 }] },
    }),
    animationDuration: '4s',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
