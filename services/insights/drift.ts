import { sumOf } from '@/utils/numbers';

// How scores move by themselves: a baseline that wanders at random, plus nightly noise of which a
// part carries over to the next night.

export interface Drift {
  /** The correlation of one night's noise with the next's. */
  carry: number;
  /** The baseline's step from one night to the next, as a share of the nightly noise. */
  wander: number;
}

/** What is assumed of a sleeper until their own nights say otherwise. */
export const USUAL_DRIFT: Drift = { carry: 0.3, wander: 0.18 };
const SPREAD_AMONG_SLEEPERS = { carry: 0.15, logWander: 0.6 };

const CANDIDATES = [0, 0.15, 0.3, 0.45, 0.65].flatMap((carry) =>
  [0.05, 0.1, 0.15, 0.22, 0.33, 0.6, 1.5].map((wander): Drift => ({ carry, wander })),
);

/** Scores are rounded, so even identical ones leave this much doubt. */
export const ROUNDING_VARIANCE = 1 / 12;

/**
 * A Kalman filter over nights, each `gaps` days after the one before. It does in one pass what
 * would otherwise take the inverse of the covariance of every night with every other.
 */
export function filterFor(gaps: number[], { carry, wander }: Drift) {
  const count = gaps.length;
  const [carried, gains, weights] = [[0], [0], [0]];
  let baselineVariance = 1;
  let logDeterminant = 0;
  for (let at = 1; at < count; at++) {
    const gap = gaps[at]!;
    const kept = (carried[at] = gap === 1 ? carry : carry ** gap);
    const wandered = wander * wander * gap;
    const shared = baselineVariance * (1 - kept);
    const variance = shared * (1 - kept) + wandered + 1 - kept * kept;
    const gain = (gains[at] = (shared + wandered) / variance);
    baselineVariance += wandered - gain * gain * variance;
    weights[at] = 1 / variance;
    logDeterminant += Math.log(variance);
  }

  // Each answer overwrites the last: on Hermes, making a list costs as much as filtering it.
  const surprises = weights.slice();

  /** What the nights before each value could not predict of it, and their weighted squares. */
  function surprisesIn(values: number[]) {
    let squares = 0;
    let last = values[0]!;
    let baseline = last;
    for (let at = 1; at < count; at++) {
      const value = values[at]!;
      const surprise = (surprises[at] = value - baseline - carried[at]! * (last - baseline));
      squares += surprise * surprise * weights[at]!;
      baseline += gains[at]! * surprise;
      last = value;
    }
    return { surprises, squares };
  }

  /** The inverse covariance times the values: how each stands against the nights on both sides. */
  function contrastsIn(values: number[]): number[] {
    const contrasts = surprisesIn(values).surprises;
    let throughBaseline = 0;
    let throughCarry = 0;
    for (let at = count - 1; at > 0; at--) {
      const pull = contrasts[at]! * weights[at]! + gains[at]! * throughBaseline;
      contrasts[at] = pull + throughCarry;
      throughCarry = -carried[at]! * pull;
      throughBaseline -= pull + throughCarry;
    }
    contrasts[0] = throughCarry + throughBaseline;
    return contrasts;
  }

  return { surprisesIn, contrastsIn, weights, logDeterminant };
}

export type Filter = ReturnType<typeof filterFor>;

function logOddsOf(drift: Drift, gaps: number[], scores: number[]): number {
  const { surprisesIn, logDeterminant } = filterFor(gaps, drift);
  const squares = surprisesIn(scores).squares + ROUNDING_VARIANCE;
  const misfit = logDeterminant + (gaps.length - 1) * Math.log(squares);
  const oddness =
    ((drift.carry - USUAL_DRIFT.carry) / SPREAD_AMONG_SLEEPERS.carry) ** 2 +
    (Math.log(drift.wander / USUAL_DRIFT.wander) / SPREAD_AMONG_SLEEPERS.logWander) ** 2;
  return -(misfit + oddness) / 2;
}

/** The mean of the candidates, each weighted by how usual it is and how well it fits the scores. */
export function learnDrift(gaps: number[], scores: number[]): Drift {
  const rated = CANDIDATES.map((drift) => ({ drift, logOdds: logOddsOf(drift, gaps, scores) }));
  const best = Math.max(...rated.map(({ logOdds }) => logOdds));
  const totalOf = (valueOf: (drift: Drift) => number) =>
    sumOf(rated, ({ drift, logOdds }) => Math.exp(logOdds - best) * valueOf(drift));
  const weight = totalOf(() => 1);
  return {
    carry: totalOf(({ carry }) => carry) / weight,
    wander: Math.sqrt(totalOf(({ wander }) => wander ** 2) / weight),
  };
}
