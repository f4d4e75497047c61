import { toTicks } from './ticks';

const WINDOW_TICKS = toTicks(60);
const BINS_PER_DB = 10;
const BIN_COUNT = 128 * BINS_PER_DB;
const EMPTY = -1;
/** The share of a normal distribution that lies more than one deviation below its median. */
const ONE_DEVIATION_BELOW = 0.16;

/** The room's level in one band: a rolling 60 s median, from a histogram so that nothing is sorted. */
export class Baseline {
  private readonly binOfTick = new Int16Array(WINDOW_TICKS).fill(EMPTY);
  private readonly counts = new Uint16Array(BIN_COUNT);
  private total = 0;
  private medianBin = 0;
  private belowMedian = 0;

  /** With nothing left in the window it keeps its last value. */
  get db(): number {
    if (this.total > 0) {
      const rank = (this.total - 1) >> 1;
      while (this.belowMedian > rank) this.belowMedian -= this.counts[--this.medianBin]!;
      while (this.belowMedian + this.counts[this.medianBin]! <= rank) {
        this.belowMedian += this.counts[this.medianBin++]!;
      }
    }
    return this.medianBin / BINS_PER_DB;
  }

  /** How much the room wavers by itself, read from its quiet side, which no sound disturbs. */
  get deviationDb(): number {
    const medianDb = this.db;
    let bin = this.medianBin;
    let below = this.belowMedian;
    while (below > this.total * ONE_DEVIATION_BELOW) below -= this.counts[--bin]!;
    return medianDb - bin / BINS_PER_DB;
  }

  /** Counts a tick of the last 60 s, in place of the one a minute before it. */
  include(tick: number, db: number): void {
    this.leaveOut(tick, tick + 1);
    const bin = Math.round(db * BINS_PER_DB);
    this.binOfTick[tick % WINDOW_TICKS] = bin;
    this.count(bin, 1);
  }

  leaveOut(start: number, end: number): void {
    for (let tick = Math.max(start, end - WINDOW_TICKS); tick < end; tick++) {
      const bin = this.binOfTick[tick % WINDOW_TICKS]!;
      if (bin !== EMPTY) this.count(bin, -1);
      this.binOfTick[tick % WINDOW_TICKS] = EMPTY;
    }
  }

  private count(bin: number, change: number): void {
    this.counts[bin]! += change;
    this.total += change;
    if (bin < this.medianBin) this.belowMedian += change;
  }
}
