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
import { GATE_MARGIN_DB } from '@/detection/Gate';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormats } from '@/hooks/useFormats';
import type { SoundCheckReading } from '@/types/state';

import { LevelMeter } from './LevelMeter';

const LOOKS = {
  off: { icon: 'mic-off-outline', tone: 'neutral' },
  noSignal: { icon: 'pause-circle-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'warm' },
  learning: { icon: 'hourglass-outline', tone: 'info' },
  prompt: { icon: 'bed-outline', tone: 'info' },
  quiet: { icon: 'moon-outline', tone: 'info' },
  breathing: { icon: 'leaf-outline', tone: 'info' },
  other: { icon: 'volume-medium-outline', tone: 'info' },
  snore: { icon: 'pulse', tone: 'warm' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface ReadingCardProps {
  reading: SoundCheckReading | null;
  answered: boolean;
}

export function ReadingCard({ reading, answered }: ReadingCardProps) {
  const { t } = useTranslation('soundCheck');
  const formats = useFormats();
  const finding = reading?.heard === 'quiet' && !answered ? 'prompt' : (reading?.heard ?? 'off');
  const live = finding === 'noSignal' ? null : reading;
  const marginDb = useAppStore('settings', ({ sensitivity }) => GATE_MARGIN_DB[sensitivity]);
  const { icon, tone } = LOOKS[finding];

  return (
    <Card hero>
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
      <YStack alignItems="center">
        <Overline textAlign="center">{t('level')}</Overline>
        <Display testID="level" color={live ? 'text' : 'textMuted'} fontVariant={['tabular-nums']}>
          {live ? formats.decibels(live.levelDb) : '—'}
        </Display>
      </YStack>
      <LevelMeter overRoomDb={live && live.overRoomDb} marginDb={marginDb} />
      <Caption textAlign="center">
        {live ? t('threshold', { margin: formats.decibels(marginDb) }) : t('nothingSaved')}
      </Caption>
    </Card>
  );
}
