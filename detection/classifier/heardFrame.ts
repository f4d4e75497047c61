import { clamp } from '@/utils/numbers';

import { toTicks } from '../ticks';

/** The network is never trained to be surer than this, in log odds. */
export const CERTAIN = 5;

/** What the network makes of one frame by itself. */
export interface HeardFrame {
  startSec: number;
  tick: number;
  /** Of a snore, as log odds and as a probability. */
  logOdds: number;
  snore: number;
  /** The probability of breathing, given that it is no snore. */
  breathing: number;
  speech: number;
  /** Has a meaning only beside another frame's. */
  loudness: number;
  /** The spectrum where the frame is loud, as natural logs of power about their mean. */
  bands: Float32Array;
}

export const toProbability = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

/** `reading` is the network's output, which training/reading.py lays out. */
export function toHeardFrame(startSec: number, reading: Float32Array): HeardFrame {
  const logOdds = clamp(reading[0]!, -CERTAIN, CERTAIN);
  const loudness = Math.exp(reading[3]!);
  // Kept as evidence, it would spoil every verdict within reach.
  if (!Number.isFinite(logOdds + loudness)) {
    throw new Error(`The model gave no number at ${startSec} s.`);
  }
  return {
    startSec,
    tick: toTicks(startSec),
    logOdds,
    snore: toProbability(logOdds),
    breathing: toProbability(reading[1]!),
    speech: toProbability(reading[2]!),
    loudness,
    bands: reading.slice(4),
  };
}
