import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Body, Caption, Strong, TitledCard } from '@/components/ui';
import { HEAVY_FROM_DB, MODERATE_FROM_DB } from '@/detection/score';
import { useFormats } from '@/hooks/useFormats';
import { snoreSecByIntensity } from '@/services/statistics/snoring';
import type { Episode } from '@/types/detection';

import { INTENSITIES, IntensityMark } from './IntensityMark';

const LIMITS = { moderate: MODERATE_FROM_DB, heavy: HEAVY_FROM_DB };

export function IntensitySplit({ episodes }: { episodes: Episode[] }) {
  const { t } = useTranslation(['report', 'common']);
  const formats = useFormats();
  const seconds = snoreSecByIntensity(episodes);

  return (
    <TitledCard title={t('split.title')}>
      <XStack height={10} gap={3}>
        {INTENSITIES.filter((intensity) => seconds[intensity] > 0).map((intensity) => (
          <YStack
            key={intensity}
            minWidth={10}
            borderRadius="pill"
            backgroundColor={intensity}
            style={{ flexGrow: seconds[intensity] }}
          />
        ))}
      </XStack>
      {INTENSITIES.map((intensity) => (
        <XStack key={intensity} testID={`split-${intensity}`} alignItems="center" gap="2">
          <IntensityMark intensity={intensity} />
          <XStack flex={1} flexWrap="wrap" alignItems="baseline" columnGap="2">
            <Body color="text" maxFontSizeMultiplier={1.6}>
              {t(`common:band.${intensity}`)}
            </Body>
            <Caption>{t(`split.${intensity}`, LIMITS)}</Caption>
          </XStack>
          <Strong maxFontSizeMultiplier={1.4}>{formats.duration(seconds[intensity])}</Strong>
        </XStack>
      ))}
    </TitledCard>
  );
}
