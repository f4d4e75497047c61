import { XStack } from 'tamagui';

import type { ColorName } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Strong } from './Text';

export const TONES = {
  neutral: { ink: 'textSoft', fill: 'glass' },
  info: { ink: 'periwinkle', fill: 'blueTint' },
  warm: { ink: 'peach', fill: 'peachTint' },
  light: { ink: 'lightText', fill: 'lightTint' },
  moderate: { ink: 'moderateText', fill: 'moderateTint' },
  heavy: { ink: 'heavyText', fill: 'heavyTint' },
} satisfies Record<string, { ink: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small tinted label that cannot be tapped. */
export function Tag({ label, icon, tone = 'neutral' }: TagProps) {
  const { ink, fill } = TONES[tone];
  return (
    <XStack
      alignItems="center"
      gap="1"
      maxWidth="100%"
      paddingVertical="1"
      paddingHorizontal={10}
      borderRadius="field"
      backgroundColor={fill}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Strong fontSize={12} color={ink} flexShrink={1}>
        {label}
      </Strong>
    </XStack>
  );
}
