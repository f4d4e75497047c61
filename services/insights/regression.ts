import { cholesky, identity, sumsqrd, triaLowSolve, triaUpSolve } from 'jstat';

import { sumOf } from '@/utils/numbers';

import { filterFor, learnDrift, ROUNDING_VARIANCE, USUAL_DRIFT, type Filter } from './drift';

/** Far less than one night weighs. Causes that cannot be told apart get a huge error from it. */
const RIDGE = 1e-7;
/** More would only cost time. */
const NIGHTS_TO_LEARN_FROM = 365;

/** Nights in time order. */
export interface Series {
  /** Days since the night before. */
  gaps: number[];
  scores: number[];
  /** For each cause, the places of the nights on which it was present. */
  causes: number[][];
}

/** What one cause adds to the score. */
export interface Estimate {
  points: number;
  standardError: number;
  degreesOfFreedom: number;
}

function totalAt(places: number[], values: number[]): number {
  let total = 0;
  for (let at = 0, end = places.length; at < end; at++) total += values[places[at]!]!;
  return total;
}

/** Generalised least squares. It needs no constant, since the baseline may start anywhere. */
function fit({ contrastsIn }: Filter, { scores, causes }: Series) {
  const presence = scores.map(() => 0);
  const overlaps = causes.map((): number[] => []);
  causes.forEach((places, row) => {
    for (const place of places) presence[place] = 1;
    const contrasts = contrastsIn(presence);
    for (const place of places) presence[place] = 0;
    for (let other = 0; other <= row; other++) {
      overlaps[row]![other] = overlaps[other]![row] = totalAt(causes[other]!, contrasts);
    }
    overlaps[row]![row]! += RIDGE;
  });

  const scoreContrasts = contrastsIn(scores);
  const pulls = causes.map((places) => totalAt(places, scoreContrasts));
  const root = cholesky(overlaps);
  const mirrored = root.map((_, column) => root.map((row) => row[column]!));
  const points = triaUpSolve(mirrored, triaLowSolve(root, pulls));
  const leftOver = scores.slice();
  causes.forEach((places, cause) => {
    for (const place of places) leftOver[place]! -= points[cause]!;
  });
  return { points, leftOver, root };
}

/** The mean over the two nights on either side of each start and end of a cause. */
function meanAtEdges(places: number[], values: number[]): number {
  let total = 0;
  let edges = 0;
  for (let at = 0, end = places.length; at < end; at++) {
    const place = places[at]!;
    for (let step = -1; step <= 1; step += 2) {
      const beside = place + step;
      if (beside < 0 || beside === values.length || places[at + step] === beside) continue;
      total += values[place]! + values[beside]!;
      edges++;
    }
  }
  return total / (2 * edges);
}

function latestOf({ gaps, scores, causes }: Series): Series {
  const from = Math.max(0, scores.length - NIGHTS_TO_LEARN_FROM);
  const kept = (places: number[]) => places.filter((at) => at >= from).map((at) => at - from);
  return { gaps: gaps.slice(from), scores: scores.slice(from), causes: causes.map(kept) };
}

/** Fits twice: what the first fit leaves over shows this sleeper's own drift. */
export function regress(series: Series): Estimate[] {
  const { gaps, scores, causes } = series;
  const latest = latestOf(series);
  const first = fit(filterFor(latest.gaps, USUAL_DRIFT), latest);
  const filter = filterFor(gaps, learnDrift(latest.gaps, first.leftOver));
  const { points, leftOver, root } = fit(filter, series);

  const doubts = identity(causes.length).map((unit) => sumsqrd(triaLowSolve(root, unit)));
  const distinctCauses = Math.round(sumOf(doubts, (doubt) => 1 - RIDGE * doubt));
  const degreesOfFreedom = scores.length - 1 - distinctCauses;
  const { surprises, squares } = filter.surprisesIn(leftOver);
  const misfits = surprises.map((surprise, at) => surprise * surprise * filter.weights[at]!);
  return causes.map((places, at) => {
    // Calm months must not vouch for a cause that came and went during restless ones.
    const misfit = Math.max(squares, (scores.length - 1) * meanAtEdges(places, misfits));
    const variance = Math.max(misfit / degreesOfFreedom, ROUNDING_VARIANCE);
    const standardError = Math.sqrt(variance * doubts[at]!);
    return { points: points[at]!, standardError, degreesOfFreedom };
  });
}
