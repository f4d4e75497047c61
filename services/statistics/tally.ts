import type { ScoreTally } from '@/data/statistics';
import { sumOf } from '@/utils/numbers';

// Fisher's series for Student's t at 97.5%, in powers of 1/df. Within 0.3% from 2 degrees up.
const T_SERIES = [1.959964, 2.372271, 2.822499, 2.55585, 1.589534, 0.732898];

// Scores are rounded, so even identical ones leave this much doubt.
const ROUNDING_VARIANCE = 1 / 12;

export function combine(tallies: readonly ScoreTally[]): ScoreTally {
  return {
    nights: sumOf(tallies, (tally) => tally.nights),
    sum: sumOf(tallies, (tally) => tally.sum),
    sumOfSquares: sumOf(tallies, (tally) => tally.sumOfSquares),
  };
}

export function meanOf({ sum, nights }: ScoreTally): number {
  return sum / nights;
}

/** One division of whole numbers, so that a difference of exactly 5 never comes out as 4.999. */
export function differenceOfMeans(a: ScoreTally, b: ScoreTally): number {
  return (a.sum * b.nights - b.sum * a.nights) / (a.nights * b.nights);
}

function varianceOfMean({ nights, sum, sumOfSquares }: ScoreTally): number {
  const variance = (sumOfSquares - sum ** 2 / nights) / (nights - 1);
  return Math.max(variance, ROUNDING_VARIANCE) / nights;
}

/** Half the width of Welch's 95% interval for the difference. Each side needs 3 nights or more. */
export function marginOfDifference(a: ScoreTally, b: ScoreTally): number {
  const [ofA, ofB] = [varianceOfMean(a), varianceOfMean(b)];
  const degrees = (ofA + ofB) ** 2 / (ofA ** 2 / (a.nights - 1) + ofB ** 2 / (b.nights - 1));
  const t = T_SERIES.reduceRight((rest, term) => term + rest / degrees);
  return t * Math.sqrt(ofA + ofB);
}
