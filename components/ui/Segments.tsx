import { XStack, YStack } from 'tamagui';

import { Strong } from './Text';
import { Touch } from './Touch';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** What a screen reader says, where the label is cut short. */
  spoken?: string;
}

interface SegmentsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Stacks the choices. */
  upright?: boolean;
}

export function Segments<Value>({
  label,
  choices,
  value,
  onChange,
  upright,
}: SegmentsProps<Value>) {
  return (
    <XStack
      role="radiogroup"
      aria-label={label}
      backgroundColor="well"
      borderRadius="card"
      flexDirection={upright ? 'column' : 'row'}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touch
            key={choice.label}
            role="radio"
            aria-checked={chosen}
            aria-label={choice.spoken ?? choice.label}
            haptic="select"
            onPress={() => onChange(choice.value)}
            style={{ flexGrow: 1, flexShrink: 1, padding: 3 }}
          >
            <YStack
              flexGrow={1}
              justifyContent="center"
              padding="1"
              borderRadius="pill"
              backgroundColor={chosen ? 'blueFill' : 'transparent'}
            >
              <Strong
                fontSize={13}
                textAlign="center"
                color={chosen ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.4}
              >
                {choice.label}
              </Strong>
            </YStack>
          </Touch>
        );
      })}
    </XStack>
  );
}
