import { millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import { CHIME_SEC } from '@/types/adapters';
import { MAX_NIGHT_SEC } from '@/types/records';
import type { Settings } from '@/types/settings';
import { nextOccurrence } from '@/utils/timeOfDay';

/** A night that ends at the wake chime's time lets it ring out first. */
const RING_OUT_MS = (CHIME_SEC.wake + 2) * 1000;

/** When the clock next shows a set time. It comes once a night, however the clock moves. */
class SetTime {
  time: string | null = null;
  atMs = Infinity;
  private hasCome = false;

  follow(time: string | null, nowMs: number, clockMoved: boolean): void {
    if (time !== this.time) {
      this.time = time;
      this.hasCome = false;
      this.atMs = time === null ? Infinity : nextOccurrence(time, nowMs);
    } else if (time !== null && clockMoved && !this.hasCome) {
      // From a minute ago, or a change at the very minute would plan for tomorrow.
      this.atMs = nextOccurrence(time, nowMs - millisecondsInMinute);
    }
    this.hasCome ||= nowMs >= this.atMs;
  }
}

/** The night's end and its wake chime, which follow the settings and the phone's clock. */
export class NightSchedule {
  /** Counted from Start. */
  endSec = MAX_NIGHT_SEC;
  /** HH:mm. */
  endsAt = '';
  /** Both are null unless the chime comes before the end. */
  wakeTime: string | null = null;
  wakeAtMs: number | null = null;
  private readonly wake = new SetTime();
  private readonly stop = new SetTime();

  update(settings: Settings, nowMs: number, sinceStartMs: number, clockMoved: boolean): void {
    const { wake, stop } = this;
    wake.follow(settings.chimesOn ? settings.wakeChime : null, nowMs, clockMoved);
    stop.follow(settings.stopAt, nowMs, clockMoved);
    const startMs = nowMs - sinceStartMs;
    const stopMs = stop.atMs + (stop.atMs === wake.atMs ? RING_OUT_MS : 0);
    const endMs = Math.min(stopMs, startMs + MAX_NIGHT_SEC * 1000);
    const endSec = Math.round((endMs - startMs) / 1000);
    if (endSec !== this.endSec || clockMoved || !this.endsAt) {
      this.endsAt = lightFormat(endMs, 'HH:mm');
    }
    this.endSec = endSec;
    this.wakeTime = wake.atMs < endMs ? wake.time : null;
    this.wakeAtMs = wake.atMs < endMs ? wake.atMs : null;
  }
}
