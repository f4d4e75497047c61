import { type ClipAudio, SAMPLE_RATE } from '@/types/detection';

import type { RecentSound } from './RecentSound';
import { type Stretch, TICK_SAMPLES, toSpan } from './ticks';

const FADE_SAMPLES = 0.02 * SAMPLE_RATE;
/** Leaves the encoder 3 dB of headroom. */
const PLAYBACK_PEAK = 0.7;

/** The snores that lie in `window`, with silence between them, at a comfortable level. */
export function clipAudio(
  sound: RecentSound,
  snores: Stretch[],
  window: Stretch,
  peakDb: number,
): ClipAudio {
  const parts = snores
    .map(({ start, end }) => ({
      start: Math.max(start, window.start),
      end: Math.min(end, window.end),
    }))
    .filter(({ start, end }) => start < end);
  const start = Math.min(...parts.map((part) => part.start));
  const end = Math.max(...parts.map((part) => part.end));
  const samples = new Float32Array((end - start) * TICK_SAMPLES);

  const pieces = parts.map((part) => {
    const from = (part.start - start) * TICK_SAMPLES;
    const piece = samples.subarray(from, (part.end - start) * TICK_SAMPLES);
    sound.read(part.start, piece);
    return { piece, ...swingOf(piece) };
  });
  const gain = PLAYBACK_PEAK / Math.max(Number.EPSILON, ...pieces.map(({ swing }) => swing));
  for (const { piece, centre } of pieces) {
    for (let i = 0, n = piece.length; i < n; i++) piece[i] = (piece[i]! - centre) * gain;
    fadeEnds(piece);
  }
  return { ...toSpan({ start, end }), peakDb, samples };
}

/** The DC offset, and the furthest that a sample gets from it. */
function swingOf(samples: Float32Array): { centre: number; swing: number } {
  let sum = 0;
  let low = Infinity;
  let high = -Infinity;
  for (let i = 0, n = samples.length; i < n; i++) {
    const sample = samples[i]!;
    sum += sample;
    if (sample < low) low = sample;
    if (sample > high) high = sample;
  }
  const centre = sum / samples.length;
  return { centre, swing: Math.max(high - centre, centre - low) };
}

function fadeEnds(samples: Float32Array): void {
  for (let i = 0; i < FADE_SAMPLES; i++) {
    samples[i]! *= i / FADE_SAMPLES;
    samples[samples.length - 1 - i]! *= i / FADE_SAMPLES;
  }
}
