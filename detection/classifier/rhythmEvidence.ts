import { clamp } from '@/utils/numbers';

import { HOP_TICKS, toTicks } from '../ticks';

const MIN_BREATH_TICKS = toTicks(2.5);
/** No frame further away than this is evidence. */
export const MAX_BREATH_TICKS = toTicks(9);
/** The model is never trained to be surer than this, in log odds. */
const CERTAIN = 5;
/** What a breath counts for when nothing like a snore is heard in it. */
const NO_SNORE = -2;

export interface HeardFrame {
  tick: number;
  power: number;
  /** The model's own log odds of a snore. */
  logOdds: number;
}

export const toLogOdds = (probability: number) =>
  clamp(Math.log(probability / (1 - probability)), -CERTAIN, CERTAIN);

const ticksApart = (a: HeardFrame, b: HeardFrame) => Math.abs(a.tick - b.tick);

function likeliest(frames: HeardFrame[]): HeardFrame | undefined {
  return frames.reduce(
    (best, each) => (best && best.logOdds >= each.logOdds ? best : each),
    frames[0],
  );
}

/**
 * What speaks for `frame` being a snore, among the frames `heard`, which include it. One second of
 * a saw or a purr can pass for a snore, but snores are short, come again and are the loudest sound.
 */
export function evidenceFor(frame: HeardFrame, heard: HeardFrame[]) {
  const otherBreaths: HeardFrame[] = [];
  let overlapping = -CERTAIN;
  let weights = 0;
  let weightedLogOdds = 0;
  let closeWeights = 0;
  for (const each of heard) {
    const apart = ticksApart(each, frame);
    if (apart > MAX_BREATH_TICKS) continue;
    // Quieter sounds, such as the breath out or a television, say little about this one.
    const weight = Math.min(1, each.power / frame.power);
    weights += weight;
    weightedLogOdds += weight * each.logOdds;
    if (apart <= MIN_BREATH_TICKS) closeWeights += weight;
    if (apart >= MIN_BREATH_TICKS) otherBreaths.push(each);
    if (apart === HOP_TICKS) overlapping = Math.max(overlapping, each.logOdds);
  }
  const second = likeliest(otherBreaths);
  const third =
    second &&
    likeliest(otherBreaths.filter((each) => ticksApart(each, second) >= MIN_BREATH_TICKS));
  return {
    thisSound: (frame.logOdds + overlapping) / 2,
    secondSnore: Math.max(NO_SNORE, second?.logOdds ?? NO_SNORE),
    thirdSnore: Math.max(NO_SNORE, third?.logOdds ?? NO_SNORE),
    surroundings: weightedLogOdds / weights,
    length: Math.log(closeWeights),
  };
}
