import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SavePdf } from '@/components/transfer/summary/SavePdf';
import { SummaryChoices } from '@/components/transfer/summary/SummaryChoices';
import { SummaryView } from '@/components/transfer/summary/SummaryView';
import { EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useSummaryQuery } from '@/hooks/queries/useSummaryQuery';
import { USUAL_PERIOD } from '@/services/transfer/summary/load';

export default function DoctorSummary() {
  const { t } = useTranslation('transfer', { keyPrefix: 'summary' });
  const [period, setPeriod] = useState(USUAL_PERIOD);
  const [withNotes, setWithNotes] = useState(false);
  const { data: summary, isError, refetch } = useSummaryQuery(period);
  return (
    <Screen
      back
      title={t('title')}
      footer={summary && <SavePdf summary={summary} withNotes={withNotes} />}
    >
      {summary === undefined &&
        (isError ? <ErrorState onRetry={() => void refetch()} /> : <LoadingState />)}
      {summary === null && (
        <EmptyState
          icon="document-text-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {summary && (
        <>
          <SummaryChoices
            summary={summary}
            period={period}
            onPeriod={setPeriod}
            withNotes={withNotes}
            onWithNotes={setWithNotes}
          />
          <SummaryView summary={summary} withNotes={withNotes} />
        </>
      )}
    </Screen>
  );
}
