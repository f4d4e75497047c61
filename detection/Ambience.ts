import { Backdrop } from './Backdrop';
import { Baseline } from './Baseline';
import { toDb, toPower } from './decibels';
import { BAND_COUNT, type BandMeter, WHOLE_SOUND } from './BandMeter';

/** The room's steady sound: a baseline for each of the meter's bands. */
export class Ambience {
  readonly baselines = Array.from({ length: BAND_COUNT }, () => new Baseline());
  private isKnown = false;

  constructor(private readonly meter: BandMeter) {}

  /** Its level within the bands, so without rumble and hiss, which hide no snore. */
  get db(): number {
    let power = 0;
    for (let band = WHOLE_SOUND + 1; band < BAND_COUNT; band++) {
      power += toPower(this.baselines[band]!.db);
    }
    return toDb(power);
  }

  /** How far a tick stands over the room, in the band where it stands highest. */
  riseAt(tick: number): number {
    const roomDb = this.baselines.map(({ db }) => db);
    return this.isKnown ? Math.max(0, this.meter.excessAt(tick, roomDb)) : 0;
  }

  backdrop(): Backdrop {
    return new Backdrop(this.meter, this.baselines);
  }

  include(tick: number): void {
    const { baselines, meter } = this;
    for (let band = 0; band < BAND_COUNT; band++) {
      baselines[band]!.include(tick, meter.levelAt(tick, band));
    }
    this.isKnown = true;
  }

  leaveOut(start: number, end: number): void {
    for (let band = 0; band < BAND_COUNT; band++) this.baselines[band]!.leaveOut(start, end);
  }
}
