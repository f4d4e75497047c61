import type { GapReason, Measurements } from '@/types/detection';

import { roundDb } from './decibels';
import { type Stretch, toSec, toSpan, toTicks } from './ticks';

const MINUTE_TICKS = toTicks(60);
const ROOM_EVERY_TICKS = toTicks(5);

type MinuteLevels = (number | null)[];

const padded = (levels: MinuteLevels, minutes: number): MinuteLevels =>
  levels.concat(new Array(minutes - levels.length).fill(null));

/** Accounts for every tick of the night as delay, listened time or a gap. */
export class TimeLedger {
  /** The ticks accounted for, which is also the number of the next one. */
  now = 0;
  listened = 0;
  private minuteMaxDb: MinuteLevels = [];
  private minuteRoomDb: MinuteLevels = [];
  private gaps: (Stretch & { reason: GapReason })[] = [];

  addDelayTick(): void {
    this.now++;
  }

  addListenedTick(db: number, room: { db: number }): void {
    const minute = (this.now / MINUTE_TICKS) | 0;
    const loudestDb = this.minuteMaxDb[minute] ?? null;
    const isFirst = loudestDb === null;
    if (isFirst) {
      this.minuteMaxDb = padded(this.minuteMaxDb, minute + 1);
      this.minuteRoomDb = padded(this.minuteRoomDb, minute + 1);
    }
    if (isFirst || db > loudestDb) this.minuteMaxDb[minute] = roundDb(db);
    if (isFirst || this.now % ROOM_EVERY_TICKS === 0) this.minuteRoomDb[minute] = roundDb(room.db);
    this.now++;
    this.listened++;
  }

  addGap(ticks: number, reason: GapReason): void {
    if (ticks <= 0) return;
    const last = this.gaps.at(-1);
    if (last?.end === this.now && last.reason === reason) last.end += ticks;
    else this.gaps.push({ start: this.now, end: this.now + ticks, reason });
    this.now += ticks;
  }

  /** Takes back the listened time from `tick` on, whose sound never got a verdict. */
  failSince(tick: number): void {
    const ticks = this.now - tick;
    this.now = tick;
    this.listened -= ticks;
    this.minuteMaxDb.splice(Math.ceil(tick / MINUTE_TICKS));
    this.minuteRoomDb.splice(this.minuteMaxDb.length);
    this.addGap(ticks, 'detectorFailed');
  }

  copy(): TimeLedger {
    const copy = new TimeLedger();
    copy.now = this.now;
    copy.listened = this.listened;
    copy.minuteMaxDb = this.minuteMaxDb.slice();
    copy.minuteRoomDb = this.minuteRoomDb.slice();
    copy.gaps = this.gaps.map((gap) => ({ ...gap }));
    return copy;
  }

  measurements(): Omit<Measurements, 'episodes' | 'voiceprints'> {
    const minutes = Math.ceil(this.now / MINUTE_TICKS);
    return {
      elapsedSec: toSec(this.now),
      listenedSec: toSec(this.listened),
      minuteMaxDb: padded(this.minuteMaxDb, minutes),
      minuteRoomDb: padded(this.minuteRoomDb, minutes),
      gaps: this.gaps.map((gap) => ({ ...toSpan(gap), reason: gap.reason })),
    };
  }
}
