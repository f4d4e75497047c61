import type { Network } from '@/types/classifier';
import { powerOf } from '@/utils/pcm';

import { BAND_COUNT, FLOOR_DBFS, METER_TICKS } from '@/detection/BandMeter';
import { toDb, toPower } from '@/detection/decibels';
import { TICK_SAMPLES } from '@/detection/ticks';

/** Stands in for the meter's graph, and hears all sound in the lowest band. */
export const ONE_BAND_METER: Network = (samples) => {
  const readings = new Float32Array(METER_TICKS * BAND_COUNT);
  for (let tick = 0; tick < METER_TICKS; tick++) {
    const power = powerOf(samples.subarray(tick * TICK_SAMPLES, (tick + 1) * TICK_SAMPLES));
    readings.fill(toDb(1 + power / toPower(FLOOR_DBFS)), tick * BAND_COUNT, tick * BAND_COUNT + 2);
  }
  return readings;
};
