import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Button, Caption, IconButton, useSave } from '@/components/ui';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';
import type { Clip, Night } from '@/types/records';

import { ClipPlayer } from './ClipPlayer';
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
  const { leftSec } = useClipPlayback(clip);
  const time = formats.nightTime(night, clip.startSec);

  return (
    <YStack role="listitem" testID="clip">
      <ClipPlayer
        clip={clip}
        name={time}
        detail={`${formats.decibels(clip.peakDb)} · ${formats.timer(leftSec)}`}
        spoken={(action) => t(`clips.${action}`, { time })}
        trailing={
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
        }
      />
      {clip.standing !== 'own' && (
        <Caption marginLeft={56} marginTop="2">
          {t('clips.uncounted')}
        </Caption>
      )}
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
    </YStack>
  );
}
