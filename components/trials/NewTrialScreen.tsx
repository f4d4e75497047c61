import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import {
  Button,
  ErrorText,
  Group,
  Screen,
  Section,
  Segments,
  SwitchRow,
  useSave,
} from '@/components/ui';
import { useRunningTrialQuery } from '@/hooks/queries/useRunningTrialQuery';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { mayBeRemedy, TRIAL_LENGTHS, type TrialLength } from '@/services/trials';

import { RemedyPicker } from './RemedyPicker';

export function NewTrialScreen() {
  const { t } = useTranslation('trials', { keyPrefix: 'new' });
  const { trials } = useServices();
  const save = useSave();
  const remedies = useAppStore('factors', (state) => state.factors).filter(mayBeRemedy);
  const [chosenId, setChosenId] = useState(useLocalSearchParams<{ remedy?: string }>().remedy);
  const [length, setLength] = useState<TrialLength>(20);
  const [isSafe, setIsSafe] = useState(false);
  const [status, setStatus] = useState<'choosing' | 'submitted' | 'saving'>('choosing');
  const form = useRef<ScrollView>(null);
  const chosen = remedies.find(({ id }) => id === chosenId);
  const missing = chosen ? !isSafe && t('affirmFirst') : t('chooseFirst');

  // One trial runs at a time, whether it was just started or a link led here.
  const { data: running, isStale } = useRunningTrialQuery();
  const isRunning = Boolean(running) && !isStale;
  useEffect(() => {
    if (isRunning) router.dismissTo('/trials');
  }, [isRunning]);

  async function start(): Promise<void> {
    if (chosen && isSafe) {
      setStatus('saving');
      if (await save(trials.start(chosen.id, length))) return;
    } else if (chosen) form.current?.scrollToEnd();
    else form.current?.scrollTo({ y: 0 });
    setStatus('submitted');
  }

  return (
    <Screen
      back
      scrollRef={form}
      title={t('title')}
      footer={
        <>
          {status === 'submitted' && missing ? <ErrorText>{missing}</ErrorText> : null}
          <Button label={t('start')} busy={status === 'saving'} onPress={() => void start()} />
        </>
      }
    >
      <RemedyPicker
        remedies={remedies}
        chosenId={chosenId}
        onChoose={(id) => {
          // The answer was about another remedy.
          if (chosen && id !== chosen.id) setIsSafe(false);
          setChosenId(id);
        }}
      />
      <Section title={t('length')} footnote={t(`odds${length}`)}>
        <Segments
          label={t('length')}
          choices={TRIAL_LENGTHS.map((nights) => ({
            value: nights,
            label: t('nights', { nights }),
          }))}
          value={length}
          onChange={setLength}
        />
      </Section>
      <Group footnote={t('onlyRemedies')}>
        <SwitchRow label={t('safe')} hint={t('safeHint')} value={isSafe} onChange={setIsSafe} />
      </Group>
    </Screen>
  );
}
