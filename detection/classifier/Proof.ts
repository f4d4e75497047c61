import { PROOF_REACH_TICKS } from '../Episodes';
import { FRAME_TICKS, toTicks } from '../ticks';

/** Creaks, growls and passing engines can sound like snoring, but seldom for this long. */
const LASTING_TICKS = toTicks(75);
/** Breaths further apart are separate bouts, and the time between them is no snoring. */
const BOUT_PAUSE_TICKS = toTicks(20);
/** No breath counts for longer, so a few stray sounds never add up. */
const SLOW_BREATH_TICKS = toTicks(10);

/** Whether someone is surely snoring about now: there was a plain snore, or likely ones went on. */
export class Proof {
  /** Each recent breath, with the time since the one before it in its bout. */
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
    if (this.lastedTicks >= LASTING_TICKS) this.provenTick = tick;
  }

  reaches(tick: number): boolean {
    return tick - this.provenTick <= PROOF_REACH_TICKS;
  }

  private addBreath(tick: number): void {
    const { breaths } = this;
    const sinceLast = tick - (breaths.at(-1)?.tick ?? -Infinity);
    const ticks = sinceLast <= BOUT_PAUSE_TICKS ? Math.min(sinceLast, SLOW_BREATH_TICKS) : 0;
    breaths.push({ tick, ticks });
    this.lastedTicks += ticks;
    while (tick - breaths[0]!.tick > PROOF_REACH_TICKS) this.lastedTicks -= breaths.shift()!.ticks;
  }
}
