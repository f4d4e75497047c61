import type { Episode, EpisodePart, Measurements, Span } from '@/types/detection';
import type { StoredClip } from '@/types/recordings';
import { sumOf } from '@/utils/numbers';
import { endOf, overlaps } from '@/utils/spans';

/** Several times what 14 hours of the shortest episodes take. More is refused unread. */
export const MAX_SOUND_BYTES = 500e3;
// Rounding may carry the last gap a moment past the automatic stop.
export const MAX_ELAPSED_SEC = 14 * 3600 + 60;
const MAX_CLIP_BYTES = 2e6;
export const MAX_CLIPS = 20;
export const VOICEPRINT = { maxLength: 64, maxSize: 127 };
const MAX_CLIP_SEC = 30;
const MIN_EPISODE_SEC = 1;
const MAX_VOICES = 2;
const MAX_DB = 200;

const isUpTo = (limit: number, value: number) => value >= 0 && value <= limit;

function areInOrder(spans: Span[], untilSec: number): boolean {
  let freeFromSec = 0;
  for (const span of spans) {
    if (span.startSec < freeFromSec || span.durationSec <= 0) return false;
    freeFromSec = endOf(span);
  }
  return freeFromSec <= untilSec;
}

function isSnoring({ durationSec, peakDb, meanDb }: EpisodePart): boolean {
  return durationSec > 0 && isUpTo(MAX_DB, peakDb) && isUpTo(peakDb, meanDb);
}

function isEpisode(episode: Episode): boolean {
  const { durationSec, confidence, parts } = episode;
  if (durationSec < MIN_EPISODE_SEC || !isUpTo(1, confidence) || !isSnoring(episode)) return false;
  if (!parts) return true;
  return (
    parts.every(isSnoring) && Math.abs(sumOf(parts, (part) => part.durationSec) - durationSec) < 1
  );
}

function isClip({ durationSec, sizeBytes, peakDb = 0 }: StoredClip): boolean {
  return durationSec <= MAX_CLIP_SEC && sizeBytes <= MAX_CLIP_BYTES && isUpTo(MAX_DB, peakDb);
}

function isVoiceprint(values: number[]): boolean {
  const { maxLength, maxSize } = VOICEPRINT;
  return values.length <= maxLength && values.every((value) => Math.abs(value) <= maxSize);
}

/** Both lists are in time order. */
function holdSnoring(clips: Span[], episodes: Span[]): boolean {
  let next = 0;
  return clips.every((clip) => {
    while (next < episodes.length && !overlaps(episodes[next]!, clip)) next++;
    return next < episodes.length;
  });
}

export function couldBeMeasured(measurements: Measurements): boolean {
  const { elapsedSec, listenedSec, episodes, gaps, voiceprints } = measurements;
  return (
    isUpTo(MAX_ELAPSED_SEC, elapsedSec) &&
    isUpTo(elapsedSec, listenedSec) &&
    [measurements.minuteMaxDb, measurements.minuteRoomDb].every(
      (levels) =>
        levels.length <= Math.ceil(elapsedSec / 60) &&
        levels.every((db) => isUpTo(MAX_DB, db ?? 0)),
    ) &&
    [episodes, gaps].every((spans) => areInOrder(spans, elapsedSec)) &&
    episodes.every(isEpisode) &&
    voiceprints.length <= MAX_VOICES &&
    voiceprints.every(isVoiceprint)
  );
}

export function couldBeClipsOf(
  { elapsedSec, episodes }: Measurements,
  clips: StoredClip[],
): boolean {
  return (
    clips.length <= MAX_CLIPS &&
    clips.every(isClip) &&
    areInOrder(clips, elapsedSec) &&
    holdSnoring(clips, episodes)
  );
}
