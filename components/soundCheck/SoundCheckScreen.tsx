import { useTranslation } from 'react-i18next';

import { MicrophoneDenied } from '@/components/shell/MicrophoneDenied';
import { StartProblemNotice } from '@/components/shell/StartProblemNotice';
import { Button, Notice, Screen } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useSoundCheck } from '@/hooks/useSoundCheck';
import { answerOf } from '@/services/soundCheck/answer';

import { AnswerCard } from './AnswerCard';
import { Placement } from './Placement';
import { ReadingCard } from './ReadingCard';

interface ControlsProps extends ReturnType<typeof useSoundCheck> {
  answered: boolean;
}

function Controls({ listening, answered, problem, start, stop }: ControlsProps) {
  const { t } = useTranslation('soundCheck');
  const denied = useAppStore('permissions', ({ microphone }) => microphone === 'denied');
  const nightRunning = useAppStore('session', ({ phase }) => phase !== 'idle');
  const startLabel = answered ? 'again' : 'start';

  if (denied) return <MicrophoneDenied />;
  if (nightRunning) return <Notice icon="moon-outline" message={t('nightRunning')} />;
  return (
    <>
      {problem && <StartProblemNotice problem={problem} />}
      <Button
        variant={listening ? 'secondary' : 'primary'}
        icon={listening ? 'stop' : 'mic'}
        label={t(listening ? 'stop' : startLabel)}
        onPress={listening ? stop : () => void start()}
      />
    </>
  );
}

export function SoundCheckScreen() {
  const { t } = useTranslation('soundCheck');
  const check = useSoundCheck();
  const { reading, listening } = check;
  const sensitivity = useAppStore('settings', (settings) => settings.sensitivity);
  const answer = reading && answerOf(reading, sensitivity, !listening);
  const answered = answer !== null;
  return (
    <Screen back title={t('title')} footer={<Controls {...check} answered={answered} />}>
      {answer && <AnswerCard answer={answer} />}
      {(listening || !answer) && (
        <ReadingCard reading={listening ? reading : null} answered={answered} />
      )}
      <Placement />
    </Screen>
  );
}
