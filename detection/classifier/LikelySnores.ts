import { FRAME_TICKS, toTicks } from '../ticks';

/** Creaks, growls and passing engines can sound like snoring, but seldom for this long. */
const LASTING = { ticks: toTicks(100), withinTicks: toTicks(600) };
/** A breath stands for the time since the one before, up to this, so an uneven snorer needs ten. */
const SLOW_BREATH_TICKS = toTicks(10);

/** How long likely snores have gone on. */
export class LikelySnores {
  private readonly breaths: { tick: number; ticks: number }[] = [];
  private lastedTicks = 0;
  private lastTick = -Infinity;

  get haveLasted(): boolean {
    return this.lastedTicks >= LASTING.ticks;
  }

  hear(tick: number): void {
    if (tick - this.lastTick > FRAME_TICKS) this.addBreath(tick);
    this.lastTick = tick;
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
