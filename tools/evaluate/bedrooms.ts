import {
  fan,
  gainOf,
  generate,
  type Random,
  roomTone,
  setLevel,
  type SoundOptions,
  toSamples,
} from '@/tools/simulation/sounds';

import { convolve } from './convolve';

/** The room is heard alone for this long before a sound. */
export const LEAD_SEC = 25;
const TAIL_SEC = 2;
const NOISE_LOOP_SEC = 61.03;

export interface Bedroom {
  name: string;
  noise: (seconds: number, options: SoundOptions) => Float32Array;
  noiseDb: number;
  /** The range for a sound's loudest 100 ms. */
  overNoiseDb: [low: number, high: number];
  directToEchoDb: number;
}

export const BEDROOMS: Bedroom[] = [
  { name: 'near', noise: roomTone, noiseDb: 32, overNoiseDb: [25, 35], directToEchoDb: 12 },
  { name: 'far', noise: roomTone, noiseDb: 28, overNoiseDb: [14, 20], directToEchoDb: 0 },
  { name: 'fan', noise: fan, noiseDb: 45, overNoiseDb: [12, 18], directToEchoDb: 5 },
];

const noiseLoops = new Map<Bedroom, Float32Array>();

/** The sound with the bedroom's echo, which dies away in a quarter to half a second. */
export function echoed(dry: Float32Array, bedroom: Bedroom, random: Random): Float32Array {
  const decaySec = random.between(0.25, 0.45);
  let dull = 0;
  const tail = generate(0.3, (sec) => {
    dull = 0.4 * dull + (sec > 0.004 ? random.noise() : 0);
    return dull * gainOf((-60 * sec) / decaySec);
  });
  const gain = gainOf(-bedroom.directToEchoDb) / Math.hypot(...tail);
  return convolve(
    dry,
    tail.map((sample, index) => (index === 0 ? 1 : gain * sample)),
  );
}

/** What a phone hears when `dry` is played in the bedroom, `LEAD_SEC` after it starts to listen. */
export function heardIn(bedroom: Bedroom, dry: Float32Array, random: Random, gainDb = 0) {
  const db = bedroom.noiseDb + random.between(...bedroom.overNoiseDb) + gainDb;
  const sound = setLevel(echoed(dry, bedroom, random), db);
  const heard = new Float32Array(toSamples(LEAD_SEC + TAIL_SEC) + sound.length);
  heard.set(sound, toSamples(LEAD_SEC));

  const noise = noiseLoops.get(bedroom) ?? bedroom.noise(NOISE_LOOP_SEC, { db: bedroom.noiseDb });
  noiseLoops.set(bedroom, noise);
  let at = Math.floor(random.between(0, noise.length));
  for (let i = 0; i < heard.length; i++) {
    heard[i]! += noise[at]!;
    if (++at === noise.length) at = 0;
  }
  return heard;
}
