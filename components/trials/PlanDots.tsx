import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Caption, Icon } from '@/components/ui';
import type { TrialProgress } from '@/services/trials';

interface DotProps {
  withFactor: boolean;
  done?: boolean;
  size?: number;
}

/** Round with the remedy and square without, so that the kind does not rest on colour. */
function Dot({ withFactor, done, size = 18 }: DotProps) {
  const color = withFactor ? 'peach' : 'periwinkle';
  return (
    <YStack
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={withFactor ? size / 2 : size / 5}
      borderWidth={1.5}
      borderColor={color}
      backgroundColor={done ? color : 'transparent'}
    >
      {done && <Icon name="checkmark" size={13} color="ground" />}
    </YStack>
  );
}

/** The plan, night by night. The text around it says all that a screen reader needs. */
export function PlanDots({ trial, ticks }: Pick<TrialProgress, 'trial' | 'ticks'>) {
  const { t } = useTranslation('trials', { keyPrefix: 'running' });
  return (
    <YStack gap="3" aria-hidden>
      <XStack flexWrap="wrap" rowGap="2">
        {trial.plan.map((withFactor, at) => (
          <YStack key={at} width="10%">
            <Dot withFactor={withFactor} done={ticks[at]} />
          </YStack>
        ))}
      </XStack>
      <XStack flexWrap="wrap" gap="4">
        {(['with', 'without'] as const).map((kind) => (
          <XStack key={kind} alignItems="center" gap={6}>
            <Dot withFactor={kind === 'with'} size={12} />
            <Caption>{t(kind)}</Caption>
          </XStack>
        ))}
      </XStack>
    </YStack>
  );
}
