import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';

import { haptics } from './haptics';
import { isShielded, noteTap } from './TapShield';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  haptic?: keyof typeof haptics;
  /** Takes quick taps one by one, as a stepper must. So does every role but a button's. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: a thumb-sized button that dims while pressed. */
export function Touch(touch: TouchProps) {
  const { role = 'button', repeats = role !== 'button', onPress, haptic, style, ...props } = touch;
  return (
    <Pressable
      role={role}
      onPress={({ nativeEvent }) => {
        if (isShielded(nativeEvent)) return;
        noteTap(nativeEvent, !repeats);
        if (haptic) haptics[haptic]();
        onPress();
      }}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
