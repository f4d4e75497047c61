import type { Network } from '@/types/classifier';

import { RING_TICKS, type RecentSound } from './RecentSound';
import { TICK_SAMPLES } from './ticks';

/** The whole sound, then 75 to 175, 175 to 455, 455 to 1,200 and 1,200 to 3,200 Hz. */
export const BAND_COUNT = 5;
export const WHOLE_SOUND = 0;
/** The graph takes this many ticks at once, and gives each one's reading in each band. */
export const METER_TICKS = 10;
/** A reading counts the dB over this, which is about the rounding noise of 16-bit audio. */
export const FLOOR_DBFS = -100;
export const MAX_DB = 127;

/** The graph's logarithm may turn NaN into a reading above this. */
const OVERFLOW_DB = 380;
const RING_READINGS = RING_TICKS * BAND_COUNT;
const FAILED = new Float32Array(METER_TICKS * BAND_COUNT).fill(NaN);

/** The level of each recent tick in each band. A graph reads the samples, as Hermes has no JIT. */
export class BandMeter {
  /** The first tick that has not been read. */
  until = 0;
  /** A ring, with room for a call's readings to run over its end. */
  private readonly readings = new Float32Array(RING_READINGS + FAILED.length);
  private readonly input = new Float32Array(METER_TICKS * TICK_SAMPLES);

  constructor(
    private readonly graph: Network,
    private readonly sound: RecentSound,
    private readonly dbOffset: number,
  ) {}

  /** Reads whole ticks from `start` on. Those that the graph fails on read as NaN. */
  read(start: number, isMended = false): Promise<void> | null {
    const count = Math.min(METER_TICKS, Math.floor(this.sound.samplesFrom(start) / TICK_SAMPLES));
    const take = (readings: Float32Array) => {
      if (this.store(start, count, readings) || isMended) return null;
      this.sound.mend(start);
      return this.read(start, true);
    };
    this.sound.read(start, this.input);
    try {
      const readings = this.graph(this.input);
      if (!('then' in readings)) return take(readings);
      return readings.catch(() => FAILED).then((each) => take(each) ?? undefined);
    } catch {
      return take(FAILED);
    }
  }

  readingAt(tick: number, band: number): number {
    return this.readings[(tick % RING_TICKS) * BAND_COUNT + band]!;
  }

  /** How far a tick lies over a reading for each band, in the band where that is furthest. */
  excessAt(tick: number, over: number[]): number {
    const { readings } = this;
    let highest = -MAX_DB;
    for (let band = 0, at = (tick % RING_TICKS) * BAND_COUNT; band < BAND_COUNT; band++, at++) {
      const excess = readings[at]! - over[band]!;
      if (excess > highest) highest = excess;
    }
    return highest;
  }

  /** The estimated sound level in the room that a reading stands for. */
  levelOf(reading: number): number {
    const db = reading + FLOOR_DBFS + this.dbOffset;
    return db > MAX_DB ? MAX_DB : db > 0 ? db : 0;
  }

  /** Says whether they were all numbers. */
  private store(start: number, count: number, readings: Float32Array): boolean {
    let isUsable = true;
    for (let tick = 0; tick < count; tick++) {
      isUsable &&= readings[tick * BAND_COUNT + WHOLE_SOUND]! < OVERFLOW_DB;
    }
    const at = (start % RING_TICKS) * BAND_COUNT;
    this.readings.set(isUsable ? readings : FAILED, at);
    this.readings.copyWithin(0, RING_READINGS, at + count * BAND_COUNT);
    this.until = start + count;
    return isUsable;
  }
}
