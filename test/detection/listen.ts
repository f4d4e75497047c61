import { type Cue, generate, setLevel } from '@/tools/simulation/sounds';
import type { Span } from '@/types/detection';
import { endOf } from '@/utils/spans';

export { listen, loudestSample, startDetector } from '@/tools/simulation/listen';

export const ROOM_DB = 30;

/** From and to in seconds, and the level in dB. */
export type Burst = [from: number, to: number, db: number];

/** The largest sample of a clip of `tones`. */
export const TONE_PEAK = 0.4;

/** Snores of 2 s, from 10 s on. */
export const everyFourSeconds = (count: number, db: number) =>
  Array.from({ length: count }, (_, i): Burst => [10 + 4 * i, 12 + 4 * i, db]);

const ticksByLevel = new Map<number, Float32Array>();

/** A tone that the meter reads exactly: the room's level, but for the bursts. Later ones win. */
export function tones(seconds: number, ...bursts: Burst[]): Float32Array {
  const levels = new Array(Math.round(seconds * 10)).fill(ROOM_DB);
  for (const [from, to, db] of bursts) levels.fill(db, Math.round(from * 10), Math.round(to * 10));
  const samples = new Float32Array(levels.length * 1600);
  levels.forEach((db, tick) => {
    if (!ticksByLevel.has(db)) ticksByLevel.set(db, tone(0, 0.1, db).samples);
    samples.set(ticksByLevel.get(db)!, tick * 1600);
  });
  return samples;
}

export function tone(atSec: number, seconds: number, db: number, hz = 200): Cue {
  const wave = generate(seconds, (sec) => Math.sin(2 * Math.PI * hz * sec));
  return { atSec, samples: setLevel(wave, db) };
}

export const times = (spans: Span[]) => spans.map((span) => [span.startSec, endOf(span)]);
