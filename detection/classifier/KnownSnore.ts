import { clamp } from '@/utils/numbers';

/** It is fully known after about six snores, so that one false alarm cannot invite the next. */
const FRAMES_TO_KNOW = 20;
/** Without proof that takes longer, yet short bouts of the same sound add up over a night. */
const UNPROVEN_WEIGHT = 0.2;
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

  endBout(): void {
    this.earlier = this.latest && { ...this.latest, bands: this.latest.bands.slice() };
  }

  learn(bands: Float32Array, isProven: boolean): void {
    const latest = (this.latest ??= { bands: new Float32Array(bands.length), frames: 0 });
    const weight = isProven ? 1 : UNPROVEN_WEIGHT;
    latest.frames = Math.min(latest.frames + weight, FRAMES_TO_KNOW);
    const [known, share] = [latest.bands, weight / latest.frames];
    for (let i = 0; i < known.length; i++) known[i]! += share * (bands[i]! - known[i]!);
  }

  /** From 0 to 1. */
  likeness(bands: Float32Array): number {
    if (!this.earlier) return 0;
    const { bands: known, frames } = this.earlier;
    let squares = 0;
    for (let i = 0; i < bands.length; i++) squares += (bands[i]! - known[i]!) ** 2;
    const distance = Math.sqrt(squares / bands.length);
    return (clamp((UNLIKE - distance) / (UNLIKE - ALIKE), 0, 1) * frames) / FRAMES_TO_KNOW;
  }
}
