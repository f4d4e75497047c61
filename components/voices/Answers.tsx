import { XStack } from 'tamagui';

import { Button } from '@/components/ui';

export interface Answer {
  label: string;
  /** What a screen reader says, where the label leans on what is beside it. */
  spoken?: string;
  isCurrent?: boolean;
  onPress(): void;
}

/** Answers of equal weight, side by side where they fit. */
export function Answers({ answers }: { answers: Answer[] }) {
  return (
    <XStack flexWrap="wrap" gap="2">
      {answers.map(({ label, spoken = label, isCurrent, onPress }) => (
        <Button
          key={label}
          compact
          variant="secondary"
          icon={isCurrent ? 'checkmark-circle' : undefined}
          label={label}
          aria-label={spoken}
          accessibilityState={{ selected: isCurrent }}
          onPress={onPress}
          style={{ flexGrow: 1, minWidth: '40%', maxWidth: '100%' }}
        />
      ))}
    </XStack>
  );
}
