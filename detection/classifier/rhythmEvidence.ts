import { HOP_TICKS, toTicks } from '../ticks';
import { CERTAIN, type HeardFrame } from './heardFrame';

/** No frame further away is evidence. Many people snore only on every other breath. */
export const PAST_TICKS = toTicks(15);
export const FUTURE_TICKS = toTicks(10);
/** Under this, no rhythm makes a frame the first snore. */
export const MIN_OWN_PROBABILITY = 0.4;
const BREATH_TICKS = toTicks(2.5);
/** This long before and after a snore, the sleeper is breathing out or resting. */
const REST_FROM_TICKS = toTicks(1.5);
const REST_UNTIL_TICKS = toTicks(2);
/** Each mean counts this many frames of doubt too. More would wrong a slow breather's short snores. */
const DOUBT = 0.5;
/** Under this, what a snore frame holds may be a word next to the snore. */
export const MIN_CLEAR_PROBABILITY = 0.7;
/** The log of a ratio. Loudness grows with the square of power, so this is about 4 dB. */
const LOUDNESS_SPREAD = 2;

export type Evidence = ReturnType<typeof evidenceFor>;
export type Weights = Evidence & { bias: number };

export interface Rule extends Weights {
  /** The log odds from which snores prove the snoring around them, if they go on. */
  lastingFrom: number;
  /** The log odds from which one snore proves its run. */
  plainFrom: number;
  /** How much more that takes in a busy room. */
  extraWhenBusy: number;
}

/**
 * What speaks for `frame` being a snore, among the frames `heard`, which include it. One second of
 * a saw or a purr can pass for a snore, but snores are short, pause and come again.
 */
export function evidenceFor(frame: HeardFrame, heard: HeardFrame[]) {
  let overlapping = -CERTAIN;
  let likely = 0;
  let likelyLogOdds = 0;
  let inOtherBreaths = 0;
  let inThisBreath = 0;
  let inTheRests = 0;
  for (let index = 0; index < heard.length; index++) {
    const each = heard[index]!;
    const later = each.tick - frame.tick;
    if (later > FUTURE_TICKS || later < -PAST_TICKS) continue;
    const apart = later < 0 ? -later : later;
    // Quieter sounds say little about this one, and so does what is plainly a knock or a word.
    const weight = each.loudness < frame.loudness ? each.loudness / frame.loudness : 1;
    const snoring = weight * each.snore;
    likely += snoring;
    likelyLogOdds += snoring * each.logOdds;
    if (apart >= BREATH_TICKS) inOtherBreaths += snoring;
    if (apart === 0 || apart > BREATH_TICKS) continue;
    inThisBreath += weight * (1 - each.speech);
    if (apart >= REST_FROM_TICKS && apart <= REST_UNTIL_TICKS) inTheRests += snoring;
    if (apart <= HOP_TICKS) overlapping = Math.max(overlapping, each.logOdds);
  }
  return {
    thisSound: (frame.logOdds + overlapping) / 2,
    likelySounds: likelyLogOdds / (likely + DOUBT),
    comesAgain: (4 * inOtherBreaths) / (inOtherBreaths + DOUBT),
    length: Math.log(1 + inThisBreath),
    noRest: Math.log(1 + 3 * inTheRests),
  };
}

/**
 * Whether `frame` is a breath of its own between clear snores, and about as loud as they are. A sound
 * that touches a snore is not, or it would follow that snore into a clip.
 */
export function takesASnoresPlace(frame: HeardFrame, heard: HeardFrame[]): boolean {
  let before = 0;
  let after = 0;
  let louder = 0;
  for (let index = 0; index < heard.length; index++) {
    const { tick, snore, loudness } = heard[index]!;
    const later = tick - frame.tick;
    if (snore < MIN_CLEAR_PROBABILITY || later > FUTURE_TICKS || later < -PAST_TICKS) continue;
    if (later >= BREATH_TICKS) after++;
    else if (later <= -BREATH_TICKS) before++;
    else return false;
    louder += Math.log(frame.loudness / loudness);
  }
  return before > 0 && after > 0 && Math.abs(louder) < LOUDNESS_SPREAD * (before + after);
}

/** The log odds of a snore. */
export function weigh(evidence: Evidence, weights: Weights): number {
  return (
    weights.bias +
    weights.thisSound * evidence.thisSound +
    weights.likelySounds * evidence.likelySounds +
    weights.comesAgain * evidence.comesAgain +
    weights.length * evidence.length +
    weights.noRest * evidence.noRest
  );
}
