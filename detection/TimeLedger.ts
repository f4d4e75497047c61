import type { GapReason, Measurements } from '@/types/detection';

import { roundDb } from './meter';
import { type Stretch, toSec, toSpan, toTicks } from './ticks';

const MINUTE_TICKS = toTicks(60);

/** Accounts for every tick of the night as delay, listened time or a gap. */
export class TimeLedger {
  /** The ticks accounted for, which is also the number of the next one. */
  now = 0;
  listened = 0;
  private minuteMaxDb: (number | undefined)[] = [];
  private gaps: (Stretch & { reason: GapReason })[] = [];

  addDelayTick(): void {
    this.now++;
  }

  addListenedTick(db: number): void {
    const minute = Math.floor(this.now / MINUTE_TICKS);
    if (db > (this.minuteMaxDb[minute] ?? -1)) this.minuteMaxDb[minute] = db;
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
    this.addGap(ticks, 'detectorFailed');
  }

  copy(): TimeLedger {
    const copy = new TimeLedger();
    copy.now = this.now;
    copy.listened = this.listened;
    copy.minuteMaxDb = this.minuteMaxDb.slice();
    copy.gaps = this.gaps.map((gap) => ({ ...gap }));
    return copy;
  }

  measurements(): Omit<Measurements, 'episodes' | 'voiceprints'> {
    return {
      elapsedSec: toSec(this.now),
      listenedSec: toSec(this.listened),
      minuteMaxDb: Array.from({ length: Math.ceil(this.now / MINUTE_TICKS) }, (_, minute) => {
        const db = this.minuteMaxDb[minute];
        return db === undefined ? null : roundDb(db);
      }),
      minuteRoomDb: [],
      gaps: this.gaps.map((gap) => ({ ...toSpan(gap), reason: gap.reason })),
    };
  }
}
