import { listCountedNights } from '@/data/nightQueries';
import type { Factor, Night } from '@/types/records';
import { sumOf } from '@/utils/numbers';

import type { ServiceContext } from '../context';
import { insightsAmong, MIN_GROUP_NIGHTS, type FactorInsight } from '../statistics/insights';

export const SUMMARY_NIGHTS = 30;

export interface ScoredNight extends Night {
  score: number;
}

export interface Summary {
  /** Oldest first. */
  nights: ScoredNight[];
  from: string;
  to: string;
  meanScore: number;
  meanSnoreMin: number;
  meanListenedMin: number;
  /** Over all the snoring, so a night counts by how long it snored. Null without any. */
  meanDb: number | null;
  /** The mean scores of the first and last `nights`. Null while they would be too few to compare. */
  trend: { nights: number; earlier: number; later: number } | null;
  compared: FactorInsight[];
  /** Tagged on too few of the nights to compare, or on nearly all. The most used comes first. */
  uncompared: { factor: Factor; nights: number }[];
}

function meanOf(nights: ScoredNight[], field: 'score' | 'snoreMin' | 'listenedMin'): number {
  return sumOf(nights, (night) => night[field]) / nights.length;
}

function trendOf(nights: ScoredNight[]): Summary['trend'] {
  const half = Math.floor(nights.length / 2);
  if (half < MIN_GROUP_NIGHTS) return null;
  return {
    nights: half,
    earlier: meanOf(nights.slice(0, half), 'score'),
    later: meanOf(nights.slice(-half), 'score'),
  };
}

/** The latest nights that have a score, or null if there is none. */
export async function loadSummary({
  database,
  stores,
  clock,
}: ServiceContext): Promise<Summary | null> {
  const latest = await database.read((db) =>
    listCountedNights(db, new Date(clock.now()), SUMMARY_NIGHTS),
  );
  const nights = latest.filter((night): night is ScoredNight => night.score !== null).reverse();
  const [first, last] = [nights[0], nights.at(-1)];
  if (!first || !last) return null;

  const snoreMin = sumOf(nights, (night) => night.snoreMin);
  const dbMin = sumOf(nights, (night) => (night.meanDb ?? 0) * night.snoreMin);
  const { rows, waiting } = insightsAmong(nights, stores.factors.getState().factors);
  const nightsWith = ({ id }: Factor) => nights.filter((night) => night.factorIds.includes(id));
  return {
    nights,
    from: first.nightDate,
    to: last.nightDate,
    meanScore: meanOf(nights, 'score'),
    meanSnoreMin: meanOf(nights, 'snoreMin'),
    meanListenedMin: meanOf(nights, 'listenedMin'),
    meanDb: snoreMin > 0 ? dbMin / snoreMin : null,
    trend: trendOf(nights),
    compared: rows,
    uncompared: waiting
      .map(({ factor }) => ({ factor, nights: nightsWith(factor).length }))
      .filter((entry) => entry.nights > 0)
      .sort((a, b) => b.nights - a.nights),
  };
}
