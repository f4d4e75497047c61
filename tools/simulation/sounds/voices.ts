import { SAMPLE_RATE } from '@/types/detection';
import { joinSamples } from '@/utils/pcm';

import { type Random, seededRandom } from './random';
import { generate, resonances, setLevel, type SoundOptions, toSamples } from './signal';

/** The first three formants of a, e, i, o and u. */
const VOWELS = [
  [730, 1200, 2500],
  [530, 1840, 2480],
  [300, 2290, 3000],
  [570, 900, 2400],
  [350, 950, 2250],
] as const;

/** Rises from nothing and sinks back as `progress` runs from 0 to 1. */
const swell = (progress: number, steepness: number) => Math.sin(Math.PI * progress) ** steepness;

/** One snored breath in: the soft palate flaps, and chops the air that rushes past it. */
export function snore(seconds = 1.5, { db = 58, seed = 1 }: SoundOptions = {}): Float32Array {
  const random = seededRandom(seed);
  const flapHz = random.between(32, 60);
  const throat = resonances([
    [random.between(130, 220), 60, 1],
    [random.between(420, 620), 120, 0.55],
    [random.between(1000, 1300), 200, 0.3],
    [random.between(2200, 2800), 400, 0.1],
  ]);
  let phase = 0;
  let jitter = 1;
  let pulse = 0;
  const samples = generate(seconds, (sec) => {
    const flow = swell(sec / seconds, 0.9);
    phase += (flapHz * jitter * (0.85 + 0.25 * flow)) / SAMPLE_RATE;
    pulse *= 0.9;
    if (phase >= 1) {
      phase -= 1;
      jitter = random.between(0.9, 1.1);
      pulse = random.between(0.6, 1.2);
    }
    return flow * throat(pulse + (0.04 + 0.4 * Math.exp(-4 * phase)) * random.noise());
  });
  return setLevel(samples, db);
}

/** One heavy breath: the same rush of air, with nothing flapping. */
export function breath(seconds = 1.3, { db = 52, seed = 1 }: SoundOptions = {}): Float32Array {
  const random = seededRandom(seed);
  const mouth = resonances([
    [random.between(600, 900), 400, 0.8],
    [random.between(1400, 1800), 500, 1],
    [random.between(2400, 3000), 700, 0.6],
    [random.between(3800, 4600), 1200, 0.25],
  ]);
  const samples = generate(seconds, (sec) => swell(sec / seconds, 1.2) * mouth(random.noise()));
  return setLevel(samples, db);
}

/** Babble with the pitch, vowels and pace of talk. */
export function speech(seconds: number, { db = 58, seed = 1 }: SoundOptions = {}): Float32Array {
  const random = seededRandom(seed);
  const pitchHz = random.between(110, 220);
  const count = Math.ceil(seconds / 0.16);
  const syllables = Array.from({ length: count }, () => syllable(random, pitchHz));
  return setLevel(joinSamples(syllables).slice(0, toSamples(seconds)), db);
}

function syllable(random: Random, speakerHz: number): Float32Array {
  const seconds = random.between(0.16, 0.3);
  const [first, second, third] = random.pick(VOWELS);
  const mouth = resonances([
    [first, 90, 1],
    [second, 110, 0.8],
    [third, 170, 0.5],
  ]);
  const teeth = resonances([[random.between(3000, 6000), 1500, random.pick([0, 0.04, 0.08])]]);
  const pitchHz = speakerHz * random.between(0.9, 1.2);
  const glide = random.between(-0.25, 0.15);
  let phase = 0;
  let pulse = 0;
  return generate(seconds, (sec) => {
    const progress = sec / seconds;
    phase += (pitchHz * (1 + glide * progress)) / SAMPLE_RATE;
    pulse = phase >= 1 ? 1 : 0.8 * pulse;
    phase %= 1;
    return swell(progress, 0.7) * mouth(pulse) + teeth(progress < 0.2 ? random.noise() : 0);
  });
}
