import type { Sensitivity } from '@/types/detection';

import { FRAME_TICKS, HOP_TICKS } from './ticks';

/** How far over the baseline a sound must be to wake the classifier. */
export const GATE_MARGIN_DB: Record<Sensitivity, number> = { low: 12, medium: 8, high: 5 };

/** The first frame starts this long before its sound, which so lies across the frame's middle. */
const LEAD_TICKS = HOP_TICKS - 1;

/** Chooses the frames to classify: one every 0.5 s for as long as they hold a loud tick. */
export class Gate {
  lastLoudTick: number | null = null;
  private nextStart: number | null = null;

  constructor(private firstTick: number) {}

  /** Takes each listened tick in turn. Returns the start of a frame that ends with it, if any. */
  step(tick: number, isLoud: boolean): number | null {
    if (isLoud) {
      this.lastLoudTick = tick;
      this.nextStart = this.earliestStart(tick);
    }
    const start = this.nextStart;
    if (start === null || tick + 1 < start + FRAME_TICKS) return null;
    const isOpen = this.lastLoudTick !== null && this.lastLoudTick >= start;
    this.nextStart = isOpen ? start + HOP_TICKS : null;
    this.firstTick = start + 1;
    return isOpen ? start : null;
  }

  /** Where the audio stops short of the next frame: the start of one that ends with the audio. */
  lastFrame(now: number): number | null {
    const start = now - FRAME_TICKS;
    const isOpen = this.nextStart !== null && this.lastLoudTick! >= this.nextStart;
    const isNew = start >= this.firstTick;
    this.restartAt(now);
    return isOpen && isNew ? start : null;
  }

  /** No frame that is still to come starts before this. */
  earliestStart(nextTick: number): number {
    return this.nextStart ?? Math.max(this.firstTick, nextTick - LEAD_TICKS);
  }

  /** No frame reaches back across a gap. */
  restartAt(tick: number): void {
    this.firstTick = Math.max(this.firstTick, tick);
    this.nextStart = null;
  }
}
