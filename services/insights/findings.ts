import { kindOf, type NightKind } from '@/data/nightKinds';
import type { Factor, Night } from '@/types/records';
import { sumOf } from '@/utils/numbers';

import { NUDGE, sortOut, tallySkipped, type Uncounted } from './counting';
import { effectOf, estimateCauses, isClear, placesByCause, type Effect } from './effects';
import { companionsOf, isOneStretch, isTangledWithSetUp, isTangledWithTime } from './tangles';

export const MIN_GROUP_NIGHTS = 3;
export const MARKED_FROM_POINTS = 5;

// The share of useless factors that may read as sure. One stretch of nights must show far more,
// since anything else that began or ended with it, such as a cold, looks just the same.
const RISK = { usual: 0.03, oneStretch: 0.001 };

export interface NightGroup {
  nights: number;
  meanScore: number;
}

export interface FactorInsight {
  factor: Factor;
  tagged: NightGroup;
  untagged: NightGroup;
  /** Of the plain means: with minus without, so below zero is better. */
  difference: number;
  mark: 'helps' | 'worse' | null;
  /** Allowing for time, the other factors and the set-up. Null where these explain it all. */
  effect: Effect | null;
  /** The effect is clear, and the plain means do not point the other way. */
  sure: boolean;
  /** What an unsure factor cannot be told apart from. */
  tangledWith: 'time' | 'setUp' | null;
  /** Factors that nearly always come with an unsure one, and on how many of its nights. */
  companions: { factor: Factor; nights: number }[];
  /** Of its tagged nights. */
  uncounted: Uncounted;
}

/** A factor without a row yet, and the further nights that it needs on each side. */
export interface WaitingFactor {
  factor: Factor;
  moreTagged: number;
  moreUntagged: number;
  /** Of its tagged nights, or of the untagged ones if only those are too few. */
  uncounted: Uncounted;
}

export interface Insights {
  /** Largest difference first. */
  rows: FactorInsight[];
  waiting: WaitingFactor[];
}

function markOf(difference: number): FactorInsight['mark'] {
  if (Math.abs(difference) < MARKED_FROM_POINTS) return null;
  return difference < 0 ? 'helps' : 'worse';
}

export function insightsOf(kinds: NightKind[], factors: Factor[]): Insights {
  const { counted: nights, skipped } = sortOut(kinds);
  const uncountedOf = tallySkipped(skipped);
  const placesOf = placesByCause(nights);
  const estimates = estimateCauses(nights, placesOf);
  const total = sumOf(nights, ({ score }) => score);
  const shown = new Map(factors.filter(({ hidden }) => !hidden).map((each) => [each.id, each]));
  if (kinds.some(({ nudgesOn }) => nudgesOn)) shown.set(NUDGE.id, NUDGE);

  function meansOf(places: number[]) {
    const [tagged, untagged] = [places.length, nights.length - places.length];
    const sum = sumOf(places, (place) => nights[place]!.score);
    // One division of whole numbers, so that a difference of exactly 5 never comes out as 4.999.
    const difference = (sum * untagged - (total - sum) * tagged) / (tagged * untagged);
    return {
      tagged: { nights: tagged, meanScore: sum / tagged },
      untagged: { nights: untagged, meanScore: (total - sum) / untagged },
      difference,
      mark: markOf(difference),
    };
  }

  function tangleOf(places: number[]): FactorInsight['tangledWith'] {
    if (isTangledWithSetUp(places, nights, placesOf)) return 'setUp';
    return isTangledWithTime(places, nights.length) ? 'time' : null;
  }

  function rowOf(factor: Factor, places: number[]): FactorInsight {
    const means = meansOf(places);
    const risk = isOneStretch(places, nights.length) ? RISK.oneStretch : RISK.usual;
    const effect = effectOf(estimates.get(factor.id), risk);
    const sure = effect !== null && isClear(effect) && effect.points * means.difference >= 0;
    return {
      ...{ factor, ...means, effect, sure },
      tangledWith: sure ? null : tangleOf(places),
      companions: (sure ? [] : companionsOf(places, nights, placesOf))
        .filter(([id]) => id !== factor.id && shown.has(id))
        .map(([id, together]) => ({ factor: shown.get(id)!, nights: together })),
      uncounted: uncountedOf(factor.id).tagged,
    };
  }

  const rows: FactorInsight[] = [];
  const waiting: WaitingFactor[] = [];
  for (const factor of shown.values()) {
    const places = placesOf.get(factor.id) ?? [];
    const moreTagged = Math.max(0, MIN_GROUP_NIGHTS - places.length);
    const moreUntagged = Math.max(0, MIN_GROUP_NIGHTS - (nights.length - places.length));
    if (moreTagged + moreUntagged === 0) rows.push(rowOf(factor, places));
    else {
      const uncounted = uncountedOf(factor.id)[moreTagged > 0 ? 'tagged' : 'untagged'];
      waiting.push({ factor, moreTagged, moreUntagged, uncounted });
    }
  }
  rows.sort((a, b) => Math.abs(b.difference) - Math.abs(a.difference));
  return { rows, waiting };
}

/** The same comparison among nights that are already in memory. */
export const insightsAmong = (nights: Night[], factors: Factor[]) =>
  insightsOf(nights.map(kindOf), factors);
