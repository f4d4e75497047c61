import { secondsInDay, secondsInHour } from 'date-fns/constants';

import type { Night, NightReport } from '@/types/records';
import { clamp, medianOf } from '@/utils/numbers';
import { spanBetween } from '@/utils/spans';

import { clockMarks, clockSecAt } from './clockMarks';

/** How many of the nights before one make its "usual". */
export const USUAL_NIGHTS = { least: 3, most: 14 };

/** Makes a median deviation as wide as a standard deviation, which one odd night would stretch. */
const DEVIATION_SCALE = 1.48;
/** A few nights can agree, or disagree, by chance. */
const SPREAD = { least: 4, most: 15 };

const LATE_END = {
  pastUsualSec: 2 * secondsInHour,
  // Someone who went to bed late gets up late too.
  longerSec: secondsInHour,
  leastSleepSec: 3 * secondsInHour,
};
const WITHOUT_USUAL = { longSec: 11 * secondsInHour, guessSec: 8 * secondsInHour };

export interface Usual {
  score: number;
  /** A score this near counts as about usual. */
  spread: number;
}

export function usualOf(earlier: Night[]): Usual | null {
  const scores = earlier.flatMap(({ score }) => score ?? []);
  if (scores.length < USUAL_NIGHTS.least) return null;
  const score = medianOf(scores)!;
  const deviation = medianOf(scores.map((each) => Math.abs(each - score)))!;
  return { score, spread: clamp(DEVIATION_SCALE * deviation, SPREAD.least, SPREAD.most) };
}

/** A detector that hears more must not read as a worse night. */
export function usualFor({ isNap, detectorVersion }: Night, earlier: Night[]): Usual | null {
  return isNap ? null : usualOf(earlier.filter((each) => each.detectorVersion === detectorVersion));
}

export function comparedWith(usual: Usual, score: number) {
  const points = Math.abs(score - usual.score);
  const side = score < usual.score ? 'lower' : 'higher';
  return { points, side: points <= usual.spread ? 'about' : side } as const;
}

function wakingSec({ wokeSec, startedAt, endedAt }: Night): number {
  return wokeSec ?? (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
}

/** When the user probably woke, if the recording ran on for well after that. */
export function likelyWaking({ night, elapsedSec }: NightReport, earlier: Night[]) {
  if (night.wokeSec !== null) return null;
  const whole = earlier.filter(({ state }) => state === 'finished');
  if (whole.length >= USUAL_NIGHTS.least) {
    // Each as a moment of this night, so that times on either side of midnight lie together.
    const ahead = spanBetween(0, 2 * secondsInDay);
    const endOfEach = (each: Night) =>
      clockMarks(night, ahead, secondsInDay, clockSecAt(each, wakingSec(each)))[0]!;
    const sec = medianOf(whole.map(endOfEach))!;
    if (elapsedSec - medianOf(whole.map(wakingSec))! < LATE_END.longerSec) return null;
    if (sec >= LATE_END.leastSleepSec && elapsedSec - sec >= LATE_END.pastUsualSec) {
      return { sec, isUsual: true };
    }
  }
  return elapsedSec < WITHOUT_USUAL.longSec
    ? null
    : { sec: WITHOUT_USUAL.guessSec, isUsual: false };
}
