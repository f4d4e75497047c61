import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';

import { haptics } from './haptics';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  haptic?: keyof typeof haptics;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: a thumb-sized button that dims while pressed. */
export function Touch({ onPress, haptic, style, disabled, ...props }: TouchProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        if (haptic) haptics[haptic]();
        onPress();
      }}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.6 },
        disabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
