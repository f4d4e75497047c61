import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Caption, ErrorText, IconButton, Meter, Strong } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import type { Clip, Night } from '@/types/records';

import { useClipPlayback } from './useClipPlayback';

interface ClipRowProps {
  night: Night;
  clip: Clip;
  onDisown(): void;
}

export function ClipRow({ night, clip, onDisown }: ClipRowProps) {
  const { t } = useTranslation('report', { keyPrefix: 'clips' });
  const formats = useFormats();
  const { status, positionSec, toggle } = useClipPlayback(clip);
  const playing = status === 'playing';
  const time = formats.nightTime(night, clip.startSec);
  const length = formats.timer(Math.round(clip.durationSec));

  return (
    <YStack role="listitem" testID="clip" gap="1">
      <XStack alignItems="center" gap="3">
        <IconButton
          icon={playing ? 'pause' : 'play'}
          color={playing ? 'peach' : 'periwinkle'}
          label={t(playing ? 'pause' : 'play', { time })}
          haptic="select"
          onPress={toggle}
        />
        <YStack flex={1}>
          <XStack
            flexWrap="wrap"
            alignItems="baseline"
            justifyContent="space-between"
            columnGap="2"
          >
            <Strong>{time}</Strong>
            <Strong fontSize={13} color="textSoft">
              {formats.decibels(clip.peakDb)}
            </Strong>
          </XStack>
          <XStack alignItems="center" gap="2">
            <YStack flex={1}>
              <Meter share={positionSec / clip.durationSec} />
            </YStack>
            <Caption fontVariant={['tabular-nums']}>
              {playing || status === 'paused'
                ? `${formats.timer(positionSec)} / ${length}`
                : length}
            </Caption>
          </XStack>
        </YStack>
        <IconButton
          plain
          icon="person-remove-outline"
          color="textMuted"
          label={t('disown', { time })}
          onPress={onDisown}
          style={{ marginHorizontal: -8 }}
        />
      </XStack>
      {status === 'failed' && <ErrorText>{t('failed')}</ErrorText>}
    </YStack>
  );
}
