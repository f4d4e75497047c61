import Animated from 'react-native-reanimated';
import { YStack } from 'tamagui';

import { useMotion } from '@/hooks/useMotion';
import { palette } from '@/theme/palette';

import { Row, type RowProps } from './Row';
import { Touch } from './Touch';

const THUMB = 24;
const TRAVEL = 20;
const INSET = 3;

interface SwitchRowProps extends Pick<RowProps, 'icon' | 'label' | 'hint' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is easy to hit and is spoken once. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  const motion = useMotion();
  const track = (
    <YStack
      width={THUMB + TRAVEL + 2 * INSET}
      padding={INSET}
      borderRadius="pill"
      backgroundColor={value ? 'blue' : 'glassSelectedEdge'}
    >
      <Animated.View
        style={{
          width: THUMB,
          height: THUMB,
          borderRadius: THUMB / 2,
          backgroundColor: palette.text,
          transform: [{ translateX: value ? TRAVEL : 0 }],
          transitionProperty: 'transform',
          transitionDuration: motion ? 160 : 0,
        }}
      />
    </YStack>
  );

  return (
    <Touch
      role="switch"
      aria-checked={value}
      aria-label={row.hint ? `${row.label}, ${row.hint}` : row.label}
      haptic="select"
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row {...row} trailing={track} />
    </Touch>
  );
}
