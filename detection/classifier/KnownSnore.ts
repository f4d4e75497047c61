import { clamp } from '@/utils/numbers';

import { toTicks } from '../ticks';
import type { HeardFrame } from './heardFrame';

/** It is fully known after about six snores, so that one false alarm cannot invite the next. */
const FRAMES_TO_KNOW = 20;
/** Any sound is like itself, so a bout speaks only for those that follow after such a pause. */
const PAUSE_TICKS = toTicks(60);
/** Distances between spectra: from one breath to the next, and from one snorer to another. */
const ALIKE = 0.5;
const UNLIKE = 1;

interface Spectrum {
  bands: Float32Array;
  frames: number;
}

/** What tonight's earlier bouts of snoring sounded like. */
export class KnownSnore {
  private latest?: Spectrum;
  private earlier?: Spectrum;
  private boutEndsTick = Infinity;

  learn({ tick, bands }: HeardFrame): void {
    const latest = (this.latest ??= { bands: new Float32Array(bands.length), frames: 0 });
    const frames = (latest.frames = Math.min(latest.frames + 1, FRAMES_TO_KNOW));
    const known = latest.bands;
    for (let i = 0; i < known.length; i++) known[i]! += (bands[i]! - known[i]!) / frames;
    this.boutEndsTick = tick + PAUSE_TICKS;
  }

  /** From 0 to 1. */
  likeness({ tick, bands }: HeardFrame): number {
    if (this.latest && tick > this.boutEndsTick) {
      this.earlier = { ...this.latest, bands: this.latest.bands.slice() };
      this.boutEndsTick = Infinity;
    }
    if (!this.earlier) return 0;
    const { bands: known, frames } = this.earlier;
    let squares = 0;
    for (let i = 0; i < bands.length; i++) squares += (bands[i]! - known[i]!) ** 2;
    const distance = Math.sqrt(squares / bands.length);
    return (clamp((UNLIKE - distance) / (UNLIKE - ALIKE), 0, 1) * frames) / FRAMES_TO_KNOW;
  }
}
