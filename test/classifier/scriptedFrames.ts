import { SNORE_CONFIDENCE } from '@/detection/Pipeline';
import { createRhythmClassifier } from '@/detection/classifier/rhythmClassifier';

const toLogOdds = (probability) => Math.log(probability / (1 - probability));

/** The samples are the frame's reading, and the network only hands them on. */
export const frameOf = ({
  startSec,
  snore,
  breathing = 0.27,
  speech = 0.01,
  loudness = 0,
  bands = [1, -1],
}) => ({
  startSec,
  samples: Float32Array.of(...[snore, breathing, speech].map(toLogOdds), loudness, ...bands),
});
/** Near the shipped ones, but fixed, so that these cases outlive a calibration. */
const RULE = {
  thisSound: 0.1,
  likelySounds: 2.4,
  comesAgain: 1.05,
  length: -2.05,
  noRest: -1.5,
  bias: -4.4,
  lastingFrom: 1.5,
  plainFrom: 4,
  extraWhenBusy: 4,
};
export const scriptedClassifier = () => createRhythmClassifier((reading) => reading, RULE);

/** Overlapping frames from `atSec`, to which the network gives these probabilities of a snore. */
export const sound = (atSec, probabilities, more = {}) =>
  probabilities.map((snore, index) => ({ startSec: atSec + index / 2, snore, ...more }));

export const LIKELY = [0.93, 0.93, 0.93];
export const CERTAIN = [0.999, 0.999];
export const SURE = [0.99, 0.99, 0.99];
export const FAINTLY_LIKELY = [0.77, 0.77];
export const UNCLEAR = [0.7, 0.7];
export const breaths = (times, probabilities, more?) =>
  times.flatMap((atSec) => sound(atSec, probabilities, more));
export const paced = (fromSec, count, everySec = 4) =>
  Array.from({ length: count }, (_, index) => fromSec + index * everySec);

export async function judge(frames, { advancing = false } = {}) {
  const classifier = scriptedClassifier();
  const verdicts = [];
  for (const frame of frames.toSorted((a, b) => a.startSec - b.startSec)) {
    if (advancing) verdicts.push(...classifier.advance(frame.startSec));
    verdicts.push(...(await classifier.classify(frameOf(frame))));
  }
  return [...verdicts, ...classifier.flush()];
}

export const startsOf = (frames) => frames.map(({ startSec }) => startSec);
export const startsWhere = async (frames, holds) => startsOf((await judge(frames)).filter(holds));
export const isSnore = ({ snore }) => snore >= SNORE_CONFIDENCE;
export const snoresAmong = (frames) => startsWhere(frames, isSnore);
