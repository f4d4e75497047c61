import { router } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { NightChart } from '@/components/report/NightChart';
import { useHeading } from '@/components/report/useHeading';
import {
  Caption,
  Card,
  Heading,
  Icon,
  Overline,
  ScoreText,
  Strong,
  Tag,
  Touch,
} from '@/components/ui';
import { VoiceCaveat } from '@/components/voices';
import { MIN_SCORED_MIN } from '@/detection/score';
import { useFormats } from '@/hooks/useFormats';
import { onFrontChange } from '@/hooks/useInFront';
import { useServices } from '@/hooks/useServices';
import { loudRoomOf, verdictOf } from '@/services/statistics/verdict';
import { scoreBand } from '@/theme/palette';
import type { NightReport } from '@/types/records';

import { isLastNight } from './isLastNight';

function Score({ report: { night, uncountedEpisodes } }: { report: NightReport }) {
  const { t } = useTranslation(['tonight', 'common', 'report']);
  const formats = useFormats();

  if (night.score === null) {
    return (
      <YStack gap="1" marginVertical="2">
        <Heading>{t('common:tooShort')}</Heading>
        <Caption>{t('tooShortHint', { time: formats.minutes(MIN_SCORED_MIN) })}</Caption>
      </YStack>
    );
  }

  function inWords(): string {
    const verdict = verdictOf(night);
    if (verdict === 'none') return t(uncountedEpisodes.length > 0 ? 'noneCounted' : 'noSnoring');
    const word = verdict === 'brief' ? t('report:score.briefTag') : t(`common:band.${verdict}`);
    return `${word} · ${t('snoredFor', { time: formats.duration(night.snoreMin * 60) })}`;
  }

  return (
    <XStack alignItems="center" gap="4">
      <ScoreText color={`${scoreBand(night.score)}Text`}>{night.score}</ScoreText>
      <YStack flex={1} gap={2} alignItems="flex-start">
        <Strong>{t('common:snoreScore')}</Strong>
        <Caption>{inWords()}</Caption>
      </YStack>
    </XStack>
  );
}

/** What must be known beside the score. The Report explains each. */
function Labels({ report }: { report: NightReport }) {
  const { t } = useTranslation(['tonight', 'common', 'history']);
  const { state, recordingCount, leftOut } = report.night;
  const loudRoom = useMemo(() => loudRoomOf(report), [report]);
  return (
    <XStack flexWrap="wrap" gap="1">
      {loudRoom && <Tag tone="warm" label={t('loudRoom')} />}
      {state === 'interrupted' && <Tag tone="warm" label={t('common:partialNight')} />}
      {recordingCount > 1 && <Tag label={t('joined', { recordings: recordingCount })} />}
      {leftOut && <Tag label={t('history:leftOut')} />}
      <VoiceCaveat report={report} />
    </XStack>
  );
}

export function LastNightCard({ report }: { report: NightReport }) {
  const { t } = useTranslation('tonight');
  const { clock } = useServices();
  const { night } = report;
  const heading = useHeading(report);
  const name = useSyncExternalStore(onFrontChange, () =>
    isLastNight(night.nightDate, clock.now()) ? 'lastNight' : 'latestNight',
  );

  return (
    <Card hero gap="2" testID="last-night">
      <Touch
        accessibilityHint={t('opensReport')}
        onPress={() => router.navigate(`/night/${night.id}`)}
      >
        <XStack alignItems="center" gap="1">
          <Overline flex={1}>{t(heading.isDaySleep ? 'latestSleep' : name)}</Overline>
          <Caption>{heading.title}</Caption>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </XStack>
        <Score report={report} />
        <Caption marginBottom="1">{heading.subtitle}</Caption>
        <Labels report={report} />
      </Touch>
      {night.score !== null && report.episodes.length > 0 && <NightChart report={report} />}
    </Card>
  );
}
