import { medianOf, sumOf } from '@/utils/numbers';

import type { Backdrop } from './Backdrop';
import { toDb, toPower } from './decibels';
import { type Stretch, toTicks } from './ticks';
import type { MeasuredSnore } from './voices/turns';
import { likeness } from './voices/voiceprint';

/** A knock or a bark is over sooner than this. */
const HELD_TICKS = toTicks(0.5);
/** A tick or two that stand this far over those around them are a click, as of a clock. */
const CLICK_DB = 7;
const REMEMBERED_SNORES = 8;
/** A peak may lie this far over what the snore's body and the snores before it lead one to expect. */
const BELIEVED_DB = 5;
/** Of a peak that is not believed, what lies more than this over the expected is left out. */
const KEPT_DB = 2;
/** A snore this much louder than usual must also be about as even as the others, and sound alike. */
const LEAP = { db: 10, crestDb: 3, likeness: 0.96 };
/** Nine snores in ten have a smaller crest. */
const MAX_REPEATED_CREST_DB = 10;
/** The night's first snores have only their own body to go by, and only if they are long. */
const FIRST = { snores: 2, ticks: toTicks(0.8), crestDb: 3, believedDb: 12 };

interface Profile {
  peakDb: number;
  /** How far the peak stands over the level that the sound holds. */
  crestDb: number;
  /** The amplitude of each band at the peak. */
  timbre: number[];
}

export interface Measurement extends MeasuredSnore {
  /** A louder sound lay on top of it, and was left out of its levels. */
  isOverlaid: boolean;
  /** Of all that was heard. */
  profile: Profile;
}

/** Measures a snore's own level: without the room, and without a click, knock or bark on top. */
export class Loudness {
  private readonly recent: Measurement[] = [];

  measure({ start, end }: Stretch, room: Backdrop): Measurement {
    const heard: number[] = [];
    for (let tick = start; tick < end; tick++) heard.push(room.ownDbAt(tick));
    const levels = withoutClicks(heard);
    const topDb = Math.max(...levels);
    const profile = {
      peakDb: topDb,
      crestDb: topDb - heldLevel(levels),
      timbre: room.bandPowersAt(start + levels.indexOf(topDb)).map(Math.sqrt),
    };

    const limitDb = this.limitFor(profile, levels.length);
    const own = levels.filter((db) => db <= limitDb);
    if (own.length === 0) own.push(limitDb - KEPT_DB);
    const peakDb = Math.max(...own);
    return {
      start,
      end,
      peakTick: start + Math.max(0, levels.indexOf(peakDb)),
      peakDb,
      meanDb: toDb(sumOf(own, toPower) / own.length),
      isOverlaid: limitDb < topDb,
      profile,
    };
  }

  remember(snore: Measurement): void {
    this.recent.push(snore);
    if (this.recent.length > REMEMBERED_SNORES) this.recent.shift();
  }

  /** The highest level that is the snore's own. */
  private limitFor({ peakDb, crestDb, timbre }: Profile, ticks: number): number {
    const { recent } = this;
    const heldDb = peakDb - crestDb;
    if (recent.length < FIRST.snores) {
      const isBelieved = ticks < FIRST.ticks || crestDb <= FIRST.crestDb + FIRST.believedDb;
      return isBelieved ? peakDb : heldDb + FIRST.crestDb + KEPT_DB;
    }
    // Not the median, since many sleepers make a quieter sound as they breathe out.
    const peaks = recent.map((each) => each.peakDb).sort((a, b) => a - b);
    const usualDb = peaks[Math.floor((2 * peaks.length) / 3)]!;
    if (peakDb <= usualDb + BELIEVED_DB) return peakDb;
    // Louder snoring, or a louder sleeper, is held and comes again with the next breath.
    const isRepeated = recent
      .slice(-2)
      .some(({ profile }) => peakDb <= profile.peakDb + BELIEVED_DB);
    if (isRepeated && crestDb <= MAX_REPEATED_CREST_DB) return peakDb;

    const usualCrestDb = medianOf(recent.map((each) => each.profile.crestDb))!;
    const isAlike =
      crestDb <= usualCrestDb + LEAP.crestDb &&
      recent.some(
        (each) => !each.isOverlaid && likeness(each.profile.timbre, timbre) >= LEAP.likeness,
      );
    if (peakDb > usualDb + LEAP.db && !isAlike) return usualDb + KEPT_DB;
    const expectedDb = Math.max(usualDb, heldDb + usualCrestDb);
    return peakDb <= expectedDb + BELIEVED_DB ? peakDb : expectedDb + KEPT_DB;
  }
}

function withoutClicks(levels: number[]): number[] {
  if (levels.length <= HELD_TICKS) return levels;
  return levels.map((db, at) => {
    const from = Math.min(Math.max(0, at - (HELD_TICKS >> 1)), levels.length - HELD_TICKS);
    const around = levels.slice(from, from + HELD_TICKS);
    const farUnder = around.filter((each) => each < db - CLICK_DB);
    return farUnder.length > HELD_TICKS / 2 ? medianOf(around)! : db;
  });
}

/** The highest level that the sound keeps up for half a second, or for all of its length. */
function heldLevel(levels: number[]): number {
  let held = Math.min(...levels);
  for (let from = 0; from + HELD_TICKS <= levels.length; from++) {
    held = Math.max(held, Math.min(...levels.slice(from, from + HELD_TICKS)));
  }
  return held;
}
