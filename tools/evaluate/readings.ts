import { createClassifier } from '@/detection/classifier';
import { createRhythmClassifier } from '@/detection/classifier/rhythmClassifier';
import type { Rule } from '@/detection/classifier/rhythmEvidence';
import { SNORE_CONFIDENCE } from '@/detection/Pipeline';
import { loadNetwork } from '@/tools/cli/networks';
import type { Classifier, Network } from '@/types/classifier';
import { roundTo } from '@/utils/numbers';

import { LEAD_SEC } from './bedrooms';
import type { Outcome, Trial } from './trials';

/** A frame's start within the recording, and the network's output for it. */
export type Reading = [startSec: number, ...output: number[]];

export type NotedTrial = Trial & { readings: Reading[] };

/** The shipped classifier, around another network. */
export const classifierWith = (network: Network) =>
  createClassifier(async (name) => (name === 'snore' ? network : loadNetwork(name)));

/** Notes each reading, for the rhythm rule to be fitted to the frames that the real gate passes. */
export async function notingReadings(network: Network, into: Reading[]): Promise<Classifier> {
  let startSec = 0;
  const classifier = await classifierWith(async (samples) => {
    const output = await network(samples);
    into.push([roundTo(startSec, 3), ...Array.from(output, (value) => roundTo(value, 3))]);
    return output;
  });
  return {
    ...classifier,
    classify(frame) {
      startSec = frame.startSec - LEAD_SEC;
      return classifier.classify(frame);
    },
  };
}

/** The classifier's outcome on noted readings, with each snore frame as an episode. */
export async function replay(trial: NotedTrial, rule: Rule): Promise<NotedTrial & Outcome> {
  const classifier = createRhythmClassifier((noted) => noted, rule);
  const verdicts = [];
  for (const [startSec, ...output] of trial.readings) {
    verdicts.push(...(await classifier.classify({ startSec, samples: Float32Array.from(output) })));
  }
  const snores = [...verdicts, ...classifier.flush()].filter(
    ({ snore }) => snore >= SNORE_CONFIDENCE,
  );
  const counted = snores.every(({ awaitsProof }) => awaitsProof) ? [] : snores;
  return { ...trial, episodes: counted.map(({ startSec }) => ({ startSec, durationSec: 1 })) };
}
