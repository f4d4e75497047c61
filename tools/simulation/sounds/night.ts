import type { Span } from '@/types/detection';
import { sumOf } from '@/utils/numbers';

import { type Random, seededRandom } from './random';
import { fan, ROOM_DB } from './room';
import { breathing, type Cue, type Scene, snoring } from './scene';
import type { SoundOptions } from './signal';
import { speech } from './voices';

const STRETCHES_PER_HOUR = 2.5;
const FAN_LOOP_SEC = 10;
const TALK_SEC = 4;
const BREATHING_SEC = 30;

export interface NightOptions {
  hours: number;
  /** The part of the night spent snoring, from 0 to 1. */
  snoreShare?: number;
  /** Each stretch peaks within 8 dB of this. */
  snoreDb?: number;
  roomDb?: number;
  seed?: number;
}

export interface SynthesisedNight extends Scene {
  /** The truth to hold the detector to. */
  snoring: Span[];
}

/** Plans stretches of snoring, with talk and heavy breathing between. `chunksOf` plays it. */
export function synthesiseNight(options: NightOptions): SynthesisedNight {
  const { hours, snoreShare = 0.25, roomDb = ROOM_DB, snoreDb = roomDb + 26, seed = 1 } = options;
  const random = seededRandom(seed);
  const seconds = hours * 3600;
  const count = Math.ceil(hours * STRETCHES_PER_HOUR);
  const stretches = split(random, seconds * snoreShare, count);
  const cues: Cue[][] = [];
  const spans: Span[] = [];

  let atSec = 0;
  for (const [index, pauseSec] of split(random, seconds * (1 - snoreShare), count + 1).entries()) {
    const voice = { db: roomDb + random.between(14, 22), seed: seed * 1000 + index };
    const middleSec = atSec + pauseSec / 2;
    if (pauseSec > 4 * BREATHING_SEC) {
      if (index % 3 === 0) cues.push([{ atSec: middleSec, samples: speech(TALK_SEC, voice) }]);
      else cues.push(breathing(middleSec, BREATHING_SEC, voice));
    }
    atSec += pauseSec;

    const durationSec = stretches[index];
    if (!durationSec) continue;
    cues.push(snoring(atSec, durationSec, { ...voice, db: snoreDb + random.between(-8, 8) }));
    spans.push({ startSec: atSec, durationSec });
    atSec += durationSec;
  }
  return { seconds, roomDb, seed, cues: cues.flat(), snoring: spans };
}

export function steadyFan(seconds: number, options: SoundOptions = {}): Cue[] {
  const samples = fan(FAN_LOOP_SEC, options);
  return Array.from({ length: Math.ceil(seconds / FAN_LOOP_SEC) }, (_, loop) => ({
    atSec: loop * FAN_LOOP_SEC,
    samples,
  }));
}

/** A fan on a thermostat: off for 20 minutes, then on for 10. */
export function cyclingFan(seconds: number, options: SoundOptions = {}): Cue[] {
  return steadyFan(seconds, options).filter(({ atSec }) => atSec % 1800 >= 1200);
}

function split(random: Random, total: number, parts: number): number[] {
  const weights = Array.from({ length: parts }, () => random.between(0.4, 1.4) ** 2);
  const sum = sumOf(weights, (weight) => weight);
  return weights.map((weight) => (total * weight) / sum);
}
