import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Caption, Display, Strong, Tag } from '@/components/ui';
import type { Trend } from '@/services/statistics/trends';

interface TrendFigureProps {
  score: number | null;
  name: string;
  detail: string;
}

export function TrendFigure({ score, name, detail }: TrendFigureProps) {
  return (
    <XStack alignItems="center" gap="3" paddingHorizontal="2" testID="trend-figure">
      <Display>{score === null ? '—' : Math.round(score)}</Display>
      <YStack flex={1}>
        <Strong>{name}</Strong>
        <Caption>{detail}</Caption>
      </YStack>
    </XStack>
  );
}

const CHANGES = {
  lower: { tone: 'light', icon: 'arrow-down' },
  higher: { tone: 'heavy', icon: 'arrow-up' },
  same: { tone: 'neutral' },
  unknown: { tone: 'neutral' },
} as const;

export function TrendChange({ period, change }: Pick<Trend, 'period' | 'change'>) {
  const { t } = useTranslation('history', { keyPrefix: 'trend' });
  const points = Math.round(Math.abs(change ?? 0));
  function kindOfChange(): keyof typeof CHANGES {
    if (change === null) return 'unknown';
    if (points === 0) return 'same';
    return change < 0 ? 'lower' : 'higher';
  }
  const kind = kindOfChange();
  return (
    <XStack justifyContent="center" marginTop="2">
      <Tag
        {...CHANGES[kind]}
        label={t(`change.${kind}`, { points, before: t(`${period}.before`) })}
      />
    </XStack>
  );
}
