import { HOP_TICKS, toTicks } from '../ticks';
import type { HeardFrame } from './heardFrame';

const FADES_IN_TICKS = toTicks(600);
const FULL_AT_TICKS = toTicks(90);

/** How much has lately been heard that is neither snore nor breath. Each such sound may be a fluke. */
export class Commotion {
  private heardTicks = 0;
  private lastTick = -Infinity;

  /** From 0 in a quiet room to 1 in a busy one, as of the last frame. */
  get level(): number {
    return Math.min(1, this.heardTicks / FULL_AT_TICKS);
  }

  hear({ tick, snore, breathing }: HeardFrame): void {
    this.heardTicks *= Math.exp((this.lastTick - tick) / FADES_IN_TICKS);
    this.heardTicks += HOP_TICKS * (1 - snore) * (1 - breathing);
    this.lastTick = tick;
  }
}
