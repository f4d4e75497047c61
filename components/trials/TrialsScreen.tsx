import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, ErrorState, LoadingState, Screen, Section } from '@/components/ui';
import { useTrialsQuery } from '@/hooks/queries/useTrialsQuery';
import { useServices } from '@/hooks/useServices';

import { EndedTrial } from './EndedTrial';
import { HowTrialsWork } from './HowTrialsWork';
import { RunningTrial } from './RunningTrial';

export function TrialsScreen() {
  const { t } = useTranslation('trials');
  const { trials } = useServices();
  const { data, isError, refetch } = useTrialsQuery();
  const [stopping, setStopping] = useState(false);
  const [removingId, setRemovingId] = useState<string | null>(null);
  const running = data?.all.find(({ result }) => !result);

  const endedCards = (data?.all ?? []).flatMap((status) =>
    status.result ? (
      <EndedTrial
        key={status.trial.id}
        status={status}
        result={status.result}
        isFree={!running}
        onRemove={() => setRemovingId(status.trial.id)}
      />
    ) : (
      []
    ),
  );

  return (
    <Screen
      back
      title={t('title')}
      footer={
        data &&
        !running && (
          <Button icon="add" label={t('new.title')} onPress={() => router.navigate('/new-trial')} />
        )
      }
    >
      {!data && (isError ? <ErrorState onRetry={() => void refetch()} /> : <LoadingState />)}
      {data && running && (
        <RunningTrial
          progress={running}
          unanswered={data.unanswered}
          onStop={() => setStopping(true)}
        />
      )}
      {endedCards.length > 0 ? (
        <Section title={t('ended.title')}>{endedCards}</Section>
      ) : (
        data && <HowTrialsWork />
      )}
      <ConfirmDialog
        visible={stopping}
        title={t('stop.title')}
        message={t('stop.message')}
        confirmLabel={t('stop.confirm')}
        cancelLabel={t('stop.keep')}
        onConfirm={trials.stop}
        onClose={() => setStopping(false)}
      />
      <ConfirmDialog
        danger
        visible={removingId !== null}
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        onConfirm={() => trials.remove(removingId!)}
        onClose={() => setRemovingId(null)}
      />
    </Screen>
  );
}
