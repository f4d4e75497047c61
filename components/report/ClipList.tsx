import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { SaveClipDialog } from '@/components/transfer/SaveClipDialog';
import { Button, Caption, TitledCard } from '@/components/ui';
import { DisownClipDialog } from '@/components/voices';
import { useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { loudestFirst } from '@/services/statistics/loudestClips';
import type { Clip, NightReport } from '@/types/records';

import { ClipRow } from './ClipRow';

const SHOWN_AT_FIRST = 5;

function PlayAll({ clips }: { clips: Clip[] }) {
  const { t } = useTranslation('report', { keyPrefix: 'clips' });
  const { playback } = useServices();
  const playsOn = useAppStore('playback', (state) => state.playsOn);
  return (
    <Button
      compact
      variant="secondary"
      icon={playsOn ? 'stop' : 'play'}
      label={t(playsOn ? 'stopAll' : 'playAll')}
      onPress={() => (playsOn ? playback.stop() : void playback.playAll(clips))}
    />
  );
}

export function ClipList({ report }: { report: NightReport }) {
  const { t } = useTranslation('report', { keyPrefix: 'clips' });
  const [showingAll, setShowingAll] = useState(false);
  const [saved, setSaved] = useState<Clip | null>(null);
  const [disowned, setDisowned] = useState<Clip | null>(null);
  const currentId = useAppStore('playback', (playback) => playback.clipId);
  const { night, episodes } = report;
  // A star keeps any clip, so it must always be within reach.
  const kept = report.uncountedClips.filter(({ starred }) => starred);
  const clips = [...report.clips, ...kept].sort((a, b) => a.startSec - b.startSec);

  // A clip that was started elsewhere shows its progress here too.
  const loudest = loudestFirst(clips).slice(0, SHOWN_AT_FIRST);
  const shown = clips.filter(
    (clip) => showingAll || clip.starred || loudest.includes(clip) || clip.id === currentId,
  );

  return (
    <>
      {episodes.length + clips.length > 0 && (
        <TitledCard title={t(shown.length < clips.length ? 'loudest' : 'title')}>
          {clips.length > 1 && <PlayAll clips={clips} />}
          {clips.length > 0 && (
            <YStack role="list" gap="3">
              {shown.map((clip) => (
                <ClipRow
                  key={clip.id}
                  night={night}
                  clip={clip}
                  onSave={() => setSaved(clip)}
                  onDisown={() => setDisowned(clip)}
                />
              ))}
            </YStack>
          )}
          <Caption>{t(clips.length > 0 ? 'starHint' : 'none')}</Caption>
          {clips.length > SHOWN_AT_FIRST && (
            <Button
              compact
              variant="text"
              icon={showingAll ? 'chevron-up' : 'chevron-down'}
              label={showingAll ? t('showFewer') : t('showAll', { total: clips.length })}
              onPress={() => setShowingAll(!showingAll)}
              style={{ marginVertical: -8 }}
            />
          )}
        </TitledCard>
      )}
      <SaveClipDialog night={night} clip={saved} onClose={() => setSaved(null)} />
      <DisownClipDialog report={report} clip={disowned} onClose={() => setDisowned(null)} />
    </>
  );
}
