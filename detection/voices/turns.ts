import type { Voice } from '@/types/voices';
import { clamp } from '@/utils/numbers';

import { type Stretch, toTicks } from '../ticks';
import { dot } from './voiceprint';

// Sleepers snore in turns of many breaths, so each change of voice has a cost that the snores'
// prints must outweigh. This is the Viterbi algorithm for two states, taken one snore at a time.

const CHANGE_COST = 0.9;
/** After a pause this long, or a step in level this large, a change costs half as much. */
const HALVING = { ticks: toTicks(20), db: 15 };

export interface MeasuredSnore extends Stretch {
  peakTick: number;
  peakDb: number;
  meanDb: number;
}

export interface HeardSnore extends MeasuredSnore {
  print?: Float32Array;
  voice?: Voice;
  /** How much this snore and those before it speak for voice 1 over voice 2. */
  lean: number;
}

function changeCost(before: HeardSnore, after: HeardSnore): number {
  const pause = Math.max(0, after.start - before.end) / HALVING.ticks;
  const step = Math.abs(after.meanDb - before.meanDb) / HALVING.db;
  return CHANGE_COST / (1 + Math.min(3, pause) + step ** 2);
}

/**
 * Gives a snore its voice, and changes that of the snores before it which were in doubt. Returns
 * the index of the earliest that it changed.
 */
export function followTurn(snores: HeardSnore[], index: number, contrast: Float32Array): number {
  const [before, snore] = [snores[index - 1], snores[index]!];
  const cost = before ? changeCost(before, snore) : 0;
  snore.lean = clamp(before?.lean ?? 0, -cost, cost);
  if (snore.print) snore.lean += dot(snore.print, contrast);
  snore.voice = snore.lean < 0 ? 2 : 1;

  for (let at = index - 1; at >= 0; at--) {
    const earlier = snores[at]!;
    const isSure = Math.abs(earlier.lean) > changeCost(earlier, snores[at + 1]!);
    if (isSure || earlier.voice === snore.voice) return at + 1;
    earlier.voice = snore.voice;
  }
  return 0;
}
