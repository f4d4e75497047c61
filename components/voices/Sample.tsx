import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { useClipPlayback } from '@/components/report/useClipPlayback';
import { Caption, ErrorText, IconButton, Meter, Strong } from '@/components/ui';
import type { Clip } from '@/types/records';

interface SampleProps {
  clip: Clip;
  name: string;
  detail: string;
}

/** A clip to hear before saying whose it is. */
export function Sample({ clip, name, detail }: SampleProps) {
  const { t } = useTranslation('voices', { keyPrefix: 'sample' });
  const { status, positionSec, toggle } = useClipPlayback(clip);
  const playing = status === 'playing';
  return (
    <YStack gap="1">
      <XStack alignItems="center" gap="3">
        <IconButton
          icon={playing ? 'pause' : 'play'}
          color={playing ? 'peach' : 'periwinkle'}
          label={t(playing ? 'pause' : 'play', { name })}
          haptic="select"
          onPress={toggle}
        />
        <YStack flex={1}>
          <Strong>{name}</Strong>
          <Caption marginBottom={6}>{detail}</Caption>
          <Meter share={positionSec / clip.durationSec} />
        </YStack>
      </XStack>
      {status === 'failed' && <ErrorText>{t('failed')}</ErrorText>}
    </YStack>
  );
}
