import { YStack } from 'tamagui';

import { TOUCH_TARGET } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';

import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

interface IconButtonProps extends Omit<TouchProps, 'children'> {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  color?: ColorName;
  /** Without the glass disc. */
  plain?: boolean;
}

export function IconButton({ icon, label, color = 'text', plain, ...props }: IconButtonProps) {
  return (
    <Touch aria-label={label} {...props}>
      <YStack
        width={TOUCH_TARGET}
        height={TOUCH_TARGET}
        alignItems="center"
        justifyContent="center"
        borderRadius="pill"
        borderWidth={plain ? 0 : 1}
        borderColor="glassEdge"
        backgroundColor={plain ? 'transparent' : 'glass'}
      >
        <Icon name={icon} color={color} />
      </YStack>
    </Touch>
  );
}
