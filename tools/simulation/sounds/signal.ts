import { RECORDING_DB_OFFSET } from '@/tools/cli/dbOffset';
import { toDb } from '@/detection/decibels';
import { TICK_SAMPLES } from '@/detection/ticks';
import { SAMPLE_RATE } from '@/types/detection';
import { powerOf } from '@/utils/pcm';

export interface SoundOptions {
  /** As the detector reads it with an offset of 100. */
  db?: number;
  seed?: number;
}

export type Formant = [hz: number, widthHz: number, gain: number];

export const toSamples = (seconds: number) => Math.round(seconds * SAMPLE_RATE);
export const levelOf = (samples: Float32Array) => toDb(powerOf(samples)) + RECORDING_DB_OFFSET;
export const gainOf = (db: number) => 10 ** (db / 20);

export function generate(seconds: number, sampleAt: (sec: number) => number): Float32Array {
  const samples = new Float32Array(toSamples(seconds));
  for (let i = 0; i < samples.length; i++) samples[i] = sampleAt(i / SAMPLE_RATE);
  return samples;
}

/** A throat or a duct: band-pass filters side by side. Feed it one sample at a time. */
export function resonances(formants: Formant[]): (sample: number) => number {
  const bands = formants.map(([hz, widthHz, gain]) => {
    const radius = Math.exp((-Math.PI * widthHz) / SAMPLE_RATE);
    const turn = 2 * radius * Math.cos((2 * Math.PI * hz) / SAMPLE_RATE);
    return { feed: gain * (1 - radius), turn, damp: radius * radius, out1: 0, out2: 0 };
  });
  let in1 = 0;
  let in2 = 0;
  return (sample) => {
    let sum = 0;
    for (const band of bands) {
      const out = band.feed * (sample - in2) + band.turn * band.out1 - band.damp * band.out2;
      band.out2 = band.out1;
      band.out1 = out;
      sum += out;
    }
    in2 = in1;
    in1 = sample;
    return sum;
  };
}

/** Scales a sound in place, so that its loudest window (100 ms unless told) reads `db`. */
export function setLevel(samples: Float32Array, db: number, window = TICK_SAMPLES): Float32Array {
  const size = Math.min(window, samples.length);
  let loudestDb = 0;
  for (let from = 0; size > 0 && from + size <= samples.length; from += size) {
    loudestDb = Math.max(loudestDb, levelOf(samples.subarray(from, from + size)));
  }
  const gain = gainOf(db - loudestDb);
  for (let i = 0; i < samples.length; i++) samples[i]! *= gain;
  return samples;
}
