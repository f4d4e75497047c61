import { Detector, type DetectorOptions } from '@/detection/Detector';
import { chunksOf, type Cue, generate, type Scene, setLevel } from '@/dev/sounds';
import { scriptedClassifier } from '@/test/fakes/scriptedClassifier';
import type { ClipAudio, Span } from '@/types/detection';
import { endOf } from '@/utils/spans';

export const ROOM_DB = 30;

/** From and to in seconds, and the level in dB. */
export type Burst = [from: number, to: number, db: number];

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

/** A detector that takes every sound for a snore, unless given another classifier. */
export function startDetector(options: Partial<DetectorOptions> = {}) {
  const clips: (ClipAudio & { replaces: Span | null })[] = [];
  const detector = new Detector({
    classifier: scriptedClassifier(() => 'snore'),
    sensitivity: 'medium',
    dbOffset: 100,
    onClip: (clip, replaces) => clips.push({ ...clip, replaces }),
    ...options,
  });
  return { detector, clips };
}

export async function listen(audio: Float32Array | Scene, options: Partial<DetectorOptions> = {}) {
  const { detector, clips } = startDetector(options);
  for (const chunk of 'seconds' in audio ? chunksOf(audio) : [audio]) await detector.push(chunk);
  await detector.finish();
  return { ...detector.measurements(), detector, clips };
}

export const times = (spans: Span[]) => spans.map((span) => [span.startSec, endOf(span)]);

/** The largest sample that the clips hold from between two moments of the night. */
export function loudestSample(clips: ClipAudio[], fromSec = 0, toSec = Infinity): number {
  let loudest = 0;
  for (const { startSec, samples } of clips) {
    const indexOf = (sec: number) => Math.max(0, Math.round((sec - startSec) * 16_000));
    for (const sample of samples.subarray(indexOf(fromSec), indexOf(toSec))) {
      loudest = Math.max(loudest, Math.abs(sample));
    }
  }
  return loudest;
}
