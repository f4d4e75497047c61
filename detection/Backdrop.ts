import { clamp } from '@/utils/numbers';

import { BAND_COUNT, type BandMeter, WHOLE_SOUND } from './BandMeter';
import type { Baseline } from './Baseline';
import { toDb, toPower } from './decibels';

/** A steady room lets a faint snore be followed much further than a restless one. */
const EDGE_DEVIATIONS = 2;
const MIN_EDGE_DB = 1;
export const MAX_EDGE_DB = 3;
/** Rumble swells to this many times its median power. */
const SWELL = 5;

/** The room as it was at one moment, which the sounds of that time are measured against. */
export class Backdrop {
  private readonly roomPowers: number[];
  private readonly edgesDb: number[];

  constructor(
    private readonly meter: BandMeter,
    baselines: Baseline[],
  ) {
    this.roomPowers = baselines.map(({ db }) => toPower(db));
    this.edgesDb = baselines.map(
      ({ db, deviationDb }) => db + clamp(EDGE_DEVIATIONS * deviationDb, MIN_EDGE_DB, MAX_EDGE_DB),
    );
  }

  /** How far a tick lies beyond the room's wavering, in the band where that is furthest. */
  heightAt(tick: number): number {
    return this.meter.excessAt(tick, this.edgesDb);
  }

  /** A tick's power in each band, without the room's. */
  bandPowersAt(tick: number): number[] {
    const powers = [];
    for (let band = WHOLE_SOUND + 1; band < BAND_COUNT; band++) {
      powers.push(Math.max(0, this.powerAt(tick, band) - this.roomPowers[band]!));
    }
    return powers;
  }

  /** A tick's level without the room. Where rumble blurs the whole sound, the bands decide. */
  ownDbAt(tick: number): number {
    const whole = this.powerAt(tick, WHOLE_SOUND);
    const inBands = this.bandPowersAt(tick).reduce((sum, power) => sum + power);
    const least = whole - SWELL * this.roomPowers[WHOLE_SOUND]!;
    return this.meter.levelOf(toDb(clamp(inBands, least, whole)));
  }

  private powerAt(tick: number, band: number): number {
    return toPower(this.meter.readingAt(tick, band));
  }
}
