import type { Night } from '@/types/records';
import { maxBy, sumOf } from '@/utils/numbers';

export interface ScoredNight extends Night {
  score: number;
}

/** A night's figures, or those of the average among several, with the loudest snore of them all. */
export type Figures = Pick<
  ScoredNight,
  'score' | 'snoreMin' | 'listenedMin' | 'snorePct' | 'meanDb' | 'peakDb'
>;

export interface Month extends Figures {
  /** Its first day, as YYYY-MM-DD. */
  date: string;
  nights: number;
}

export function averageOf(nights: ScoredNight[]): Figures {
  const snoreMin = sumOf(nights, (night) => night.snoreMin);
  const listenedMin = sumOf(nights, (night) => night.listenedMin);
  const dbMin = sumOf(nights, (night) => (night.meanDb ?? 0) * night.snoreMin);
  return {
    score: sumOf(nights, (night) => night.score) / nights.length,
    snoreMin: snoreMin / nights.length,
    listenedMin: listenedMin / nights.length,
    snorePct: sumOf(nights, (night) => night.snorePct * night.listenedMin) / listenedMin,
    meanDb: snoreMin > 0 ? dbMin / snoreMin : null,
    peakDb: maxBy(nights, (night) => night.peakDb ?? 0)?.peakDb ?? null,
  };
}

/** Only months that have a night, oldest first. */
export function monthsOf(nights: ScoredNight[]): Month[] {
  const byMonth = new Map<string, ScoredNight[]>();
  for (const night of nights) {
    const date = `${night.nightDate.slice(0, 7)}-01`;
    byMonth.set(date, [...(byMonth.get(date) ?? []), night]);
  }
  return [...byMonth].map(([date, some]) => ({ ...averageOf(some), date, nights: some.length }));
}
