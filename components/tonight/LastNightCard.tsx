import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { NightChart } from '@/components/report/NightChart';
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
import { MIN_SCORED_MIN } from '@/detection/score';
import { useFormats } from '@/hooks/useFormats';
import { onFrontChange } from '@/hooks/useInFront';
import { useServices } from '@/hooks/useServices';
import { scoreBand } from '@/theme/palette';
import type { Night, NightReport } from '@/types/records';

import { isLastNight } from './isLastNight';

function Score({ night }: { night: Night }) {
  const { t } = useTranslation(['tonight', 'common']);
  const formats = useFormats();

  if (night.score === null) {
    return (
      <YStack gap="1" marginTop="2">
        <Heading>{t('common:tooShort')}</Heading>
        <Caption>{t('tooShortHint', { time: formats.minutes(MIN_SCORED_MIN) })}</Caption>
      </YStack>
    );
  }

  const band = scoreBand(night.score);
  const snored = night.snoreMin > 0;
  return (
    <XStack alignItems="center" gap="4">
      <ScoreText color={`${band}Text`}>{night.score}</ScoreText>
      <YStack flex={1} gap={2} alignItems="flex-start">
        <Strong>{t('common:snoreScore')}</Strong>
        <Caption>
          {snored
            ? `${t(`common:band.${band}`)} · ${t('snoredFor', { time: formats.duration(night.snoreMin * 60) })}`
            : t('noSnoring')}
        </Caption>
      </YStack>
    </XStack>
  );
}

export function LastNightCard({ report }: { report: NightReport }) {
  const { t } = useTranslation(['tonight', 'common']);
  const formats = useFormats();
  const { clock } = useServices();
  const { night } = report;
  const recent = useSyncExternalStore(onFrontChange, () =>
    isLastNight(night.nightDate, clock.now()),
  );

  return (
    <Card hero gap="2" testID="last-night">
      <Touch
        accessibilityHint={t('opensReport')}
        onPress={() => router.navigate(`/night/${night.id}`)}
      >
        <XStack alignItems="center" gap="1">
          <Overline flex={1}>{t(recent ? 'lastNight' : 'latestNight')}</Overline>
          <Caption>{formats.date(night.nightDate)}</Caption>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </XStack>
        <Score night={night} />
        {night.state === 'interrupted' && (
          <XStack marginTop="1">
            <Tag tone="warm" label={t('common:partialNight')} />
          </XStack>
        )}
      </Touch>
      {night.score !== null && night.snoreMin > 0 && <NightChart report={report} />}
    </Card>
  );
}
