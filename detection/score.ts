import type { Measurements } from '@/types/detection';
import type { NightTotals } from '@/types/records';
import { clamp, sumOf } from '@/utils/numbers';

export const MIN_SCORED_MIN = 30;
export const MODERATE_FROM_DB = 50;
export const HEAVY_FROM_DB = 60;

export const SCORE_SCALE = {
  timePoints: 60,
  fullPct: 30,
  loudnessPoints: 40,
  zeroDb: 40,
  fullDb: 70,
} as const;

export type Intensity = 'light' | 'moderate' | 'heavy';

export function intensityOf(db: number): Intensity {
  if (db >= HEAVY_FROM_DB) return 'heavy';
  return db >= MODERATE_FROM_DB ? 'moderate' : 'light';
}

/** The two unrounded terms whose sum is the score. */
export function scoreParts(snorePct: number, meanDb: number | null) {
  const { timePoints, fullPct, loudnessPoints, zeroDb, fullDb } = SCORE_SCALE;
  return {
    time: timePoints * Math.min(1, snorePct / fullPct),
    loudness: loudnessPoints * clamp(((meanDb ?? zeroDb) - zeroDb) / (fullDb - zeroDb), 0, 1),
  };
}

export function totalsOf({
  listenedSec,
  episodes,
}: Pick<Measurements, 'listenedSec' | 'episodes'>): NightTotals {
  const snoreSec = sumOf(episodes, (episode) => episode.durationSec);
  const snored = snoreSec > 0;
  const snorePct = snored ? Math.min(100, (100 * snoreSec) / listenedSec) : 0;
  const meanDb = snored
    ? sumOf(episodes, (episode) => episode.meanDb * episode.durationSec) / snoreSec
    : null;
  const listenedMin = Math.floor(listenedSec / 60);
  const { time, loudness } = scoreParts(snorePct, meanDb);
  return {
    listenedMin,
    snoreMin: snoreSec / 60,
    snorePct,
    meanDb,
    peakDb: snored ? episodes.reduce((peak, episode) => Math.max(peak, episode.peakDb), 0) : null,
    score: listenedMin < MIN_SCORED_MIN ? null : Math.round(time + loudness),
  };
}
