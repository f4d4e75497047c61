import { useTranslation } from 'react-i18next';

import { SavePdf } from '@/components/transfer/SavePdf';
import { SummaryView } from '@/components/transfer/SummaryView';
import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useSummaryQuery } from '@/hooks/queries/useSummaryQuery';

export default function DoctorSummary() {
  const { t } = useTranslation('transfer', { keyPrefix: 'summary' });
  const { data: summary, isError, refetch } = useSummaryQuery();
  return (
    <Screen back title={t('title')} footer={summary && <SavePdf summary={summary} />}>
      {summary === undefined &&
        (isError ? <ErrorState onRetry={() => void refetch()} /> : <LoadingState />)}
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
