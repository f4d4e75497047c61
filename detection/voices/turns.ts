import type { Voice } from '@/types/voices';
import { clamp } from '@/utils/numbers';

import { type Stretch, toTicks } from '../ticks';
import { dot } from './voiceprint';

// Sleepers snore in turns of many breaths, so each change of voice has a cost that the snores'
// prints must outweigh. This is the Viterbi algorithm for two states, taken one snore at a time.

const CHANGE_COST = 1.1;
/** A pause this long, and a step in level this large, each take this share off it. */
const PAUSE = { ticks: toTicks(40), share: 0.75 };
const STEP = { db: 15, share: 0.3 };
const PLAIN_EVIDENCE = 0.2;

export interface MeasuredSnore extends Stretch {
  peakTick: number;
  peakDb: number;
  meanDb: number;
}

export interface HeardSnore extends MeasuredSnore {
  print?: Float32Array;
  voice?: Voice;
  /** How much its print, or else the latest one, speaks for voice 1 over voice 2. */
  evidence: number;
  /** The same, with that of the snores before it. */
  lean: number;
}

/** Of the first snore that ends after `tick`. */
export function indexAfter(snores: Stretch[], tick: number): number {
  let [low, high] = [0, snores.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (snores[middle]!.end > tick) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function voiceAt(snores: HeardSnore[], tick: number): Voice | undefined {
  return (snores[indexAfter(snores, tick)] ?? snores.at(-1))?.voice;
}

/** False for a snore that plainly is the other sleeper's, within this one's turn. */
export function fitsItsTurn({ voice, evidence }: HeardSnore): boolean {
  return (voice === 2 ? evidence : -evidence) < PLAIN_EVIDENCE;
}

function changeCost(before: HeardSnore, after: HeardSnore): number {
  const pause = Math.min(1, (after.start - before.end) / PAUSE.ticks);
  const step = Math.min(1, Math.abs(after.meanDb - before.meanDb) / STEP.db);
  return CHANGE_COST * (1 - PAUSE.share * pause) * (1 - STEP.share * step);
}

/**
 * Gives a snore its voice, and changes that of the snores before it which were in doubt. Returns
 * the index of the earliest that it changed.
 */
export function followTurn(snores: HeardSnore[], index: number, contrast: Float32Array): number {
  const [before, snore] = [snores[index - 1], snores[index]!];
  const cost = before ? changeCost(before, snore) : 0;
  snore.evidence = snore.print ? dot(snore.print, contrast) : (before?.evidence ?? 0);
  snore.lean = clamp(before?.lean ?? 0, -cost, cost) + (snore.print ? snore.evidence : 0);
  snore.voice = snore.lean < 0 ? 2 : 1;

  for (let at = index - 1; at >= 0; at--) {
    const earlier = snores[at]!;
    const isSure = Math.abs(earlier.lean) > changeCost(earlier, snores[at + 1]!);
    if (isSure || earlier.voice === snore.voice) return at + 1;
    earlier.voice = snore.voice;
  }
  return 0;
}
