import type { FactorSetTally, ScoreTally } from '@/data/statistics';
import type { Factor, Night } from '@/types/records';

import { combine, differenceOfMeans, marginOfDifference, meanOf } from './tally';

export const MIN_GROUP_NIGHTS = 3;
export const MARKED_FROM_POINTS = 5;

// A companion is on nearly all of a factor's nights. One that is on most other nights as well
// weighs on both sides alike, and so cannot explain the difference.
const COMPANION_SHARE = { leastWith: 0.8, mostWithout: 0.5 };

export interface NightGroup {
  nights: number;
  meanScore: number;
}

export interface FactorInsight {
  factor: Factor;
  tagged: NightGroup;
  untagged: NightGroup;
  /** With minus without, so below zero is better. */
  difference: number;
  mark: 'helps' | 'worse' | null;
  /** The 95% interval of the difference. */
  interval: { low: number; high: number };
  /** Factors that nearly always come with this one, and on how many of its nights. */
  companions: { factor: Factor; nights: number }[];
}

/** A factor without a row yet, and the further nights that it needs on each side. */
export interface WaitingFactor {
  factor: Factor;
  moreTagged: number;
  moreUntagged: number;
}

export interface Insights {
  /** Largest difference first. */
  rows: FactorInsight[];
  waiting: WaitingFactor[];
}

function groupOf(tally: ScoreTally): NightGroup {
  return { nights: tally.nights, meanScore: meanOf(tally) };
}

function markOf(difference: number): FactorInsight['mark'] {
  if (Math.abs(difference) < MARKED_FROM_POINTS) return null;
  return difference < 0 ? 'helps' : 'worse';
}

function sideOf(sets: FactorSetTally[]) {
  const nightsById = new Map<string, number>();
  const nightsWith = (id: string) => nightsById.get(id) ?? 0;
  for (const { factorIds, nights } of sets) {
    for (const id of factorIds) nightsById.set(id, nightsWith(id) + nights);
  }
  return { ...combine(sets), nightsWith };
}

export function insightsOf(sets: FactorSetTally[], factors: Factor[]): Insights {
  const shown = factors.filter((factor) => !factor.hidden);
  const rows: FactorInsight[] = [];
  const waiting: WaitingFactor[] = [];

  for (const factor of shown) {
    const tagged = sideOf(sets.filter((set) => set.factorIds.includes(factor.id)));
    const untagged = sideOf(sets.filter((set) => !set.factorIds.includes(factor.id)));
    const moreTagged = Math.max(0, MIN_GROUP_NIGHTS - tagged.nights);
    const moreUntagged = Math.max(0, MIN_GROUP_NIGHTS - untagged.nights);
    if (moreTagged + moreUntagged > 0) {
      waiting.push({ factor, moreTagged, moreUntagged });
      continue;
    }

    const difference = differenceOfMeans(tagged, untagged);
    const margin = marginOfDifference(tagged, untagged);
    const isCompanion = ({ id }: Factor) =>
      id !== factor.id &&
      tagged.nightsWith(id) / tagged.nights >= COMPANION_SHARE.leastWith &&
      untagged.nightsWith(id) / untagged.nights < COMPANION_SHARE.mostWithout;
    rows.push({
      factor,
      tagged: groupOf(tagged),
      untagged: groupOf(untagged),
      difference,
      mark: markOf(difference),
      interval: { low: difference - margin, high: difference + margin },
      companions: shown
        .filter(isCompanion)
        .map((other) => ({ factor: other, nights: tagged.nightsWith(other.id) })),
    });
  }

  rows.sort((a, b) => Math.abs(b.difference) - Math.abs(a.difference));
  return { rows, waiting };
}

/** The same comparison among a few nights that are already in memory. */
export function insightsAmong(nights: Night[], factors: Factor[]): Insights {
  const sets = nights.flatMap(({ state, score, factorIds }) =>
    state === 'finished' && score !== null
      ? { factorIds, nights: 1, sum: score, sumOfSquares: score ** 2 }
      : [],
  );
  return insightsOf(sets, factors);
}
