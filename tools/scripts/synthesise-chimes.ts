/** Synthesises the chimes and the nudge into assets/sounds. It needs ffmpeg, which writes the WAV files. */
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { CHIME_SEC, NUDGE_SEC } from '@/types/adapters';
import { sumOf } from '@/utils/numbers';

const SOUND_SEC = { ...CHIME_SEC, nudge: NUDGE_SEC };
const RATE = 22_050;
const ATTACK_SEC = 0.014;
const FADE_SEC = 0.6;
/** Room for the player's start-up, within the time for which the detector is deaf. */
const SPARE_SEC = 0.1;

const NOTE_HZ = { D5: 587.33, E5: 659.26, Fs5: 739.99, A5: 880, B5: 987.77, D6: 1174.66 };

/** A small bell under a felt mallet. Two close partials beat slowly, and high ones die first. */
const PARTIALS = [
  { ratio: 0.5, gain: 0.1, ring: 1.1 },
  { ratio: 1, gain: 1, ring: 1 },
  { ratio: 1.003, gain: 0.3, ring: 1.1 },
  { ratio: 2, gain: 0.16, ring: 0.5 },
  { ratio: 2.76, gain: 0.07, ring: 0.25 },
  { ratio: 5.4, gain: 0.015, ring: 0.1 },
];

type Strike = [atSec: number, note: keyof typeof NOTE_HZ, force: number];

interface Tune {
  chime: keyof typeof SOUND_SEC;
  peak: number;
  ringSec: number;
  strikes: Strike[];
}

const TUNES: Tune[] = [
  {
    chime: 'bedtime',
    peak: 0.3,
    ringSec: 0.42,
    strikes: [
      [0, 'A5', 0.7],
      [0.24, 'Fs5', 0.75],
      [0.52, 'D5', 0.9],
    ],
  },
  {
    chime: 'wake',
    peak: 0.7,
    ringSec: 0.8,
    strikes: [
      [0, 'D5', 0.3],
      [0.45, 'Fs5', 0.4],
      [0.9, 'A5', 0.5],
      [2, 'E5', 0.6],
      [2.45, 'A5', 0.75],
      [2.9, 'B5', 0.85],
      [3.5, 'D6', 0.9],
      [3.5, 'D5', 0.45],
    ],
  },
  {
    chime: 'nudge',
    peak: 0.7,
    ringSec: 0.3,
    strikes: [
      [0, 'D5', 0.6],
      [0.45, 'D5', 0.8],
      [0.9, 'D5', 1],
    ],
  },
];

const easeIn = (share: number) => Math.sin((Math.PI / 2) * Math.min(1, share)) ** 2;

function bell(sec: number, hz: number, ringSec: number): number {
  if (sec < 0) return 0;
  const tone = sumOf(
    PARTIALS,
    ({ ratio, gain, ring }) =>
      gain * Math.exp(-sec / (ringSec * ring)) * Math.sin(2 * Math.PI * hz * ratio * sec),
  );
  return tone * easeIn(sec / ATTACK_SEC);
}

function render({ chime, peak, ringSec, strikes }: Tune): Float32Array {
  const seconds = SOUND_SEC[chime] - SPARE_SEC;
  const samples = Float32Array.from({ length: Math.floor(seconds * RATE) }, (_, index) => {
    const sec = index / RATE;
    const bells = sumOf(
      strikes,
      ([atSec, note, force]) => force * bell(sec - atSec, NOTE_HZ[note], ringSec),
    );
    return bells * easeIn((seconds - sec) / FADE_SEC);
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / loudest);
}

for (const tune of TUNES) {
  const path = join(__dirname, `../../assets/sounds/${tune.chime}.wav`);
  const options = `-v error -y -f f32le -ar ${RATE} -i - -c:a pcm_s16le -bitexact`.split(' ');
  execFileSync('ffmpeg', [...options, path], { input: render(tune) });
}
