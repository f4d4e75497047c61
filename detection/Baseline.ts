import { MAX_DB } from './BandMeter';
import { toTicks } from './ticks';

export const WINDOW_TICKS = toTicks(60);
const BINS_PER_DB = 10;
const TOP_BIN = MAX_DB * BINS_PER_DB;
const EMPTY = -1;
/** The share of a normal distribution that lies more than one deviation below its median. */
const ONE_DEVIATION_BELOW = 0.16;

/** The room's level in one band: a rolling 60 s median, from a histogram so that nothing is sorted. */
export class Baseline {
  /** How many readings the window holds. */
  total = 0;
  private readonly binOfSlot = new Int16Array(WINDOW_TICKS).fill(EMPTY);
  private readonly counts = new Uint16Array(TOP_BIN + 1);
  private medianBin = 0;
  private belowMedian = 0;

  /** With nothing left in the window it keeps its last value. */
  get db(): number {
    const { counts, total } = this;
    if (total > 0) {
      const rank = (total - 1) >> 1;
      while (this.belowMedian > rank) this.belowMedian -= counts[--this.medianBin]!;
      while (this.belowMedian + counts[this.medianBin]! <= rank) {
        this.belowMedian += counts[this.medianBin++]!;
      }
    }
    return this.medianBin / BINS_PER_DB;
  }

  /** How much the room wavers by itself, read from its quiet side, which no sound disturbs. */
  get deviationDb(): number {
    const { db, counts } = this;
    const rank = this.total * ONE_DEVIATION_BELOW;
    let bin = this.medianBin;
    for (let below = this.belowMedian; below > rank;) below -= counts[--bin]!;
    return db - bin / BINS_PER_DB;
  }

  /** Replaces the reading in one of the window's slots. NaN empties it. */
  set(slot: number, db: number): void {
    const { binOfSlot, counts, medianBin } = this;
    const old = binOfSlot[slot]!;
    const bin = db > MAX_DB ? TOP_BIN : db >= 0 ? (db * BINS_PER_DB + 0.5) | 0 : EMPTY;
    if (bin === old) return;
    binOfSlot[slot] = bin;
    if (old === EMPTY) this.total++;
    else counts[old]!--;
    if (bin === EMPTY) this.total--;
    else counts[bin]!++;
    if (old !== EMPTY && old < medianBin) this.belowMedian--;
    if (bin !== EMPTY && bin < medianBin) this.belowMedian++;
  }
}
