import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmDialog,
  EmptyState,
  ErrorState,
  goBack,
  LoadingState,
  Screen,
} from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';
import { useReportQuery } from '@/hooks/queries/useReportQuery';
import { useServices } from '@/hooks/useServices';
import type { NightReport } from '@/types/records';

import { ReportBody } from './ReportBody';

function useHeading(report: NightReport | null | undefined) {
  const { t } = useTranslation('report');
  const formats = useFormats();
  const { clock } = useServices();
  if (!report) return { title: t('title') };
  const { night, elapsedSec } = report;
  const thisYear = night.nightDate.startsWith(String(new Date(clock.now()).getFullYear()));
  const [from, to] = [formats.nightTime(night), formats.nightTime(night, elapsedSec)];
  return {
    title: formats.date(night.nightDate, thisYear ? 'medium' : 'withYear'),
    subtitle: from === to ? from : `${from} – ${to}`,
  };
}

export function ReportScreen({ id }: { id: string }) {
  const { t } = useTranslation('report');
  const { nights, playback } = useServices();
  const { data: report, isError, refetch } = useReportQuery(id);
  const unread = useAppStore('session', (session) => session.unreadNightId === id);
  const [confirming, setConfirming] = useState(false);
  const [deleted, setDeleted] = useState(false);

  useFocusEffect(useCallback(() => playback.stop, [playback]));
  useFocusEffect(
    useCallback(() => {
      if (unread) void nights.markRead(id);
    }, [unread, nights, id]),
  );

  function content() {
    if (report) return <ReportBody report={report} onDelete={() => setConfirming(true)} />;
    if (confirming || deleted) return null;
    if (isError) return <ErrorState onRetry={() => void refetch()} />;
    if (report === undefined) return <LoadingState />;
    return (
      <EmptyState title={t('missing.title')} message={t('missing.message')}>
        <Button variant="secondary" label={t('missing.action')} onPress={goBack} />
      </EmptyState>
    );
  }

  return (
    <Screen back {...useHeading(report)}>
      {content()}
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
