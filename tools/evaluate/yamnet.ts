import type { Classifier, Network } from '@/types/classifier';

const WINDOW = 15_600;
const SNORING_CLASS = 38;

/** YAMNet behind the same gate and episode rules. It hears little at bedroom levels, so frames are raised. */
export function createYamnetClassifier(yamnet: Network): Classifier {
  const raised = new Float32Array(WINDOW);
  return {
    async classify({ startSec, samples }) {
      let peak = 1e-9;
      for (let i = 0; i < WINDOW; i++) peak = Math.max(peak, Math.abs(samples[i]!));
      for (let i = 0; i < WINDOW; i++) raised[i] = (0.5 * samples[i]!) / peak;
      const snore = (await yamnet(raised))[SNORING_CLASS]!;
      return [{ startSec, snore, breathing: 0, other: 1 - snore }];
    },
    advance: () => [],
    flush: () => [],
  };
}
