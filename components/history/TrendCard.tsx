import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { XStack } from 'tamagui';

import { Card, ErrorState, IconButton, Segments, Strong } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { TREND_PERIODS, type TrendBar } from '@/services/statistics/trends';

import { TrendChart } from './TrendChart';
import type { TrendQuery } from './useTrend';

/** A range then wraps between its dates, not within one. */
const unbroken = (date: string) => date.replaceAll(' ', '\u00a0');

export function TrendCard({ data: trend, isError, refetch, view, setView }: TrendQuery) {
  const { t } = useTranslation('history', { keyPrefix: 'trend' });
  const formats = useFormats();
  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (!trend) return null;

  const { period, from, to, earlier, later } = trend;
  const withinOneYear = from.slice(0, 4) === to.slice(0, 4);
  const datesOf = (date: string) => ({
    short: unbroken(formats.date(date, 'short')),
    withYear: unbroken(formats.date(date, 'withYear')),
  });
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
          {t(withinOneYear ? 'withinYear' : 'acrossYears', {
            from: datesOf(from),
            to: datesOf(to),
          })}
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
