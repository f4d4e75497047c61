import { useTranslation } from 'react-i18next';

import { SavePdf } from '@/components/transfer/SavePdf';
import { SummaryView } from '@/components/transfer/SummaryView';
import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useNightsQuery } from '@/hooks/useNightsQuery';
import type { Services } from '@/services';

const loadSummary = (services: Services) => services.transfer.summary();

export default function DoctorSummary() {
  const { t } = useTranslation('transfer', { keyPrefix: 'summary' });
  const { data: summary, failed, retry } = useNightsQuery(loadSummary);
  return (
    <Screen back title={t('title')} footer={summary && <SavePdf summary={summary} />}>
      {summary === undefined && (failed ? <ErrorState onRetry={retry} /> : <LoadingState />)}
      {summary === null && (
        <EmptyState
          icon="document-text-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {summary && <SummaryView summary={summary} />}
    </Screen>
  );
}
