import { PROOF_REACH_TICKS } from '../Episodes';
import { FRAME_TICKS, toTicks } from '../ticks';

/** Creaks, growls and passing engines can sound like snoring, but seldom for this long. */
const LASTING = { ticks: toTicks(100), withinTicks: toTicks(600) };
/** A breath stands for the time since the one before, up to this, so an uneven snorer needs ten. */
const SLOW_BREATH_TICKS = toTicks(10);
/** Snoring comes in bouts, so this soon after a proof one likely snore is the next. */
const EXPECTED_TICKS = toTicks(1800);

/** Whether someone is surely snoring about now: there was a plain snore, or likely ones went on. */
export class Proof {
  private readonly breaths: { tick: number; ticks: number }[] = [];
  private lastedTicks = 0;
  private lastTick = -Infinity;
  private provenTick = -Infinity;

  hearPlain(tick: number): void {
    this.provenTick = tick;
  }

  hearLikely(tick: number): void {
    if (tick - this.lastTick > FRAME_TICKS) this.addBreath(tick);
    this.lastTick = tick;
    const isExpected = tick - this.provenTick <= EXPECTED_TICKS;
    if (isExpected || this.lastedTicks >= LASTING.ticks) this.provenTick = tick;
  }

  reaches(tick: number): boolean {
    return tick - this.provenTick <= PROOF_REACH_TICKS;
  }

  private addBreath(tick: number): void {
    const { breaths } = this;
    const ticks = Math.min(tick - (breaths.at(-1)?.tick ?? -Infinity), SLOW_BREATH_TICKS);
    breaths.push({ tick, ticks });
    this.lastedTicks += ticks;
    while (tick - breaths[0]!.tick > LASTING.withinTicks) {
      this.lastedTicks -= breaths.shift()!.ticks;
    }
  }
}
