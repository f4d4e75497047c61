import { Detector } from '@/detection/Detector';
import type { DetectorOptions } from '@/detection/options';
import { totalsOf } from '@/detection/score';
import type { ClipAudio, Measurements, Sensitivity } from '@/types/detection';
import type { NightTotals } from '@/types/records';

import { RECORDING_DB_OFFSET } from './dbOffset';
import { loadNetwork } from './networks';

export interface Analysis extends NightTotals, Measurements {
  sensitivity: Sensitivity;
  framesClassified: number;
  clips: Omit<ClipAudio, 'samples'>[];
}

interface Options extends Pick<DetectorOptions, 'classifier' | 'sensitivity' | 'sharesRoom'> {
  onProgress?: (detector: Detector) => void;
}

/** Runs a whole recording through the app's detector, as one night. */
export async function analyzeAudio(
  chunks: AsyncIterable<Float32Array> | Iterable<Float32Array>,
  { classifier, sensitivity, sharesRoom, onProgress }: Options,
): Promise<Analysis> {
  const clips = new Map<number, Analysis['clips'][number]>();
  const detector = new Detector({
    classifier,
    meter: await loadNetwork('meter'),
    sensitivity,
    sharesRoom,
    dbOffset: RECORDING_DB_OFFSET,
    onClip({ startSec, durationSec, peakDb }, replaces) {
      if (replaces) clips.delete(replaces.startSec);
      clips.set(startSec, { startSec, durationSec, peakDb });
    },
  });
  for await (const chunk of chunks) {
    await detector.push(chunk);
    onProgress?.(detector);
  }
  await detector.finish();

  const measurements = detector.measurements();
  return {
    sensitivity,
    ...totalsOf(measurements),
    framesClassified: detector.framesClassified,
    ...measurements,
    clips: [...clips.values()].sort((a, b) => a.startSec - b.startSec),
  };
}
