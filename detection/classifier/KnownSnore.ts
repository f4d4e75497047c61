import { clamp } from '@/utils/numbers';

/** It is fully known after about six snores, so that one false alarm cannot invite the next. */
const FRAMES_TO_KNOW = 20;
/** Distances between spectra: from one breath to the next, and from one snorer to another. */
const ALIKE = 0.5;
const UNLIKE = 1;

/** What tonight's confirmed snores have lately sounded like. */
export class KnownSnore {
  private bands?: Float32Array;
  private frames = 0;

  learn(bands: Float32Array): void {
    const known = (this.bands ??= new Float32Array(bands.length));
    this.frames = Math.min(this.frames + 1, FRAMES_TO_KNOW);
    for (let i = 0; i < known.length; i++) known[i]! += (bands[i]! - known[i]!) / this.frames;
  }

  /** From 0 to 1. */
  likeness(bands: Float32Array): number {
    if (!this.bands) return 0;
    let squares = 0;
    for (let i = 0; i < bands.length; i++) squares += (bands[i]! - this.bands[i]!) ** 2;
    const distance = Math.sqrt(squares / bands.length);
    return (clamp((UNLIKE - distance) / (UNLIKE - ALIKE), 0, 1) * this.frames) / FRAMES_TO_KNOW;
  }
}
