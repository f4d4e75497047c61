import { useTranslation } from 'react-i18next';

import { TrialsLink } from '@/components/trials/TrialsLink';
import { Caption, EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useInsightsQuery } from '@/hooks/queries/useInsightsQuery';
import { MARKED_FROM_POINTS } from '@/services/insights';

import { DifferenceChart } from './DifferenceChart';
import { FirstFew } from './FirstFew';
import { HeadlineCard } from './HeadlineCard';
import { InsightRow } from './InsightRow';
import { WaitingFactors } from './WaitingFactors';

function Findings() {
  const { t } = useTranslation('insights');
  const { data, isError, refetch } = useInsightsQuery();
  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (!data) return <LoadingState />;

  const { rows, waiting, headline, latestTrial } = data;
  return (
    <>
      {rows.length > 0 ? (
        <HeadlineCard headline={headline} />
      ) : (
        <EmptyState
          icon="pricetags-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      <TrialsLink latest={latestTrial} />
      <FirstFew of={rows}>
        {(shown) => (
          <>
            <DifferenceChart rows={shown} />
            {shown.map((row) => (
              <InsightRow key={row.factor.id} row={row} />
            ))}
          </>
        )}
      </FirstFew>
      <FirstFew of={waiting}>{(shown) => <WaitingFactors waiting={shown} />}</FirstFew>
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
