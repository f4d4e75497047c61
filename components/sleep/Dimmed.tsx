import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useMotion } from '@/hooks/useMotion';

/** As faint as each can be on black: text keeps the contrast that WCAG AA asks at its size. */
const UNLIT_OPACITY = { picture: 0.2, largeText: 0.42, smallText: 0.67 };

interface DimmedProps {
  lit: boolean;
  holds: keyof typeof UNLIT_OPACITY;
  style?: ViewStyle;
  children: ReactNode;
}

export function Dimmed({ lit, holds, style, children }: DimmedProps) {
  const fadeMs = lit ? 250 : 1500;
  const motion = useMotion();
  return (
    <Animated.View
      style={[
        style,
        {
          opacity: lit ? 1 : UNLIT_OPACITY[holds],
          transitionProperty: 'opacity',
          transitionDuration: motion ? fadeMs : 0,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
