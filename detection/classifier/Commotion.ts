import { HOP_TICKS, toTicks } from '../ticks';
import type { HeardFrame } from './heardFrame';

const FADES_IN_TICKS = toTicks(600);
const FULL_AT_TICKS = toTicks(90);

/** How much noise there has lately been. The more there is, the likelier some passes for a snore. */
export class Commotion {
  private heardTicks = 0;
  private lastTick = -Infinity;

  /** From 0 in a quiet room to 1 in a busy one. */
  levelAt(tick: number): number {
    return Math.min(1, this.fadedAt(tick) / FULL_AT_TICKS);
  }

  /** Takes each frame that is no snore. Breathing and talk are no noise. */
  hear({ tick, breathing, speech }: HeardFrame): void {
    this.heardTicks = this.fadedAt(tick) + HOP_TICKS * (1 - breathing) * (1 - speech);
    this.lastTick = tick;
  }

  private fadedAt(tick: number): number {
    return this.heardTicks * Math.exp((this.lastTick - tick) / FADES_IN_TICKS);
  }
}
