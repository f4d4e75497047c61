import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Button, Caption, TitledCard } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { loudestFirst } from '@/services/statistics/timeline';
import type { Span } from '@/types/detection';
import type { NightReport } from '@/types/records';

import { ClipRow } from './ClipRow';
import { NotMySnoreDialog } from './NotMySnoreDialog';

const SHOWN_AT_FIRST = 5;

export function ClipList({ report }: { report: NightReport }) {
  const { t } = useTranslation('report', { keyPrefix: 'clips' });
  const [showingAll, setShowingAll] = useState(false);
  const [disowned, setDisowned] = useState<Span | null>(null);
  const currentId = useAppStore('playback', (playback) => playback.clipId);
  const { night, episodes, clips } = report;

  // A clip that was started from the timeline shows its progress here too.
  const loudest = loudestFirst(clips).slice(0, SHOWN_AT_FIRST);
  const shown = clips.filter(
    (clip) => showingAll || loudest.includes(clip) || clip.id === currentId,
  );

  return (
    <>
      {episodes.length > 0 && (
        <TitledCard title={t(shown.length < clips.length ? 'loudest' : 'title')}>
          {clips.length === 0 ? (
            <Caption>{t('none')}</Caption>
          ) : (
            <YStack role="list" gap="3">
              {shown.map((clip) => (
                <ClipRow
                  key={clip.id}
                  night={night}
                  clip={clip}
                  onDisown={() =>
                    setDisowned(episodes.find(({ id }) => id === clip.episodeId) ?? clip)
                  }
                />
              ))}
            </YStack>
          )}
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
      <NotMySnoreDialog report={report} stretch={disowned} onClose={() => setDisowned(null)} />
    </>
  );
}
