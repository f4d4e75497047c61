import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import {
  Caption,
  Card,
  Display,
  Icon,
  Overline,
  Subheading,
  TONES,
  type IconName,
  type Tone,
} from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import type { LiveReading } from '@/hooks/useSoundCheck';

import { LevelMeter } from './LevelMeter';

const LOOKS = {
  off: { icon: 'mic-off-outline', tone: 'neutral' },
  noSignal: { icon: 'pause-circle-outline', tone: 'neutral' },
  learning: { icon: 'hourglass-outline', tone: 'info' },
  quiet: { icon: 'moon-outline', tone: 'info' },
  breathing: { icon: 'leaf-outline', tone: 'info' },
  other: { icon: 'volume-medium-outline', tone: 'info' },
  snore: { icon: 'pulse', tone: 'warm' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function findingOf(reading: LiveReading | null): keyof typeof LOOKS {
  if (!reading) return 'off';
  if (reading.learning) return 'learning';
  return reading.levelDb === 0 ? 'noSignal' : reading.heard;
}

export function ReadingCard({ reading }: { reading: LiveReading | null }) {
  const { t } = useTranslation('soundCheck');
  const formats = useFormats();
  const finding = findingOf(reading);
  const { icon, tone } = LOOKS[finding];

  return (
    <Card hero>
      <YStack alignItems="center">
        <Overline textAlign="center">{t('level')}</Overline>
        <Display
          testID="level"
          color={reading ? 'text' : 'textMuted'}
          fontVariant={['tabular-nums']}
        >
          {reading ? formats.decibels(reading.levelDb) : '—'}
        </Display>
      </YStack>
      <LevelMeter reading={reading} />
      <Caption textAlign="center">
        {reading && !reading.learning
          ? t('threshold', { level: formats.decibels(reading.thresholdDb) })
          : t('nothingSaved')}
      </Caption>
      <XStack
        alignItems="center"
        gap="3"
        minHeight={88}
        paddingVertical="3"
        paddingHorizontal="4"
        borderRadius="tile"
        backgroundColor={TONES[tone].fill}
      >
        <Icon name={icon} size={24} color={TONES[tone].ink} />
        <YStack flex={1}>
          <Subheading>{t(`finding.${finding}.title`)}</Subheading>
          <Caption color="textSoft">{t(`finding.${finding}.message`)}</Caption>
        </YStack>
      </XStack>
    </Card>
  );
}
