import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { useSetting } from '@/components/settings/useSetting';
import { Button, Caption, Row, RowDivider, Subheading, TitledCard } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';
import { unbroken } from '@/i18n/formats';
import { uncountedSec, wasShared } from '@/services/voices/heardVoices';
import type { NightReport, ReportedRecording } from '@/types/records';
import { maxBy } from '@/utils/numbers';

import { Answers } from './Answers';
import { OthersClipsSwitch } from './OthersClipsSwitch';
import { WhichIsYou } from './WhichIsYou';

function RoomQuestion({ onAnswer }: { onAnswer(sharesRoom: boolean): void }) {
  const { t } = useTranslation('voices', { keyPrefix: 'room' });
  return (
    <>
      <YStack gap={2}>
        <Subheading>{t('question')}</Subheading>
        <Caption>{t('why')}</Caption>
      </YStack>
      <Answers
        answers={[
          { label: t('shared'), onPress: () => onAnswer(true) },
          { label: t('alone'), onPress: () => onAnswer(false) },
        ]}
      />
    </>
  );
}

interface VoicedProps {
  report: NightReport;
  /** The recordings in which voices were told. */
  voiced: ReportedRecording[];
}

function Outcome({ report, voiced, onChange }: VoicedProps & { onChange(id: string): void }) {
  const { t } = useTranslation('voices', { keyPrefix: 'outcome' });
  const formats = useFormats();
  const othersSec = uncountedSec(report, 'otherVoice') + uncountedSec(report, 'disowned');
  const whose = othersSec === 0 ? 'onlyYou' : report.episodes.length > 0 ? 'both' : 'onlyOthers';
  const { score } = report.night;
  const byUser = voiced.every(({ voiceChoice }) => voiceChoice?.byUser);
  const startOf = ({ startSec }: ReportedRecording) => formats.nightTime(report.night, startSec);

  return (
    <>
      <YStack gap={2}>
        <Subheading>{t(whose, { time: unbroken(formats.duration(othersSec)) })}</Subheading>
        <Caption>
          {t(byUser ? 'answered' : 'recognised')} {score !== null && t('score', { score })}
        </Caption>
      </YStack>
      <YStack marginHorizontal={-16} marginBottom={-12}>
        <RowDivider />
        {voiced.map((recording) => (
          <Row
            key={recording.id}
            label={t('change')}
            hint={voiced.length > 1 ? t('recording', { from: startOf(recording) }) : undefined}
            onPress={() => onChange(recording.id)}
          />
        ))}
        {othersSec > 0 && (
          <>
            <RowDivider />
            <OthersClipsSwitch />
          </>
        )}
      </YStack>
    </>
  );
}

function Voices({ report, voiced }: VoicedProps) {
  const { t } = useTranslation();
  const [changingId, setChangingId] = useState<string | null>(null);
  const changing = voiced.find(({ id }) => id === changingId);
  // An answer about two voices teaches most, and may settle the other recordings.
  const undecided = voiced.filter(({ voiceChoice }) => !voiceChoice);
  const asked = changing ?? maxBy(undecided, ({ voiceprints }) => voiceprints.length);
  if (!asked) return <Outcome report={report} voiced={voiced} onChange={setChangingId} />;
  return (
    <>
      <WhichIsYou report={report} recording={asked} onAnswered={() => setChangingId(null)} />
      {changing && (
        <Button
          compact
          variant="text"
          label={t('cancel')}
          onPress={() => setChangingId(null)}
          style={{ marginVertical: -8 }}
        />
      )}
    </>
  );
}

/** Asks once whether the room is shared. If it is, says or asks whose snoring the night holds. */
export function VoicesCard({ report }: { report: NightReport }) {
  const { t } = useTranslation('voices');
  const [sharesRoom, setSharesRoom] = useSetting('sharesRoom');
  const sharedSince = useAppStore('settings', (settings) => settings.sharedSince);
  const isShared = wasShared(report.night, { sharesRoom, sharedSince });
  // What was settled while the room was shared can still be changed once it no longer is.
  const voiced = report.recordings.filter(
    ({ voiceprints, voiceChoice }) => voiceprints.length > 0 && (isShared || voiceChoice),
  );
  const asksOfRoom = sharesRoom === null && report.episodes.length > 0;
  if (!asksOfRoom && voiced.length === 0) return null;
  return (
    <TitledCard title={t('title')}>
      {asksOfRoom ? (
        <RoomQuestion onAnswer={setSharesRoom} />
      ) : (
        <Voices report={report} voiced={voiced} />
      )}
    </TitledCard>
  );
}
