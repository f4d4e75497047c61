import { Backdrop } from './Backdrop';
import { BAND_COUNT, type BandMeter, WHOLE_SOUND } from './BandMeter';
import { Baseline, WINDOW_TICKS } from './Baseline';
import { toDb, toPower } from './decibels';
import { FRAME_TICKS, toTicks } from './ticks';

/** A median of fewer readings can move with each one. Of more, it is read once a second. */
const SETTLED_TICKS = toTicks(5);

/** The room's steady sound: a baseline for each of the meter's bands. */
export class Ambience {
  private readonly baselines = Array.from({ length: BAND_COUNT }, () => new Baseline());
  private medians: number[] | null = null;

  constructor(private readonly meter: BandMeter) {}

  /** Its level within the bands, so without rumble and hiss, which hide no snore. */
  get db(): number {
    let power = 0;
    for (let band = WHOLE_SOUND + 1; band < BAND_COUNT; band++) {
      power += toPower(this.baselines[band]!.db);
    }
    return this.meter.levelOf(toDb(power));
  }

  /** Takes each tick in turn. Says how far it stands over the room, in the band where that is most. */
  riseAt(tick: number): number {
    const { total } = this.baselines[WHOLE_SOUND]!;
    if (total > 0 && (total < SETTLED_TICKS || tick % FRAME_TICKS === 0)) {
      const medians = (this.medians ??= []);
      for (let band = 0; band < BAND_COUNT; band++) medians[band] = this.baselines[band]!.db;
    }
    const rise = this.medians ? this.meter.excessAt(tick, this.medians) : 0;
    return rise > 0 ? rise : 0;
  }

  backdrop(): Backdrop {
    return new Backdrop(this.meter, this.baselines);
  }

  include(tick: number): void {
    const { baselines, meter } = this;
    for (let band = 0, slot = tick % WINDOW_TICKS; band < BAND_COUNT; band++) {
      baselines[band]!.set(slot, meter.readingAt(tick, band));
    }
  }

  leaveOut(start: number, end: number): void {
    const { baselines } = this;
    for (let tick = Math.max(start, end - WINDOW_TICKS); tick < end; tick++) {
      for (let band = 0, slot = tick % WINDOW_TICKS; band < BAND_COUNT; band++)
        baselines[band]!.set(slot, NaN);
    }
  }
}
