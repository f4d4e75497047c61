import { createClassifier } from '@/detection/classifier';
import { toTicks } from '@/detection/ticks';
import { loadNetwork } from '@/tools/cli/networks';
import type { Classifier, Network } from '@/types/classifier';

import { LEAD_SEC } from './bedrooms';

/** A frame's tick, counted from the start of the recording, and the frame network's output for it. */
export type Reading = [tick: number, ...output: number[]];

/** The shipped classifier, around another frame network. */
export const classifierWith = (frameNetwork: Network) =>
  createClassifier(async (name) => (name === 'snore' ? frameNetwork : loadNetwork(name)));

/** Notes each reading, for the context network to be trained on the frames that the real gate passes. */
export async function notingReadings(frameNetwork: Network, into: Reading[]): Promise<Classifier> {
  let tick = 0;
  const classifier = await classifierWith(async (samples) => {
    const output = await frameNetwork(samples);
    into.push([tick, ...Array.from(output, (value) => Math.round(1000 * value) / 1000)]);
    return output;
  });
  return {
    ...classifier,
    classify(frame) {
      tick = toTicks(frame.startSec - LEAD_SEC);
      return classifier.classify(frame);
    },
  };
}
