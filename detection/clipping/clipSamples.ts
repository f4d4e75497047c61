import { clamp } from '@/utils/numbers';
import { meanOf, powerOf } from '@/utils/pcm';

import { toPower } from '../decibels';
import { type Stretch, TICK_SAMPLES, toTicks } from '../ticks';
import { fadeEnds, limit, turnDownBass } from './filters';

/** The RMS that the half second around the peak gets above 400 Hz, where a phone's speaker begins. */
const AUDIBLE_DBFS = -16.5;
const MEASURED_TICKS = toTicks(0.5);
/** What a small speaker cannot play only uses up headroom, so no more of it than this is kept. */
const BASS_TO_AUDIBLE = 1;
/** For a sound with next to nothing above 400 Hz. */
const MAX_WHOLE_DBFS = -11;
const SILENT_POWER = 1e-16;

export interface Piece extends Stretch {
  samples: Float32Array;
}

function audiblePower(samples: Float32Array): number {
  const audible = samples.slice();
  // Twice, for an edge steep enough to shut out a deep snore's hum.
  turnDownBass(audible, { bass: 0 });
  turnDownBass(audible, { bass: 0 });
  return powerOf(audible) + SILENT_POWER;
}

function toneFor({ start, end, samples }: Piece, peakTick: number) {
  const from = clamp(
    peakTick - (MEASURED_TICKS >> 1),
    start,
    Math.max(start, end - MEASURED_TICKS),
  );
  const loudest = samples
    .subarray((from - start) * TICK_SAMPLES)
    .slice(0, MEASURED_TICKS * TICK_SAMPLES);
  const centre = meanOf(loudest);
  const audible = audiblePower(loudest);
  const inaudible = Math.max(SILENT_POWER, powerOf(loudest) - audible);
  const bass = Math.min(1, Math.sqrt((BASS_TO_AUDIBLE * audible) / inaudible));

  turnDownBass(loudest, { centre, bass });
  const mostGain = toPower(MAX_WHOLE_DBFS) / (powerOf(loudest) + SILENT_POWER);
  return { centre, bass, gain: Math.sqrt(Math.min(toPower(AUDIBLE_DBFS) / audible, mostGain)) };
}

/** The pieces with silence between them, at a comfortable level on a phone's speaker. */
export function clipSamples(pieces: Piece[], peakTick: number): Float32Array {
  const { start } = pieces[0]!;
  const clip = new Float32Array((pieces.at(-1)!.end - start) * TICK_SAMPLES);
  const tone = toneFor(
    pieces.find(({ end }) => peakTick < end)!,
    peakTick,
  );
  for (const piece of pieces) {
    limit(piece.samples, turnDownBass(piece.samples, tone));
    fadeEnds(piece.samples);
    clip.set(piece.samples, (piece.start - start) * TICK_SAMPLES);
  }
  return clip;
}
