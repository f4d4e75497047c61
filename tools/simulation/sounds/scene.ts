import { SAMPLE_RATE } from '@/types/detection';

import { seededRandom } from './random';
import { ROOM_DB, roomTone } from './room';
import { gainOf, type SoundOptions, toSamples } from './signal';
import { breath, snore } from './voices';

/** A long scene repeats this much room tone. It is no whole number of meter readings. */
const ROOM_LOOP_SEC = 20.03;
const TAKES = 5;

/** A sound and its moment. Cues may share their samples. */
export interface Cue {
  atSec: number;
  samples: Float32Array;
  gainDb?: number;
}

export interface Scene {
  seconds: number;
  cues?: Cue[];
  roomDb?: number;
  seed?: number;
}

export const endOfCue = (cue: Cue) => cue.atSec + cue.samples.length / SAMPLE_RATE;

/** A snore with each breath. The first starts at `atSec`, and the last ends `seconds` later. */
export function snoring(atSec: number, seconds: number, options: SoundOptions = {}): Cue[] {
  return repeat(snore, { atSec, seconds, soundSec: 1.6, everySec: 3.8 }, options);
}

/** Heavy breaths, in and out. */
export function breathing(atSec: number, seconds: number, options: SoundOptions = {}): Cue[] {
  return repeat(breath, { atSec, seconds, soundSec: 1.3, everySec: 2 }, options);
}

function repeat(
  make: (seconds: number, options: SoundOptions) => Float32Array,
  timing: { atSec: number; seconds: number; soundSec: number; everySec: number },
  { db, seed = 1 }: SoundOptions,
): Cue[] {
  const random = seededRandom(seed);
  const pauses = Math.max(0, Math.round((timing.seconds - timing.soundSec) / timing.everySec));
  const soundSec = pauses === 0 ? timing.seconds : timing.soundSec;
  const takes = Array.from({ length: Math.min(TAKES, pauses + 1) }, (_, take) =>
    make(soundSec, { db, seed: seed * TAKES + take }),
  );
  return Array.from({ length: pauses + 1 }, (_, index) => ({
    atSec: timing.atSec + (index * (timing.seconds - soundSec)) / Math.max(1, pauses),
    samples: random.pick(takes),
    gainDb: index === 0 ? 0 : random.between(-4, 0),
  }));
}

/** Mixes a scene as it is read. Each chunk is valid only until the next is taken. */
export function* chunksOf(scene: Scene, chunkSec = 1): Generator<Float32Array, void> {
  const { seconds, cues = [], roomDb = ROOM_DB, seed } = scene;
  const room = roomTone(Math.min(seconds, ROOM_LOOP_SEC), { db: roomDb, seed });
  const upcoming = [...cues].sort((a, b) => b.atSec - a.atSec);
  const buffer = new Float32Array(toSamples(chunkSec));
  let playing: Cue[] = [];

  for (let start = 0; start < toSamples(seconds); start += buffer.length) {
    const chunk = buffer.subarray(0, toSamples(seconds) - start);
    const endSec = (start + chunk.length) / SAMPLE_RATE;
    for (let filled = 0; filled < chunk.length;) {
      const from = (start + filled) % room.length;
      const piece = room.subarray(from, from + chunk.length - filled);
      chunk.set(piece, filled);
      filled += piece.length;
    }
    while ((upcoming.at(-1)?.atSec ?? Infinity) < endSec) playing.push(...upcoming.splice(-1));
    for (const cue of playing) mix(cue, chunk, start);
    playing = playing.filter((cue) => endOfCue(cue) > endSec);
    yield chunk;
  }
}

/** A whole scene in one buffer. */
export function render(scene: Scene): Float32Array {
  const [whole = new Float32Array(0)] = chunksOf(scene, scene.seconds);
  return whole;
}

function mix({ atSec, samples, gainDb = 0 }: Cue, chunk: Float32Array, chunkStart: number): void {
  const gain = gainOf(gainDb);
  const offset = toSamples(atSec) - chunkStart;
  const end = Math.min(chunk.length, offset + samples.length);
  for (let i = Math.max(0, offset); i < end; i++) chunk[i]! += gain * samples[i - offset]!;
}
