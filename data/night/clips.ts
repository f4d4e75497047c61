import { MAX_CLIPS } from '@/detection/Clips';
import type { Span } from '@/types/detection';
import type { RecordingFacts, StoredClip } from '@/types/recordings';
import type { Clip, SnoreEpisode } from '@/types/records';
import { momentIn } from '@/utils/bedroomClock';
import { maxBy } from '@/utils/numbers';
import { endOf, sharedSec, shifted, toTenths } from '@/utils/spans';
import { spansIn } from '@/utils/spansIn';

import type { PlacedRecording } from './assemble';
import { partsOf } from './slots';

// Ids, paths and times are derived from a clip's place in its recording, never stored.

export function clipPath(recordingId: string, clip: Span): string {
  return `${recordingId}/${toTenths(clip.startSec)}.m4a`;
}

export function clipCreatedAt(facts: RecordingFacts, clip: StoredClip): string {
  return momentIn(facts, endOf(clip)).toISOString();
}

/** Takes the recording's episodes at their times in the night. */
export function clipsOf(recording: PlacedRecording, episodes: SnoreEpisode[]): Clip[] {
  const { facts } = recording;
  return recording.clips.flatMap((stored) => {
    const clip = shifted(stored, recording.startSec);
    const isHeard = (span: Span) => sharedSec(span, clip) > 0;
    const heard = spansIn(episodes, clip);
    // A clip that holds any of what the user disowned goes with it.
    const episode =
      heard.find(({ standing }) => standing === 'disowned') ??
      maxBy(heard, (each) => sharedSec(each, clip));
    if (!episode) return [];
    const { peakDb, voice } =
      maxBy(partsOf(episode).filter(isHeard), (part) => part.peakDb) ?? episode;
    return {
      ...clip,
      id: `${facts.id}:${toTenths(stored.startSec)}:clip`,
      episodeId: episode.id,
      recordingId: facts.id,
      filePath: clipPath(facts.id, stored),
      createdAt: clipCreatedAt(facts, stored),
      peakDb: stored.peakDb ?? peakDb,
      voice,
      standing: episode.standing,
    };
  });
}

/** Joined recordings may have more between them. Those stay stored, for when they are split. */
export function listedClips(clips: Clip[]): Clip[] {
  const ranked = [...clips].sort((a, b) => +b.starred - +a.starred || b.peakDb - a.peakDb);
  return clips.filter((clip) => ranked.indexOf(clip) < MAX_CLIPS);
}
