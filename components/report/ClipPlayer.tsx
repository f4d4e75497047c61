import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Caption, ErrorText, IconButton, Meter, Strong } from '@/components/ui';
import type { Clip } from '@/types/records';

import { useClipPlayback } from './useClipPlayback';

export interface ClipPlayerProps {
  clip: Clip;
  name: string;
  detail: string;
  /** Names the button for a screen reader. */
  spoken(action: 'play' | 'pause'): string;
  trailing?: ReactNode;
}

export function ClipPlayer({ clip, name, detail, spoken, trailing }: ClipPlayerProps) {
  const { t } = useTranslation('report', { keyPrefix: 'clips' });
  const { status, positionSec, toggle } = useClipPlayback(clip);
  const action = status === 'playing' ? 'pause' : 'play';
  return (
    <YStack gap="1">
      <XStack alignItems="center" gap="3">
        <IconButton
          icon={action}
          color={action === 'pause' ? 'peach' : 'periwinkle'}
          label={spoken(action)}
          haptic="select"
          onPress={toggle}
        />
        <YStack flex={1}>
          <Strong>{name}</Strong>
          <Caption fontVariant={['tabular-nums']} marginBottom="1">
            {detail}
          </Caption>
          <Meter share={positionSec / clip.durationSec} />
        </YStack>
        {trailing}
      </XStack>
      {status === 'failed' && <ErrorText>{t('failed')}</ErrorText>}
    </YStack>
  );
}
