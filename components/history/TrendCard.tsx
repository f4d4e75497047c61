import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Card, IconButton, Segments, Strong } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { unbroken } from '@/i18n/formats';
import {
  monthOfBar,
  TREND_METRICS,
  TREND_PERIODS,
  type Trend,
  type TrendBar,
  type TrendMetric,
  type TrendView,
} from '@/services/history/trends';

import { TrendChart } from './TrendChart';
import { TrendChange } from './TrendFigure';

interface TrendCardProps {
  trend: Trend;
  onView(view: TrendView): void;
}

export function TrendCard({ trend, onView }: TrendCardProps) {
  const { t } = useTranslation('history', { keyPrefix: 'trend' });
  const formats = useFormats();
  const [metric, setMetric] = useState<TrendMetric>('score');

  const { view, from, to } = trend;
  const { period, periodsBack } = view;
  const withinOneYear = from.slice(0, 4) === to.slice(0, 4);
  const datesOf = (date: string) => ({
    short: unbroken(formats.date(date, 'short')),
    withYear: unbroken(formats.date(date, 'withYear')),
  });
  function open(bar: TrendBar): void {
    if (period === 'year') onView(monthOfBar(trend, bar));
    else router.navigate(`/night/${bar.nightId}`);
  }

  return (
    <Card hero padding="4" gap="1" testID="trend">
      <Segments
        label={t('title')}
        choices={TREND_PERIODS.map((value) => ({ value, label: t(`${value}.name`) }))}
        value={period}
        onChange={(chosen) => onView({ period: chosen, periodsBack: 0 })}
      />
      <XStack alignItems="center" marginHorizontal={-8}>
        <IconButton
          plain
          icon="chevron-back"
          label={t(`${period}.earlier`)}
          disabled={!trend.hasEarlier}
          onPress={() => onView({ ...view, periodsBack: periodsBack + 1 })}
        />
        <Strong flex={1} fontSize={13} color="textSoft" textAlign="center">
          {t(withinOneYear ? 'withinYear' : 'acrossYears', {
            from: datesOf(from),
            to: datesOf(to),
          })}
        </Strong>
        <IconButton
          plain
          icon="chevron-forward"
          label={t(`${period}.later`)}
          disabled={periodsBack === 0}
          onPress={() => onView({ ...view, periodsBack: periodsBack - 1 })}
        />
      </XStack>
      <TrendChart trend={trend} metric={metric} onOpen={open} />
      <XStack justifyContent="center" marginVertical="2">
        <TrendChange trend={trend} metric={metric} />
      </XStack>
      <Segments
        label={t('measure')}
        choices={TREND_METRICS.map((value) => ({ value, label: t(`${value}.name`) }))}
        value={metric}
        onChange={setMetric}
      />
    </Card>
  );
}
