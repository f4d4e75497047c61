import { Detector, type DetectorOptions } from '@/detection/Detector';
import { totalsOf } from '@/detection/score';
import type { ClipAudio, Measurements, Sensitivity } from '@/types/detection';
import type { NightTotals } from '@/types/records';

import { loadNetwork } from './networks';

/** A file says nothing about its microphone, so full scale is taken to be 100 dB. */
export const RECORDING_DB_OFFSET = 100;

export interface Analysis extends NightTotals, Measurements {
  sensitivity: Sensitivity;
  framesClassified: number;
  clips: Omit<ClipAudio, 'samples'>[];
}

interface Options extends Pick<DetectorOptions, 'classifier' | 'sensitivity'> {
  onProgress?: (detector: Detector) => void;
}

/** Runs a whole recording through the app's detector, as one night. */
export async function analyzeAudio(
  chunks: AsyncIterable<Float32Array> | Iterable<Float32Array>,
  { classifier, sensitivity, onProgress }: Options,
): Promise<Analysis> {
  const clips = new Map<number, Analysis['clips'][number]>();
  const detector = new Detector({
    classifier,
    meter: await loadNetwork('meter'),
    sensitivity,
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
    clips: [...clips.values()],
  };
}
