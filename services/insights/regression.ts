import { inv } from 'jstat';

import { sumOf } from '@/utils/numbers';

import { filterFor, learnDrift, ROUNDING_VARIANCE, USUAL_DRIFT, type Drift } from './drift';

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

const dot = (a: number[], b: number[]) => a.reduce((sum, value, at) => sum + value * b[at]!, 0);

/** Generalised least squares. It needs no constant, since the baseline may start anywhere. */
export function fitWith(drift: Drift, { gaps, scores, causes }: Series): Estimate[] {
  const { contrastsIn } = filterFor(gaps, drift);
  const presence = scores.slice();
  const overlaps = causes.map((): number[] => []);
  causes.forEach((places, row) => {
    presence.fill(0);
    for (const place of places) presence[place] = 1;
    const contrasts = contrastsIn(presence);
    for (let other = 0; other <= row; other++) {
      overlaps[row]![other] = overlaps[other]![row] = totalAt(causes[other]!, contrasts);
    }
    overlaps[row]![row]! += RIDGE;
  });

  const scoreContrasts = contrastsIn(scores);
  const pulls = causes.map((places) => totalAt(places, scoreContrasts));
  const inverse = inv(overlaps);
  const points = inverse.map((row) => dot(row, pulls));
  const doubts = inverse.map((row, at) => row[at]!);

  const distinctCauses = Math.round(sumOf(doubts, (doubt) => 1 - RIDGE * doubt));
  const degreesOfFreedom = scores.length - 1 - distinctCauses;
  const unexplained = dot(scores, scoreContrasts) - dot(points, pulls);
  const variance = Math.max(unexplained / Math.max(1, degreesOfFreedom), ROUNDING_VARIANCE);
  return doubts.map((doubt, at) => ({
    points: points[at]!,
    standardError: Math.sqrt(variance * doubt),
    degreesOfFreedom,
  }));
}

/** Fits twice: what the first fit leaves over shows this sleeper's own drift. */
export function regress(series: Series): Estimate[] {
  const leftOver = series.scores.slice();
  fitWith(USUAL_DRIFT, series).forEach(({ points }, cause) => {
    for (const place of series.causes[cause]!) leftOver[place]! -= points;
  });
  const latest = (values: number[]) => values.slice(-NIGHTS_TO_LEARN_FROM);
  return fitWith(learnDrift(latest(series.gaps), latest(leftOver)), series);
}
