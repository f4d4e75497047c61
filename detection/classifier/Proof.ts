import { PROOF_REACH_TICKS } from '../Episodes';
import { FRAME_TICKS } from '../ticks';
import { BREATH_TICKS } from './rhythmEvidence';

/** Creaks, growls and passing engines can sound like a snore, but seldom for this many breaths. */
const LASTING_BREATHS = 20;

/** Whether someone is surely snoring about now: there was a plain snore, or unclear ones went on. */
export class Proof {
  private readonly breathTicks: number[] = [];
  private lastTick = -Infinity;
  private provenTick = -Infinity;

  /** Takes each frame that is a snore on its own evidence. */
  hear(tick: number, isPlain: boolean): void {
    const { breathTicks } = this;
    const hasPaused = tick - this.lastTick > FRAME_TICKS;
    if (hasPaused && tick - (breathTicks.at(-1) ?? -Infinity) >= BREATH_TICKS) {
      breathTicks.push(tick);
    }
    this.lastTick = tick;
    while (tick - (breathTicks[0] ?? tick) > PROOF_REACH_TICKS) breathTicks.shift();
    if (isPlain || breathTicks.length >= LASTING_BREATHS) this.provenTick = tick;
  }

  reaches(tick: number): boolean {
    return tick - this.provenTick <= PROOF_REACH_TICKS;
  }
}
