import { useTranslation } from 'react-i18next';

import { MicrophoneDenied } from '@/components/shell/MicrophoneDenied';
import { StartProblemNotice } from '@/components/shell/StartProblemNotice';
import { Button, Notice, Screen } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useSoundCheck } from '@/hooks/useSoundCheck';

import { Placement } from './Placement';
import { ReadingCard } from './ReadingCard';

function Controls({ listening, problem, start, stop }: ReturnType<typeof useSoundCheck>) {
  const { t } = useTranslation('soundCheck');
  const denied = useAppStore('permissions', ({ microphone }) => microphone === 'denied');
  const nightRunning = useAppStore('session', ({ phase }) => phase !== 'idle');

  if (denied) return <MicrophoneDenied />;
  if (nightRunning) return <Notice icon="moon-outline" message={t('nightRunning')} />;
  return (
    <>
      {problem && <StartProblemNotice problem={problem} />}
      <Button
        variant={listening ? 'secondary' : 'primary'}
        icon={listening ? 'stop' : 'mic'}
        label={t(listening ? 'stop' : 'start')}
        onPress={listening ? stop : () => void start()}
      />
    </>
  );
}

export function SoundCheckScreen() {
  const { t } = useTranslation('soundCheck');
  const check = useSoundCheck();
  return (
    <Screen back title={t('title')} footer={<Controls {...check} />}>
      <ReadingCard reading={check.reading} />
      <Placement />
    </Screen>
  );
}
