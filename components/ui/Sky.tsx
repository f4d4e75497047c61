import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { palette } from '@/theme/palette';

const { skyIndigo, skyNavy, skyTeal, ground } = palette;

/** The dim gradient behind a screen. It drifts by fading a second gradient in and out. */
export function Sky({ drifting = false }: { drifting?: boolean }) {
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <LinearGradient
        colors={[skyIndigo, skyNavy, skyTeal]}
        start={{ x: 0.1, y: 0 }}
        end={{ x: 0.9, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[styles.drift, { animationPlayState: drifting ? 'running' : 'paused' }]}
      >
        <LinearGradient
          colors={[ground, skyIndigo, skyTeal]}
          start={{ x: 0.9, y: 0 }}
          end={{ x: 0.1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = css.create({
  drift: {
    flex: 1,
    opacity: 0,
    animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 0.7 } }),
    animationDuration: '16s',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});
