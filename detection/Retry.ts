import { FRAME_TICKS, toTicks } from './ticks';

const FIRST_WAIT_TICKS = FRAME_TICKS;
const LONGEST_WAIT_TICKS = toTicks(60);
const FORGIVEN_AFTER_TICKS = toTicks(300);

/** When to try a failed classifier again. The wait doubles, so a flaky one leaves few gaps. */
export class Retry {
  private dueTick = 0;
  private lastFailureTick = -Infinity;
  private waitTicks = 0;

  isDue(tick: number): boolean {
    return tick >= this.dueTick;
  }

  failed(tick: number): void {
    const isRepeat = tick - this.lastFailureTick < FORGIVEN_AFTER_TICKS;
    this.waitTicks = isRepeat ? Math.min(LONGEST_WAIT_TICKS, 2 * this.waitTicks) : FIRST_WAIT_TICKS;
    this.lastFailureTick = tick;
    this.dueTick = tick + this.waitTicks;
  }
}
