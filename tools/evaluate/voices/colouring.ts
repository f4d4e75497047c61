import FFT from 'fft.js';

import { toDb } from '@/detection/decibels';
import { gainOf, type Random } from '@/tools/simulation/sounds';
import { SAMPLE_RATE } from '@/types/detection';
import { clamp, sumOf } from '@/utils/numbers';

import { BEDROOMS, echoed } from '../bedrooms';
import { convolve } from '../convolve';

const SIZE = 1024;
const [LOW_HZ, HIGH_HZ] = [100, 4000];
const OCTAVES = Math.log2(HIGH_HZ / LOW_HZ);
/** In dB an octave. */
const COMMON_TILT = -7;
const PLACE = { tilt: 2, rippleDb: 3, directToEchoDb: 12 };

const fft = new FFT(SIZE);
const hzOf = (bin: number) => (Math.max(0.5, Math.min(bin, SIZE - bin)) * SAMPLE_RATE) / SIZE;
const octaveOf = (hz: number) => clamp(Math.log2(hz / LOW_HZ), 0, OCTAVES);
const tapered = (sample: number, index: number) => sample * Math.sin((Math.PI * index) / SIZE) ** 2;

function filterOf(dbAt: (hz: number) => number): Float32Array {
  const gains = Array.from({ length: SIZE }, (_, bin) => gainOf(dbAt(hzOf(bin))));
  const response = fft.createComplexArray();
  fft.inverseTransform(response, fft.toComplexArray(gains, undefined));
  return Float32Array.from(gains, (_, at) => tapered(response[2 * ((at + SIZE / 2) % SIZE)], at));
}

function tiltOf(samples: Float32Array): number {
  const octaves = Array.from({ length: Math.floor(OCTAVES) }, (_, index) => ({ index, power: 0 }));
  const spectrum = fft.createComplexArray();
  for (let start = 0; start + SIZE <= samples.length; start += SIZE) {
    fft.realTransform(spectrum, samples.subarray(start, start + SIZE).map(tapered));
    for (let bin = 1; bin < SIZE / 2; bin++) {
      const octave = octaves[Math.floor(Math.log2(hzOf(bin) / LOW_HZ))];
      if (octave) octave.power += (spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2) / bin;
    }
  }
  const middle = (octaves.length - 1) / 2;
  return (
    sumOf(octaves, ({ index, power }) => (index - middle) * toDb(power)) /
    sumOf(octaves, ({ index }) => (index - middle) ** 2)
  );
}

/** A recording's own tilt and bandwidth come much from its microphone, and would give it away. */
export function throughOneMicrophone(samples: Float32Array): Float32Array {
  const tilt = COMMON_TILT - tiltOf(samples);
  const outsideDb = (hz: number) => toDb(1 + (LOW_HZ / hz) ** 4 + (hz / HIGH_HZ) ** 8);
  return convolve(
    samples,
    filterOf((hz) => tilt * octaveOf(hz) - outsideDb(hz)),
  );
}

/** The way from a sleeper to the phone, which changes when either moves: tilt, ripples and echo. */
export function randomPlace(random: Random): Float32Array {
  const tilt = PLACE.tilt * random.noise();
  const [turns, phase] = [random.between(2, 6), random.between(0, 2 * Math.PI)];
  const colour = filterOf(
    (hz) => tilt * octaveOf(hz) + PLACE.rippleDb * Math.sin(turns * octaveOf(hz) + phase),
  );
  const directToEchoDb = random.between(0, PLACE.directToEchoDb);
  return echoed(colour, { ...BEDROOMS[0]!, directToEchoDb }, random);
}
