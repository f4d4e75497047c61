import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Caption } from '@/components/ui';
import type { Effect } from '@/services/insights';
import type { ColorName } from '@/theme/palette';

const LEAST_REACH_POINTS = 20;
const HEIGHT = 24;

const centred = (height: number) =>
  ({ position: 'absolute', top: (HEIGHT - height) / 2, height, borderRadius: 'pill' }) as const;

/** The effect and its range on either side of no change. The text above it gives the figures. */
export function EffectRange({ effect, color }: { effect: Effect; color: ColorName }) {
  const { t } = useTranslation('trials', { keyPrefix: 'ended' });
  const reach = 1.1 * Math.max(LEAST_REACH_POINTS, -effect.low, effect.high);
  const at = (points: number) => `${50 + (50 * points) / reach}%` as const;

  return (
    <YStack aria-hidden>
      <YStack position="relative" height={HEIGHT}>
        <YStack {...centred(2)} left={0} right={0} backgroundColor="glassEdge" />
        <YStack
          {...centred(8)}
          backgroundColor={color}
          opacity={0.55}
          style={{ left: at(effect.low), right: at(-effect.high) }}
        />
        <YStack {...centred(HEIGHT)} left="50%" width={1} backgroundColor="textMuted" />
        <YStack
          {...centred(14)}
          width={14}
          marginLeft={-7}
          backgroundColor={color}
          style={{ left: at(effect.points) }}
        />
      </YStack>
      <XStack>
        <Caption flex={1} flexBasis={0}>
          {t('better')}
        </Caption>
        <Caption>0</Caption>
        <Caption flex={1} flexBasis={0} textAlign="right">
          {t('worse')}
        </Caption>
      </XStack>
    </YStack>
  );
}
