import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Icon, type IconName } from './Icon';
import { Body, Caption } from './Text';
import { Touch } from './Touch';

export interface RowProps {
  icon?: IconName;
  label: string;
  /** A second line, under the label. */
  hint?: string;
  value?: string;
  danger?: boolean;
  disabled?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  /** Shown at full width under the row, such as segments. */
  children?: ReactNode;
}

export function Row(props: RowProps) {
  const { icon, label, hint, value, danger, disabled, onPress, trailing, children } = props;
  const line = (
    <XStack minHeight={56} alignItems="center" gap="3" paddingHorizontal="4" paddingVertical="3">
      {icon && <Icon name={icon} color={danger ? 'heavyText' : 'periwinkle'} />}
      <YStack flex={1}>
        <Body color={danger ? 'heavyText' : 'text'}>{label}</Body>
        {hint ? <Caption>{hint}</Caption> : null}
      </YStack>
      {value ? (
        <Body color="textMuted" textAlign="right" maxWidth="40%">
          {value}
        </Body>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="textMuted" />)}
    </XStack>
  );

  return (
    <YStack>
      {onPress ? (
        <Touch onPress={onPress} disabled={disabled}>
          {line}
        </Touch>
      ) : (
        line
      )}
      {children ? (
        <YStack paddingHorizontal="4" paddingBottom="4" gap="2">
          {children}
        </YStack>
      ) : null}
    </YStack>
  );
}
