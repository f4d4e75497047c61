import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Caption, Display, Strong, Tag } from '@/components/ui';
import type { Trend, TrendMetric } from '@/services/history/trends';

import { useTrendMetric } from './useTrendMetric';

interface TrendFigureProps {
  value: number | null;
  name: string;
  detail: string;
}

export function TrendFigure({ value, name, detail }: TrendFigureProps) {
  return (
    <XStack alignItems="center" gap="3" paddingHorizontal="2" testID="trend-figure">
      <Display>{value ?? '—'}</Display>
      <YStack flex={1}>
        <Strong>{name}</Strong>
        <Caption>{detail}</Caption>
      </YStack>
    </XStack>
  );
}

const DIRECTIONS = {
  lower: { tone: 'light', icon: 'arrow-down' },
  higher: { tone: 'heavy', icon: 'arrow-up' },
} as const;

export function TrendChange({ trend, metric }: { trend: Trend; metric: TrendMetric }) {
  const { t } = useTranslation('history', { keyPrefix: 'trend' });
  const { withUnit, notableChange } = useTrendMetric(metric);
  const [now, then] = [trend[metric], trend.before[metric]];
  const before = t(`${trend.view.period}.before`);
  if (now === null || then === null) return <Tag label={t('change.unknown')} />;
  if (now === then) return <Tag label={t('change.same', { before })} />;

  const size = Math.abs(now - then);
  const direction = now < then ? 'lower' : 'higher';
  const { tone, icon } = DIRECTIONS[direction];
  return (
    <Tag
      icon={icon}
      tone={size >= notableChange ? tone : 'neutral'}
      label={t(`change.${direction}`, { amount: withUnit(size), before })}
    />
  );
}
