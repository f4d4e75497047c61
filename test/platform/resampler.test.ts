import { sine } from './support';

import { Resampler } from '@/platform/Resampler';

const peakOf = (samples: Float32Array) => Math.max(...samples.subarray(100).map(Math.abs));

describe.each([8000, 22_050, 44_100, 48_000])('from %i Hz', (rate) => {
  test('a tone keeps its pitch, level and timing', () => {
    const output = new Resampler(rate).push(sine(440, rate));
    const wanted = sine(440, 16_000);
    expect(output.length).toBeGreaterThan(15_970);
    expect(peakOf(output.map((sample, i) => sample - wanted[i]!))).toBeLessThan(0.005);
  });

  test('buffer sizes change nothing', () => {
    const input = sine(440, rate);
    const resampler = new Resampler(rate);
    const pieces: number[] = [];
    for (let at = 0, size = 1; at < input.length; at += size, size = (size * 7) % 1009) {
      pieces.push(...resampler.push(input.subarray(at, at + size)));
    }
    expect(pieces).toEqual([...new Resampler(rate).push(input)]);
  });
});

test('sound too high for 16 kHz does not fold down into the range of a snore', () => {
  expect(peakOf(new Resampler(48_000).push(sine(15_800, 48_000)))).toBeLessThan(0.001);
});
