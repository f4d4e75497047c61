import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Caption, Card, factorIcon, Icon, ScoreBadge, Strong, Tag, Touch } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';
import { factorLabel } from '@/i18n/factorNames';
import type { Night } from '@/types/records';

export const NightRow = memo(function NightRow({ night }: { night: Night }) {
  const { t, i18n } = useTranslation(['history', 'common', 'report']);
  const formats = useFormats();
  const allFactors = useAppStore('factors', (state) => state.factors);
  const factors = allFactors.filter(({ id }) => night.factorIds.includes(id));
  const { score, snoreMin } = night;
  const partial = night.state === 'interrupted';
  const snoring =
    snoreMin > 0 ? t('snored', { time: formats.duration(snoreMin * 60) }) : t('report:noSnoring');
  // A night that was hardly listened to must not read as a quiet one.
  const details = [
    formats.nightTime(night),
    ...(night.listenedMin + snoreMin > 0 ? [snoring] : []),
  ];

  const spoken = [
    formats.date(night.nightDate, 'long'),
    score === null ? t('common:tooShort') : `${t('common:snoreScore')} ${score}`,
    ...(partial ? [t('common:partialNight')] : []),
    ...details,
    ...factors.map((factor) => factorLabel(factor, i18n.language)),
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
          {(partial || score === null) && (
            <XStack flexWrap="wrap" gap="1" marginTop={2}>
              {partial && <Tag tone="warm" label={t('common:partialNight')} />}
              {score === null && <Tag label={t('common:tooShort')} />}
            </XStack>
          )}
        </YStack>
        <ScoreBadge score={score} />
      </Card>
    </Touch>
  );
});
