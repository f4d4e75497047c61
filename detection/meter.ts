import { clamp } from '@/utils/numbers';

const MAX_DB = 127;
/** About the rounding noise of 16-bit audio. Digital silence reads as this. */
const MIN_POWER = 1e-10;

export const roundDb = (db: number) => Math.round(db * 2) / 2;

/**
 * The estimated sound level of `samples[from..to)`, or NaN if a sample is not finite. It takes the
 * RMS about the mean, because a microphone's DC offset is not sound.
 */
export function levelOf(samples: Float32Array, from: number, to: number, dbOffset: number): number {
  let sum = 0;
  let squares = 0;
  for (let i = from; i < to; i++) {
    const sample = samples[i]!;
    sum += sample;
    squares += sample * sample;
  }
  const mean = sum / (to - from);
  const power = clamp(squares / (to - from) - mean * mean, MIN_POWER, 1);
  return clamp(10 * Math.log10(power) + dbOffset, 0, MAX_DB);
}
