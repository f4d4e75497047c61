import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Card, ErrorState, IconButton, Segments, Strong } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useNightsQuery } from '@/hooks/useNightsQuery';
import type { Services } from '@/services';
import { TREND_PERIODS, type TrendBar, type TrendPeriod } from '@/services/statistics/trends';

import { TrendChart } from './TrendChart';

export function TrendCard() {
  const { t } = useTranslation('history', { keyPrefix: 'trend' });
  const formats = useFormats();
  const [view, setView] = useState<{ period: TrendPeriod; until?: string }>({ period: 'week' });
  const {
    data: trend,
    failed,
    retry,
  } = useNightsQuery(
    useCallback((app: Services) => app.statistics.trend(view.period, view.until), [view]),
  );
  if (failed) return <ErrorState onRetry={retry} />;
  if (!trend) return null;

  const { period, from, to, earlier, later } = trend;
  const show = (until: string | null) => until && setView({ period, until });
  function open(bar: TrendBar): void {
    if (period === 'year') setView({ period: 'month', until: bar.to });
    else router.navigate(`/night/${bar.nightId}`);
  }

  return (
    <Card hero padding="4" gap="1" testID="trend">
      <Segments
        label={t('title')}
        choices={TREND_PERIODS.map((value) => ({ value, label: t(`${value}.name`) }))}
        value={view.period}
        onChange={(chosen) => setView({ period: chosen })}
      />
      <XStack alignItems="center" marginHorizontal={-8}>
        <IconButton
          plain
          icon="chevron-back"
          label={t(`${period}.earlier`)}
          disabled={!earlier}
          onPress={() => show(earlier)}
        />
        <Strong flex={1} fontSize={13} color="textSoft" textAlign="center">
          {`${formats.date(from, period === 'year' ? 'withYear' : 'short')} – ${formats.date(to, 'withYear')}`}
        </Strong>
        <IconButton
          plain
          icon="chevron-forward"
          label={t(`${period}.later`)}
          disabled={!later}
          onPress={() => show(later)}
        />
      </XStack>
      <TrendChart trend={trend} onOpen={open} />
    </Card>
  );
}
