import { millisecondsInDay } from 'date-fns/constants';

import { BUILT_IN_FACTORS } from '@/data/factors';
import type { NightKind } from '@/data/nightKinds';
import { insightsOf } from '@/services/insights';
import { clamp } from '@/utils/numbers';

import { seededRandom, type Random } from './sounds/random';

// Sleepers whose scores move by themselves, and whose remedy has a known effect.

export const REMEDY = BUILT_IN_FACTORS.find(({ id }) => id === 'nasalStrip')!;

const NOISE = { points: 10, carry: 0.3 };
const USUAL_SCORE = 50;
const HABITS = { alcohol: 12, backSleeping: 8, lateMeal: 0 };
const FIRST_NIGHT_MS = Date.UTC(2015, 0, 1, 23);
const MEAN_RUN_NIGHTS = 7;

export interface Sleeper {
  /** The baseline's step from night to night, in points. */
  wander: number;
  /** What the remedy adds to the score. */
  effect: number;
  /** Has three other factors, each on a random quarter of the nights. */
  hasHabits?: boolean;
}

export const chance = (random: Random, share: number) => random.between(0, 1) < share;

/** A whole night on the given day, measured in the usual way. */
export const plainNight = (day: number, score: number, factorIds: string[]): NightKind => ({
  state: 'finished',
  isNap: false,
  leftOut: false,
  sensitivity: 'medium',
  detectorVersion: 1,
  levelOffsetDb: null,
  nudgesOn: false,
  factorIds,
  nights: [[new Date(FIRST_NIGHT_MS + day * millisecondsInDay).toISOString(), score]],
});

/** Each call of the answer sleeps the next night. */
export function sleeperOf({ wander, effect, hasHabits }: Sleeper, random: Random) {
  // Normal, by Box and Muller.
  const spreadBy = (points: number) =>
    points *
    Math.sqrt(-2 * Math.log(1 - random.between(0, 1))) *
    Math.cos(Math.PI * random.noise());
  const habits = hasHabits ? Object.entries(HABITS) : [];
  let [day, baseline, noise] = [0, USUAL_SCORE, spreadBy(NOISE.points)];

  return (withRemedy: boolean): NightKind => {
    baseline += spreadBy(wander);
    noise = NOISE.carry * noise + spreadBy(NOISE.points * Math.sqrt(1 - NOISE.carry ** 2));
    const causes = habits.filter(() => chance(random, 1 / 4));
    if (withRemedy) causes.push([REMEDY.id, effect]);
    const score = causes.reduce((sum, [, points]) => sum + points, baseline + noise);
    const factorIds = causes.map(([id]) => id);
    return plainNight(day++, clamp(Math.round(score), 0, 100), factorIds);
  };
}

type Tagging = (length: number, random: Random) => boolean[];

export const TAGGINGS = {
  'at random': (length, random) => Array.from({ length }, () => chance(random, 1 / 3)),
  'on weekends': (length) => Array.from({ length }, (_, day) => day % 7 >= 5),
  'in runs': (length, random) => {
    let isOn = chance(random, 1 / 2);
    return Array.from({ length }, () => (isOn = isOn !== chance(random, 1 / MEAN_RUN_NIGHTS)));
  },
  'from midway': (length) => Array.from({ length }, (_, day) => day >= length / 2),
} satisfies Record<string, Tagging>;

export interface Crowd extends Sleeper {
  sleepers: number;
  nights: number;
  seed: number;
}

/** Of the sleepers whose remedy gets a row, the share for whom it reads "Fairly sure". */
export function shareFairlySure(crowd: Crowd, tagging: Tagging): number {
  const random = seededRandom(crowd.seed);
  const answers = Array.from({ length: crowd.sleepers }).flatMap(() => {
    const nights = tagging(crowd.nights, random).map(sleeperOf(crowd, random));
    return insightsOf(nights, [REMEDY]).rows.map(({ sure }) => sure);
  });
  return answers.filter(Boolean).length / answers.length;
}
