import type { Network } from '@/types/classifier';

import { BAND_COUNT, METER_TICKS } from './BandMeter';
import { TICK_SAMPLES } from './ticks';

/** The mean square about the mean. */
export function powerOf(samples: Float32Array): number {
  let sum = 0;
  let squares = 0;
  for (let i = 0; i < samples.length; i++) {
    sum += samples[i]!;
    squares += samples[i]! * samples[i]!;
  }
  return Math.max(0, squares / samples.length - (sum / samples.length) ** 2);
}

/** Stands in for the meter's graph, and hears all sound in the lowest band. */
export const ONE_BAND_METER: Network = (samples) => {
  const powers = new Float32Array(METER_TICKS * BAND_COUNT);
  for (let tick = 0; tick < METER_TICKS; tick++) {
    const power = powerOf(samples.subarray(tick * TICK_SAMPLES, (tick + 1) * TICK_SAMPLES));
    powers.fill(power, tick * BAND_COUNT, tick * BAND_COUNT + 2);
  }
  return powers;
};
