import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmDialog,
  Disclaimer,
  EmptyState,
  ErrorState,
  goBack,
  LoadingState,
  Screen,
} from '@/components/ui';
import { useDropDisownedClips } from '@/components/voices';
import { useReportQuery } from '@/hooks/queries/useReportQuery';
import { useAppStore } from '@/hooks/useAppStore';
import { useInFront } from '@/hooks/useInFront';
import { useServices } from '@/hooks/useServices';

import { DamagedNight } from './DamagedNight';
import { NightPager } from './NightPager';
import { ReportBody } from './ReportBody';
import { useHeading } from './useHeading';

/** A Report that opens behind the Lock Screen has not been seen. */
function useMarkRead(id: string): void {
  const { nights } = useServices();
  const unread = useAppStore('session', (session) => session.unreadNightId === id);
  const inFront = useInFront();
  useFocusEffect(
    useCallback(() => {
      if (unread && inFront) void nights.markRead(id);
    }, [unread, inFront, nights, id]),
  );
}

export function ReportScreen({ id }: { id: string }) {
  const { t } = useTranslation('report');
  const { nights, playback } = useServices();
  const { data: page, isError, refetch } = useReportQuery(id);
  const { title, subtitle } = useHeading(page?.report);
  const [confirming, setConfirming] = useState(false);
  const [deleted, setDeleted] = useState(false);

  useFocusEffect(useCallback(() => playback.stop, [playback]));
  useMarkRead(id);
  useDropDisownedClips(id);

  function withoutNight() {
    if (confirming || deleted) return null;
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    if (page === undefined) return <LoadingState />;
    return (
      <EmptyState title={t('missing.title')} message={t('missing.message')}>
        <Button variant="secondary" label={t('missing.action')} onPress={goBack} />
      </EmptyState>
    );
  }

  return (
    <Screen
      back
      title={title}
      subtitle={subtitle}
      action={page && <NightPager {...page.neighbours} />}
    >
      {page ? (
        <>
          {page.report.night.isDamaged ? (
            <DamagedNight report={page.report} />
          ) : (
            <ReportBody {...page} />
          )}
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('delete.action')}
            onPress={() => setConfirming(true)}
            style={{ marginTop: 20 }}
          />
          <Disclaimer />
        </>
      ) : (
        withoutNight()
      )}
      <ConfirmDialog
        danger
        visible={confirming}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        onConfirm={async () => {
          await nights.remove(id);
          setDeleted(true);
        }}
        onClose={() => setConfirming(false)}
        onHidden={() => deleted && goBack()}
      />
    </Screen>
  );
}
