import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Caption, haptics, Strong, Subheading, useSave } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import { unbroken } from '@/i18n/formats';
import { voicesIn, type HeardVoice } from '@/services/voices/heardVoices';
import type { Night, NightReport, ReportedRecording } from '@/types/records';
import type { Voice } from '@/types/voices';
import { endOf } from '@/utils/spans';

import { Answers, type Answer } from './Answers';
import { Sample } from './Sample';

function VoiceSample({ night, heard, name }: { night: Night; heard: HeardVoice; name: string }) {
  const { t } = useTranslation('voices', { keyPrefix: 'which' });
  const formats = useFormats();
  const detail = t('detail', {
    time: formats.duration(heard.snoreSec),
    level: formats.decibels(heard.meanDb),
    from: unbroken(formats.nightTime(night, heard.firstSec)),
  });
  if (heard.sample) return <Sample clip={heard.sample} name={name} detail={detail} />;
  return (
    <YStack>
      <Strong>{name}</Strong>
      <Caption>{detail}</Caption>
      <Caption>{t('noSample')}</Caption>
    </YStack>
  );
}

interface WhichIsYouProps {
  report: NightReport;
  recording: ReportedRecording;
  onAnswered(): void;
}

/** Plays each voice of one recording, and takes the user's word on whose they are. */
export function WhichIsYou({ report, recording, onAnswered }: WhichIsYouProps) {
  const { t } = useTranslation('voices', { keyPrefix: 'which' });
  const { voices, playback } = useServices();
  const formats = useFormats();
  const save = useSave();
  const { night } = report;
  const heard = useMemo(() => voicesIn(report, recording), [report, recording]);
  const kind = heard.length > 1 ? 'two' : 'one';

  async function choose(own: Voice[]): Promise<void> {
    playback.stop();
    await voices.answer(recording.id, own);
    haptics.success();
    onAnswered();
  }

  const answer = (label: string, own: Voice[], spoken?: string): Answer => ({
    label,
    spoken,
    isCurrent: recording.voiceChoice?.own.join() === own.join(),
    onPress: () => void save(choose(own)),
  });
  const everyVoice = heard.map(({ voice }) => voice);
  const [from, to] = [recording.startSec, endOf(recording)].map((sec) =>
    formats.nightTime(night, sec),
  );

  return (
    <>
      <YStack gap={2}>
        <Subheading>{t(`${kind}.title`)}</Subheading>
        {report.recordings.length > 1 && <Caption color="textSoft">{`${from} – ${to}`}</Caption>}
        <Caption>{t(`${kind}.hint`)}</Caption>
      </YStack>
      {heard.map((each) => {
        const name = t(`${kind}.name`, { voice: each.voice });
        return (
          <YStack key={each.voice} gap="3" padding="3" borderRadius="tile" backgroundColor="well">
            <VoiceSample night={night} heard={each} name={name} />
            {kind === 'two' && (
              <Answers answers={[answer(t('two.me'), [each.voice], t('two.spoken', { name }))]} />
            )}
          </YStack>
        );
      })}
      <Answers answers={[answer(t(`${kind}.all`), everyVoice), answer(t(`${kind}.none`), [])]} />
    </>
  );
}
