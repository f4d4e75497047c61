import { intensityOf, type Intensity } from '@/detection/score';
import type { Episode, EpisodePart, Span } from '@/types/detection';
import { endOf, sharedSec } from '@/utils/spans';

/** An episode's parts with their times, or the episode itself if it is all of a piece. */
export function partsOf(episode: Episode): (Span & EpisodePart)[] {
  if (!episode.parts) return [episode];
  let { startSec } = episode;
  return episode.parts.map((part) => {
    const placed = { ...part, startSec };
    startSec = endOf(placed);
    return placed;
  });
}

export interface SnoringSlot extends Span {
  snoreSec: number;
  /** Of the duration-weighted mean level. Null without snoring. */
  intensity: Intensity | null;
}

/** Shares the episodes among slots in one pass. Both lists are in time order. */
export function snoringIn(episodes: Episode[], slots: Span[]): SnoringSlot[] {
  const parts = episodes.flatMap(partsOf);
  let next = 0;
  return slots.map((slot) => {
    const slotEnd = slot.startSec + slot.durationSec;
    let snoreSec = 0;
    let dbSec = 0;
    for (let part = parts[next]; part; part = parts[++next]) {
      const shared = sharedSec(part, slot);
      snoreSec += shared;
      dbSec += shared * part.meanDb;
      if (part.startSec + part.durationSec > slotEnd) break;
    }
    const meanDb = Math.round((100 * dbSec) / snoreSec) / 100;
    return { ...slot, snoreSec, intensity: snoreSec > 0 ? intensityOf(meanDb) : null };
  });
}
