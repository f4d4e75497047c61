import type { Classifier, LoadNetwork } from '@/types/classifier';

import { createRhythmClassifier } from './rhythmClassifier';

/** The classifier that ships. It has heard nothing yet. */
export async function createClassifier(loadNetwork: LoadNetwork): Promise<Classifier> {
  return {
    ...createRhythmClassifier(await loadNetwork('snore')),
    voiceprintOf: await loadNetwork('voice'),
  };
}
