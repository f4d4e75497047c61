import { clamp, medianOf, sumOf } from '@/utils/numbers';

import type { Backdrop } from './Backdrop';
import { toDb, toPower } from './decibels';
import { type Stretch, toTicks } from './ticks';
import type { MeasuredSnore } from './voices/turns';
import { likeness } from './voices/voiceprint';

/** A knock or a bark is over sooner than this. */
const HELD_TICKS = toTicks(0.5);
/** Nine snores in ten have a smaller crest. */
const MAX_CREST_DB = 10;
/** A tick or two that stand this far over those around them are a click, as of a clock. */
const CLICK_DB = 7;
const REMEMBERED_SNORES = 8;
/** A peak may lie this far over what the snore's body and the snores before it lead one to expect. */
const BELIEVED_DB = 5;
/** Of a peak that is not believed, what lies more than this over the expected is left out. */
const KEPT_DB = 2;
/** A snore this much louder than usual must also be about as even as the others, and sound alike. */
const LEAP = { db: 10, crestDb: 3, likeness: 0.96 };
/** The night's first snores have only their own body to go by, and only if they are long. */
const FIRST = { snores: 2, ticks: toTicks(0.8), crestDb: 3 };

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
  /** With whatever lay on top. */
  heard: Profile;
}

/** Measures a snore's own level: without the room, and without a click, knock or bark on top. */
export class Loudness {
  private recent: Measurement[] = [];

  measure({ start, end }: Stretch, room: Backdrop): Measurement {
    const levels: number[] = [];
    for (let tick = start; tick < end; tick++) levels.push(room.ownDbAt(tick));
    const topDb = Math.max(...levels);
    const heard = {
      peakDb: topDb,
      crestDb: topDb - heldLevel(levels),
      timbre: room.bandPowersAt(start + levels.indexOf(topDb)).map(Math.sqrt),
    };

    const limitDb = this.limitFor(heard, levels.length);
    // The ticks on either side of another sound hold its beginning and its echo.
    const isOver = (at: number) => levels[at]! > limitDb;
    const own = withoutClicks(
      levels.filter((_, at) => !(isOver(at - 1) || isOver(at) || isOver(at + 1))),
    );
    // With nothing of its own to be heard, it is taken to be like the snore before.
    if (own.length === 0) own.push(Math.min(limitDb, this.recent.at(-1)?.meanDb ?? limitDb));
    const peakDb = Math.max(...own);
    return {
      start,
      end,
      peakTick: start + Math.max(0, levels.indexOf(peakDb)),
      peakDb,
      meanDb: toDb(sumOf(own, toPower) / own.length),
      isOverlaid: limitDb < topDb,
      heard,
    };
  }

  remember(snore: Measurement): void {
    this.recent.push(snore);
    if (this.recent.length > REMEMBERED_SNORES) this.recent.shift();
  }

  forget({ start, end }: Stretch): void {
    this.recent = this.recent.filter((snore) => snore.end <= start || end <= snore.start);
  }

  /** The highest level that is the snore's own. */
  private limitFor({ peakDb, crestDb, timbre }: Profile, ticks: number): number {
    const { recent } = this;
    const heldDb = peakDb - crestDb;
    if (recent.length < FIRST.snores) {
      const isBelieved = ticks < FIRST.ticks || crestDb <= MAX_CREST_DB + BELIEVED_DB;
      return isBelieved ? peakDb : heldDb + FIRST.crestDb + KEPT_DB;
    }
    const { usualDb } = this;
    if (peakDb <= usualDb + BELIEVED_DB) return peakDb;
    // Louder snoring, or a louder sleeper, is held and comes again with the next breath.
    const isRepeated = recent.slice(-2).some(({ heard }) => peakDb <= heard.peakDb + BELIEVED_DB);
    if (isRepeated && crestDb <= MAX_CREST_DB) return peakDb;

    const usualCrestDb = Math.min(
      MAX_CREST_DB,
      medianOf(recent.map(({ heard }) => heard.crestDb))!,
    );
    if (peakDb > usualDb + LEAP.db) {
      const isAlike = ({ isOverlaid, heard }: Measurement) =>
        !isOverlaid && likeness(heard.timbre, timbre) >= LEAP.likeness;
      const isBelieved = crestDb <= usualCrestDb + LEAP.crestDb && recent.some(isAlike);
      return isBelieved ? peakDb : usualDb + KEPT_DB;
    }
    const isBelieved = crestDb <= usualCrestDb + BELIEVED_DB;
    return isBelieved ? peakDb : Math.max(usualDb, heldDb + usualCrestDb) + KEPT_DB;
  }

  private get usualDb(): number {
    // Not the median, since many sleepers make a quieter sound as they breathe out.
    const peaks = this.recent.map(({ peakDb }) => peakDb).sort((a, b) => a - b);
    // What comes with most snores is part of them.
    const mostlyHeardDb = medianOf(this.recent.map(({ heard }) => heard.peakDb))!;
    return Math.max(peaks[Math.floor((2 * peaks.length) / 3)]!, mostlyHeardDb);
  }
}

function withoutClicks(levels: number[]): number[] {
  if (levels.length <= HELD_TICKS) {
    const nearTop = levels.filter((db) => db > Math.max(...levels) - MAX_CREST_DB);
    return nearTop.length > HELD_TICKS / 2 ? levels : [];
  }
  const standsOut = (at: number, byDb: number) => {
    const from = clamp(at - (HELD_TICKS >> 1), 0, levels.length - HELD_TICKS);
    let farUnder = 0;
    for (let i = from; i < from + HELD_TICKS; i++) if (levels[i]! < levels[at]! - byDb) farUnder++;
    return farUnder > HELD_TICKS / 2;
  };
  const clicks = levels.map((_, at) => standsOut(at, CLICK_DB));
  const isRestOfClick = (at: number) =>
    (clicks[at - 1] || clicks[at + 1]) && standsOut(at, KEPT_DB);
  return levels.filter((_, at) => !clicks[at] && !isRestOfClick(at));
}

/** The highest level that the sound keeps up for half a second, or for all of its length. */
function heldLevel(levels: number[]): number {
  let held = Math.min(...levels);
  for (let from = 0; from + HELD_TICKS <= levels.length; from++) {
    let lowest = Infinity;
    for (let i = from; i < from + HELD_TICKS; i++) if (levels[i]! < lowest) lowest = levels[i]!;
    if (lowest > held) held = lowest;
  }
  return held;
}
