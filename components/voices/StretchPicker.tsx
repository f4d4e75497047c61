import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Body, Caption, IconButton, Strong } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormats } from '@/hooks/useFormats';
import { claimableSec } from '@/services/voices/heardVoices';
import { nextBout, samplesOf, stepped, type Edge } from '@/services/voices/stretches';
import { endOf } from '@/utils/spans';

import { Sample } from './Sample';
import { StretchChart, type ChoosingProps } from './StretchChart';

const EDGES: Edge[] = ['start', 'end'];

/** Chooses a stretch of the night's snoring, on its chart or with buttons, and plays its clips. */
export function StretchPicker(props: ChoosingProps) {
  const { report, stretches, stretch, onChange } = props;
  const { t } = useTranslation('voices', { keyPrefix: 'stretch' });
  const formats = useFormats();

  const timeAt = (sec: number) => formats.nightTime(report.night, sec);
  const times = { start: timeAt(stretch.startSec), end: timeAt(endOf(stretch)) };
  const secOf = (isOwn: boolean) => claimableSec(report, { ...stretch, isOwn });
  const chosen = t('chosen', { time: formats.duration(secOf(true) + secOf(false)) });
  const spoken = `${times.start} – ${times.end}, ${chosen}`;
  useAnnouncement(spoken);
  const samples = samplesOf(report, stretch);

  const boutButton = (direction: 1 | -1) => (
    <IconButton
      repeats
      icon={direction > 0 ? 'chevron-forward' : 'chevron-back'}
      label={t(direction > 0 ? 'nextBout' : 'previousBout')}
      haptic="select"
      onPress={() => onChange(nextBout(stretches, stretch, direction))}
    />
  );
  const stepButton = (edge: Edge, direction: 1 | -1) => (
    <IconButton
      repeats
      icon={direction > 0 ? 'add' : 'remove'}
      label={t(`${edge}.${direction > 0 ? 'later' : 'earlier'}`)}
      haptic="select"
      onPress={() => onChange(stepped(stretches, stretch, edge, direction))}
    />
  );

  return (
    <YStack gap="3">
      <Caption>{t('hint')}</Caption>
      <XStack alignItems="center" gap="2">
        {boutButton(-1)}
        <Strong flex={1} textAlign="center">
          {chosen}
        </Strong>
        {boutButton(1)}
      </XStack>
      <StretchChart {...props} spoken={spoken} />
      <YStack gap="2">
        {EDGES.map((edge) => (
          <XStack key={edge} flexWrap="wrap" alignItems="center" justifyContent="space-between">
            <Body>{t(`${edge}.label`)}</Body>
            <XStack alignItems="center">
              {stepButton(edge, -1)}
              <Strong minWidth={96} textAlign="center" maxFontSizeMultiplier={1.6}>
                {times[edge]}
              </Strong>
              {stepButton(edge, 1)}
            </XStack>
          </XStack>
        ))}
      </YStack>
      <YStack gap="3" padding="3" borderRadius="tile" backgroundColor="well">
        {samples.map((clip) => (
          <Sample
            key={clip.id}
            clip={clip}
            name={timeAt(clip.startSec)}
            detail={formats.decibels(clip.peakDb)}
          />
        ))}
        {samples.length === 0 && <Caption>{t('noClips')}</Caption>}
      </YStack>
    </YStack>
  );
}
