import { millisecondsInDay } from 'date-fns/constants';
import { studentt } from 'jstat';

import type { MeasuredWith } from '@/types/recordings';
import { clamp } from '@/utils/numbers';

import { regress, type Estimate } from './regression';

const SCORE_RANGE = 100;
/** Fitting takes the cube of this in time. The rarest causes beyond it are not judged. */
const MAX_CAUSES = 120;

/** A night that counts, with all that may have moved its score. */
export interface Observation {
  startMs: number;
  score: number;
  setUp: string;
  causes: readonly string[];
}

/** What a cause adds to the score, and the range in which that likely lies. */
export interface Effect {
  points: number;
  low: number;
  high: number;
}

export const setUpOf = ({ sensitivity, detectorVersion, levelOffsetDb }: MeasuredWith) =>
  `${sensitivity} ${detectorVersion} ${levelOffsetDb}`;

/** For each cause and set-up, the places of its nights in the list. */
export function placesByCause(nights: Observation[]): Map<string, number[]> {
  const places = new Map<string, number[]>();
  const note = (cause: string, at: number) =>
    places.get(cause)?.push(at) ?? places.set(cause, [at]);
  nights.forEach(({ setUp, causes }, at) => {
    note(setUp, at);
    for (const cause of causes) note(cause, at);
  });
  return places;
}

/**
 * Judges all causes at once, each against the nights near it in time. Takes nights oldest first. A
 * cause of which they can say nothing is missing from the answer.
 */
export function estimateCauses(
  nights: Observation[],
  places = placesByCause(nights),
): Map<string, Estimate> {
  const varying = [...places]
    .filter(([, present]) => present.length < nights.length)
    .sort((a, b) => b[1].length - a[1].length)
    .slice(0, MAX_CAUSES);
  if (varying.length === 0) return new Map();

  const estimates = regress({
    gaps: nights.map(({ startMs }, at) => {
      const sinceMs = startMs - (nights[at - 1]?.startMs ?? startMs);
      return Math.max(1, Math.round(sinceMs / millisecondsInDay));
    }),
    scores: nights.map(({ score }) => score),
    causes: varying.map(([, present]) => present),
  });
  return new Map(
    varying
      .map(([cause], at) => [cause, estimates[at]!] as const)
      .filter(([, each]) => each.degreesOfFreedom > 0 && each.standardError < SCORE_RANGE),
  );
}

/** With the range that misses the truth for a share `risk` of sleepers. */
export function effectOf(estimate: Estimate | undefined, risk: number): Effect | null {
  if (!estimate) return null;
  const margin = estimate.standardError * studentt.inv(1 - risk / 2, estimate.degreesOfFreedom);
  const offBy = (points: number) => clamp(estimate.points + points, -SCORE_RANGE, SCORE_RANGE);
  return { points: offBy(0), low: offBy(-margin), high: offBy(margin) };
}

/** The whole range is on one side of zero. */
export const isClear = ({ low, high }: Effect) => low > 0 || high < 0;
