import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Caption, Card, factorIcon, Icon, ScoreBadge, Strong, Tag, Touch } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';
import { factorLabel } from '@/i18n/factorNames';
import type { Night } from '@/types/records';
import { clockFaceAt } from '@/utils/bedroomClock';

export const NightRow = memo(function NightRow({ night }: { night: Night }) {
  const { t, i18n } = useTranslation(['history', 'common']);
  const formats = useFormats();
  const allFactors = useAppStore('factors', (state) => state.factors);
  const factors = allFactors.filter(({ id }) => night.factorIds.includes(id));
  const { score, snoreMin } = night;
  const labels = [
    { tone: 'warm', label: t('damaged.label'), applies: night.isDamaged },
    { tone: 'info', label: t('nap'), applies: night.isNap },
    { tone: 'warm', label: t('common:partialNight'), applies: night.state === 'interrupted' },
    { tone: 'neutral', label: t('common:tooShort'), applies: score === null && !night.isDamaged },
    { tone: 'neutral', label: t('leftOut'), applies: night.leftOut },
  ] as const;
  const shownLabels = labels.filter(({ applies }) => applies);
  const startDate = clockFaceAt(night, 0).toISOString().slice(0, 10);
  const startDay =
    startDate === night.nightDate ? '' : `${formats.date(startDate, 'weekdayShort')} `;
  const note = night.note.replace(/\s+/g, ' ').trim();
  const snoring =
    snoreMin > 0 ? t('snored', { time: formats.duration(snoreMin * 60) }) : t('noSnoring');
  // A night that was hardly listened to must not read as a quiet one.
  const details = [
    startDay + formats.nightTime(night),
    ...(night.listenedMin + snoreMin > 0 ? [snoring] : []),
  ];

  const spoken = [
    formats.date(night.nightDate, 'long'),
    ...(score === null ? [] : [`${t('common:snoreScore')} ${score}`]),
    ...shownLabels.map(({ label }) => label),
    ...details,
    ...factors.map((factor) => factorLabel(factor, i18n.language)),
    ...(note ? [note] : []),
  ];

  return (
    <Touch
      testID="night"
      aria-label={spoken.join(', ')}
      onPress={() => router.navigate(`/night/${night.id}`)}
    >
      <Card
        flexDirection="row"
        alignItems="center"
        borderRadius="tile"
        paddingVertical="3"
        paddingRight="3"
      >
        <YStack flex={1} gap={2}>
          <XStack flexWrap="wrap" alignItems="center" columnGap={6} rowGap={2}>
            <Strong marginRight={2}>{formats.date(night.nightDate)}</Strong>
            {factors.map(({ id, icon }) => (
              <Icon key={id} name={factorIcon(icon)} size={16} color="periwinkle" />
            ))}
          </XStack>
          <Caption>{details.join(' · ')}</Caption>
          {note ? (
            <Caption color="textSoft" numberOfLines={1}>
              {note}
            </Caption>
          ) : null}
          {shownLabels.length > 0 && (
            <XStack flexWrap="wrap" gap="1" marginTop={2}>
              {shownLabels.map(({ tone, label }) => (
                <Tag key={label} tone={tone} label={label} />
              ))}
            </XStack>
          )}
        </YStack>
        <ScoreBadge score={score} />
      </Card>
    </Touch>
  );
});
