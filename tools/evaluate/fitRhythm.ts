import { toHeardFrame, toProbability } from '@/detection/classifier/heardFrame';
import {
  type Evidence,
  evidenceFor,
  MIN_OWN_PROBABILITY,
  weigh,
  type Weights,
} from '@/detection/classifier/rhythmEvidence';
import { maxBy, roundTo, sumOf } from '@/utils/numbers';

import type { NotedTrial } from './readings';

/** What a false alarm costs, beside 1 for missing a snorer. Most sounds of a night come once. */
const COSTS = { once: 3, goingOn: 1, contrived: 0.25 };
/** How far to either side a cut reaches: to a few snores, or to one of any other sound. */
const CUT_SEC = { snore: 5.5, breathing: 2.5, other: 2.5 };
/** Some marked snores are other sounds, and a few breathers snore, so no mistake costs without limit. */
const LABEL_NOISE = { snore: 0.03, other: 0.003 };
const SHARPNESS = 2;
const STEPS = 400;
const LEARNING_RATE = 0.5;
const MOMENTUM = 0.9;

/** Frames that count as snoring if any of them does: one snore, or all of another sound. */
interface Bag {
  isSnore: boolean;
  cost: number;
  frames: Evidence[];
}

function bagsOf({ label, snoresAt, readings }: NotedTrial, falseAlarmCost: number): Bag[] {
  const heard = readings.map(([sec, ...output]) => toHeardFrame(sec, Float32Array.from(output)));
  const eligible = heard.filter(({ snore }) => snore >= MIN_OWN_PROBABILITY);
  const evidenceOf = (frames: typeof heard) => frames.map((frame) => evidenceFor(frame, heard));
  if (label !== 'snore')
    return [{ isSnore: false, cost: falseAlarmCost, frames: evidenceOf(eligible) }];
  return snoresAt.map((sec) => ({
    isSnore: true,
    cost: 1 / snoresAt.length,
    frames: evidenceOf(eligible.filter(({ startSec }) => startSec <= sec && sec < startSec + 1)),
  }));
}

/** The seconds around a trial's middle snore, or its loudest sound. */
function cutShort(trial: NotedTrial): NotedTrial {
  const { label, snoresAt, readings } = trial;
  const loudness = ([sec, ...output]: number[]) =>
    toHeardFrame(sec!, Float32Array.from(output)).loudness;
  const middle = snoresAt[snoresAt.length >> 1] ?? (maxBy(readings, loudness)?.[0] ?? 0) + 0.5;
  const isKept = (sec: number) => Math.abs(sec - middle) <= CUT_SEC[label];
  return {
    ...trial,
    snoresAt: snoresAt.filter(isKept),
    readings: readings.filter(([sec]) => isKept(sec + 0.5)),
  };
}

export const isAsRecorded = ({ kind }: NotedTrial) => kind.endsWith(' going-on');

/** Logistic regression on a soft maximum over each bag's frames. */
export function fitRhythm(trials: NotedTrial[]): Weights {
  const bags = trials
    .flatMap((trial) => [
      ...bagsOf(trial, isAsRecorded(trial) ? COSTS.goingOn : COSTS.contrived),
      ...(isAsRecorded(trial) ? bagsOf(cutShort(trial), COSTS.once) : []),
    ])
    .filter(({ frames }) => frames.length > 0);
  const totalCost = sumOf(bags, ({ cost }) => cost);
  const weights = { thisSound: 0, likelySounds: 0, comesAgain: 0, length: 0, noRest: 0, bias: 0 };
  const climb = { ...weights };
  const names = Object.keys(weights) as (keyof Weights)[];
  for (let step = 0; step < STEPS; step++) {
    for (const { isSnore, cost, frames } of bags) {
      const odds = frames.map((frame) => Math.exp(SHARPNESS * weigh(frame, weights)));
      const total = sumOf(odds, Number);
      const sign = isSnore ? 1 : -1;
      const right = toProbability((sign * Math.log(total)) / SHARPNESS);
      const slope =
        (sign * cost * right * (1 - right)) / (right + LABEL_NOISE[isSnore ? 'snore' : 'other']);
      frames.forEach((frame, index) => {
        const share = (slope * odds[index]!) / total;
        for (const name of names) climb[name] += share * (name === 'bias' ? 1 : frame[name]);
      });
    }
    for (const name of names) {
      weights[name] += (LEARNING_RATE * climb[name]) / totalCost;
      climb[name] *= MOMENTUM;
    }
  }
  for (const name of names) weights[name] = roundTo(weights[name], 2);
  return weights;
}
