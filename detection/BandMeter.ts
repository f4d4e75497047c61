import type { Network } from '@/types/classifier';

import { RING_TICKS, type RecentSound } from './RecentSound';
import { TICK_SAMPLES } from './ticks';

/** The whole sound, then 75 to 175, 175 to 455, 455 to 1,200 and 1,200 to 3,200 Hz. */
export const BAND_COUNT = 5;
export const WHOLE_SOUND = 0;
/** The graph takes this many ticks at once, and gives each one's power in each band. */
export const METER_TICKS = 10;

const MAX_DB = 127;
/** About the rounding noise of 16-bit audio. Digital silence reads as this. */
const MIN_DBFS = -100;

/** The level of each recent tick in each band. A graph reads the samples, as Hermes has no JIT. */
export class BandMeter {
  /** The first tick that has not been read. */
  until = 0;
  private readonly levels = new Float32Array(RING_TICKS * BAND_COUNT);
  private readonly input = new Float32Array(METER_TICKS * TICK_SAMPLES);

  constructor(
    private readonly graph: Network,
    private readonly sound: RecentSound,
    private readonly dbOffset: number,
  ) {}

  /** Reads whole ticks from `start` on. Those that the graph fails on get NaN for a level. */
  read(start: number, isMended = false): Promise<void> | null {
    const count = Math.min(METER_TICKS, Math.floor(this.sound.samplesFrom(start) / TICK_SAMPLES));
    const take = (powers: ArrayLike<number>) => {
      if (this.store(start, count, powers) || isMended) return null;
      this.sound.mend(start);
      return this.read(start, true);
    };
    this.sound.read(start, this.input);
    try {
      const powers = this.graph(this.input);
      if (!('then' in powers)) return take(powers);
      return powers.catch(() => []).then((each) => take(each) ?? undefined);
    } catch {
      return take([]);
    }
  }

  levelAt(tick: number, band: number): number {
    return this.levels[(tick % RING_TICKS) * BAND_COUNT + band]!;
  }

  /** How far a tick lies over a level for each band, in the band where that is furthest. */
  excessAt(tick: number, overDb: number[]): number {
    const { levels } = this;
    let highest = -Infinity;
    for (let band = 0, at = (tick % RING_TICKS) * BAND_COUNT; band < BAND_COUNT; band++, at++) {
      const excess = levels[at]! - overDb[band]!;
      if (excess > highest) highest = excess;
    }
    return highest;
  }

  /** Says whether every power was a number. */
  private store(start: number, count: number, powers: ArrayLike<number>): boolean {
    const { levels, dbOffset } = this;
    const { log10 } = Math;
    const minDb = Math.max(0, MIN_DBFS + dbOffset);
    const values = count * BAND_COUNT;
    let sum = 0;
    for (let i = 0; i < values; i++) sum += powers[i]!;
    const isUsable = Number.isFinite(sum);
    for (let i = 0; i < values; i++) {
      const db = isUsable ? 10 * log10(powers[i]!) + dbOffset : NaN;
      const at = (start * BAND_COUNT + i) % (RING_TICKS * BAND_COUNT);
      levels[at] = db < minDb ? minDb : db > MAX_DB ? MAX_DB : db;
    }
    this.until = start + count;
    return isUsable;
  }
}
