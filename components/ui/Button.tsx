import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { XStack } from 'tamagui';

import { radii } from '@/theme/metrics';
import { palette, type ColorName } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Overline } from './Text';
import { Touch, type TouchProps } from './Touch';

function outlined(backgroundColor: string, borderColor: string): ViewStyle {
  return { backgroundColor, borderColor, borderWidth: 1 };
}

const VARIANTS = {
  primary: { ink: 'ground', frame: {} },
  secondary: { ink: 'periwinkle', frame: outlined(palette.glass, palette.blue) },
  danger: { ink: 'heavyText', frame: outlined(palette.heavyTint, palette.heavy) },
  text: { ink: 'periwinkle', frame: {} },
} satisfies Record<string, { ink: ColorName; frame: ViewStyle }>;

interface ButtonProps extends Omit<TouchProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Lower and tighter, for use inside a card. */
  compact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { ink, frame } = VARIANTS[variant];
  return (
    <Touch
      haptic="tap"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, !compact && styles.tall, frame, style]}
      {...props}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[palette.blueBright, palette.peach]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <XStack
        position="relative"
        alignItems="center"
        justifyContent="center"
        gap="2"
        paddingVertical="2"
        paddingHorizontal={compact ? '4' : '6'}
      >
        {busy && <ActivityIndicator color={palette[ink]} aria-hidden />}
        {!busy && icon && <Icon name={icon} size={18} color={ink} />}
        <Overline color={ink} fontSize={compact ? 12 : 13} textAlign="center" flexShrink={1}>
          {label}
        </Overline>
      </XStack>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.pill, overflow: 'hidden' },
  tall: { minHeight: 52 },
});
