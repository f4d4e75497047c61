import { intensityOf, type Intensity } from '@/detection/score';
import type { Episode, Span } from '@/types/detection';
import type { NightReport } from '@/types/records';
import { sumOf } from '@/utils/numbers';
import { sharedSec } from '@/utils/spans';

import { clockMarks } from './clockMarks';

export interface SnoringSlot extends Span {
  snoreSec: number;
  /** Of the duration-weighted mean level. Null without snoring. */
  intensity: Intensity | null;
}

/** Shares the episodes among slots in one pass. Both lists are in time order. */
export function snoringIn(episodes: Episode[], slots: Span[]): SnoringSlot[] {
  let next = 0;
  return slots.map((slot) => {
    const slotEnd = slot.startSec + slot.durationSec;
    let snoreSec = 0;
    let dbSec = 0;
    for (let episode = episodes[next]; episode; episode = episodes[++next]) {
      const shared = sharedSec(episode, slot);
      snoreSec += shared;
      dbSec += shared * episode.meanDb;
      if (episode.startSec + episode.durationSec > slotEnd) break;
    }
    const meanDb = Math.round((100 * dbSec) / snoreSec) / 100;
    return { ...slot, snoreSec, intensity: snoreSec > 0 ? intensityOf(meanDb) : null };
  });
}

export function snoreSecWithin(episodes: Episode[], stretch: Span): number {
  return sumOf(episodes, (episode) => sharedSec(episode, stretch));
}

/** One slot for each hour of the clock that the night touches, so the first starts before it. */
export function snoringByHour(report: NightReport): SnoringSlot[] {
  const hours = clockMarks(report, 3600).map((startSec) => ({ startSec, durationSec: 3600 }));
  return snoringIn(report.episodes, hours);
}

/** Seconds of snoring, by each episode's mean level. */
export function snoreSecByIntensity(episodes: Episode[]): Record<Intensity, number> {
  const seconds = { light: 0, moderate: 0, heavy: 0 };
  for (const { meanDb, durationSec } of episodes) seconds[intensityOf(meanDb)] += durationSec;
  return seconds;
}
