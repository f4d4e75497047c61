import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { MicrophoneDenied } from '@/components/shell/MicrophoneDenied';
import { StartProblemNotice } from '@/components/shell/StartProblemNotice';
import { TrialLine } from '@/components/trials/TrialLine';
import { Card, Notice, Row } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';
import { useOnLeave } from '@/hooks/useOnLeave';
import { useServices } from '@/hooks/useServices';

import { NightSetup } from './NightSetup';
import { StartButton } from './StartButton';
import { TagBeforeBed } from './TagBeforeBed';
import { Warnings } from './Warnings';

const RECHECK_MS = 2000;

/** The one thing most worth saying above Start. */
function Lead() {
  const { t } = useTranslation('tonight');
  const formats = useFormats();
  const { session } = useServices();
  const granted = useAppStore('permissions', ({ microphone }) => microphone === 'granted');
  const problem = useAppStore('session', (state) => state.startProblem);
  const savePending = useAppStore('session', (state) => state.savePending);
  const runningMin = useAppStore(
    'session',
    ({ night }) => night && Math.floor(night.elapsedSec / 60),
  );

  useEffect(() => {
    if (!problem) return;
    const timer = setInterval(session.dismissOldStartProblem, RECHECK_MS);
    return () => clearInterval(timer);
  }, [problem, session]);

  if (runningMin !== null) {
    return (
      <Card padding={0} backgroundColor="blueTint" borderColor="blue">
        <Row
          icon="radio-outline"
          label={t('running.title')}
          hint={t('running.hint', { time: formats.minutes(runningMin) })}
          onPress={() => router.navigate('/sleep')}
        />
      </Card>
    );
  }
  if (savePending) {
    return (
      <Notice
        urgent
        tone="warm"
        icon="save-outline"
        title={t('savePending.title')}
        message={t('savePending.message')}
      />
    );
  }
  const mended = problem === 'microphoneDenied' && granted;
  if (problem && !mended) {
    return <StartProblemNotice problem={problem} onDismiss={session.dismissStartProblem} />;
  }
  return <NightSetup />;
}

export function StartPanel() {
  const denied = useAppStore('permissions', ({ microphone }) => microphone === 'denied');
  useOnLeave(useServices().session.dismissStartProblem);
  if (denied) return <MicrophoneDenied />;
  return (
    <>
      <YStack gap="2">
        <Warnings />
        <TrialLine />
        <TagBeforeBed />
      </YStack>
      <Lead />
      <StartButton />
    </>
  );
}
