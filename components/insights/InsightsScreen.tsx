import { useTranslation } from 'react-i18next';

import { Caption, EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useInsightsQuery } from '@/hooks/queries/useInsightsQuery';
import { MARKED_FROM_POINTS } from '@/services/statistics/insights';

import { DifferenceChart } from './DifferenceChart';
import { InsightRow } from './InsightRow';
import { WaitingFactors } from './WaitingFactors';

function Findings() {
  const { t } = useTranslation('insights');
  const { data, isError, refetch } = useInsightsQuery();
  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (!data) return <LoadingState />;

  const { rows, waiting } = data;
  return (
    <>
      {rows.length > 0 ? (
        <DifferenceChart rows={rows} />
      ) : (
        <EmptyState
          icon="pricetags-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {rows.map((row) => (
        <InsightRow key={row.factor.id} row={row} />
      ))}
      {waiting.length > 0 && <WaitingFactors waiting={waiting} />}
      <Caption paddingHorizontal="2">{t('method', { points: MARKED_FROM_POINTS })}</Caption>
    </>
  );
}

export function InsightsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.insights')}>
      <Findings />
    </Screen>
  );
}
