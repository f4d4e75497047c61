import { Detector } from '@/detection/Detector';
import type { DetectorOptions } from '@/detection/options';
import type { Classifier } from '@/types/classifier';
import type { ClipAudio } from '@/types/detection';

import { ONE_BAND_METER } from './oneBandMeter';
import { chunksOf, type Scene } from './sounds';

/** What the gate and the episode rules find by themselves. */
export const EVERY_SOUND_A_SNORE: Classifier = {
  classify: async ({ startSec }) => [{ startSec, snore: 0.9, breathing: 0.05, other: 0.05 }],
  advance: () => [],
  flush: () => [],
};

/** A detector that takes every sound for a snore, unless given another classifier. */
export function startDetector(options: Partial<DetectorOptions> = {}) {
  /** Those that a night would keep. */
  const clips: ClipAudio[] = [];
  const detector = new Detector({
    classifier: EVERY_SOUND_A_SNORE,
    meter: ONE_BAND_METER,
    sensitivity: 'medium',
    dbOffset: 100,
    onClip: (clip, replaces) => {
      const outranked = clips.findIndex(({ startSec }) => startSec === replaces?.startSec);
      if (outranked >= 0) clips.splice(outranked, 1);
      clips.push(clip);
    },
    ...options,
  });
  return { detector, clips };
}

export async function listen(audio: Float32Array | Scene, options: Partial<DetectorOptions> = {}) {
  const { detector, clips } = startDetector(options);
  for (const chunk of 'seconds' in audio ? chunksOf(audio) : [audio]) await detector.push(chunk);
  await detector.finish();
  return { ...detector.measurements(), detector, clips };
}

/** The largest sample that the clips hold from between two moments of the night. */
export function loudestSample(clips: ClipAudio[], fromSec = 0, toSec = Infinity): number {
  let loudest = 0;
  for (const { startSec, samples } of clips) {
    const indexOf = (sec: number) => Math.max(0, Math.round((sec - startSec) * 16_000));
    for (const sample of samples.subarray(indexOf(fromSec), indexOf(toSec))) {
      loudest = Math.max(loudest, Math.abs(sample));
    }
  }
  return loudest;
}
