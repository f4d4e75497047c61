import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Button, Caption, ErrorText, IconButton, Meter, Strong, useSave } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import type { Clip, Night } from '@/types/records';

import { useClipPlayback } from './useClipPlayback';

interface ClipRowProps {
  night: Night;
  clip: Clip;
  onSave(): void;
  onDisown(): void;
}

export function ClipRow({ night, clip, onSave, onDisown }: ClipRowProps) {
  const { t } = useTranslation(['report', 'transfer']);
  const formats = useFormats();
  const { nights } = useServices();
  const save = useSave();
  const { status, positionSec, leftSec, toggle } = useClipPlayback(clip);
  const playing = status === 'playing';
  const time = formats.nightTime(night, clip.startSec);

  return (
    <YStack role="listitem" testID="clip">
      <XStack alignItems="center" gap="3">
        <IconButton
          icon={playing ? 'pause' : 'play'}
          color={playing ? 'peach' : 'periwinkle'}
          label={t(playing ? 'clips.pause' : 'clips.play', { time })}
          haptic="select"
          onPress={toggle}
        />
        <YStack flex={1} gap={6}>
          <XStack
            flexWrap="wrap"
            alignItems="baseline"
            justifyContent="space-between"
            columnGap="2"
          >
            <Strong>{time}</Strong>
            <Caption fontVariant={['tabular-nums']}>
              {`${formats.decibels(clip.peakDb)} · ${formats.timer(leftSec)}`}
            </Caption>
          </XStack>
          <Meter share={positionSec / clip.durationSec} />
        </YStack>
        <XStack marginHorizontal={-10}>
          <IconButton
            plain
            role="checkbox"
            aria-checked={clip.starred}
            icon={clip.starred ? 'star' : 'star-outline'}
            color={clip.starred ? 'peach' : 'textMuted'}
            label={t('clips.star', { time })}
            haptic="select"
            onPress={() => void save(nights.setStarred(clip, !clip.starred))}
          />
          <IconButton
            plain
            icon="person-remove-outline"
            color="textMuted"
            label={t('clips.disown', { time })}
            disabled={clip.standing !== 'own'}
            onPress={onDisown}
          />
        </XStack>
      </XStack>
      {clip.standing !== 'own' && <Caption marginLeft={56}>{t('clips.uncounted')}</Caption>}
      {clip.starred && (
        <Button
          compact
          variant="text"
          icon="download-outline"
          label={t('transfer:clip.action')}
          onPress={onSave}
          style={{ alignSelf: 'flex-start', marginLeft: 38, marginRight: -12, marginBottom: -8 }}
        />
      )}
      {status === 'failed' && <ErrorText>{t('clips.failed')}</ErrorText>}
    </YStack>
  );
}
