import { inv } from 'jstat';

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
  const points = inverse.map((row) => row.reduce((sum, each, at) => sum + each * pulls[at]!, 0));
  const leftOver = scores.slice();
  causes.forEach((places, cause) => {
    for (const place of places) leftOver[place]! -= points[cause]!;
  });
  return { points, leftOver, doubts: inverse.map((row, at) => row[at]!) };
}

/** The mean over the two nights on either side of each start and end of a cause. */
function meanAtEdges(places: number[], values: number[]): number {
  const edges: number[] = [];
  places.forEach((place, at) => {
    if (place > 0 && places[at - 1] !== place - 1) edges.push(place - 1, place);
    if (place + 1 < values.length && places[at + 1] !== place + 1) edges.push(place, place + 1);
  });
  return totalAt(edges, values) / edges.length;
}

/** Fits twice: what the first fit leaves over shows this sleeper's own drift. */
export function regress(series: Series): Estimate[] {
  const { gaps, scores, causes } = series;
  const latest = (values: number[]) => values.slice(-NIGHTS_TO_LEARN_FROM);
  const first = fit(filterFor(gaps, USUAL_DRIFT), series);
  const filter = filterFor(gaps, learnDrift(latest(gaps), latest(first.leftOver)));
  const { points, leftOver, doubts } = fit(filter, series);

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
