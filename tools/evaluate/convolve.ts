import FFT from 'fft.js';

const SIZE = 16_384;
const fft = new FFT(SIZE);

/** The spectrum of two signals at once, as the real and the imaginary part. */
function spectrumOf(real: Float32Array, imaginary: Float32Array): Float64Array {
  const both = new Float64Array(2 * SIZE);
  for (let i = 0; i < real.length; i++) both[2 * i] = real[i]!;
  for (let i = 0; i < imaginary.length; i++) both[2 * i + 1] = imaginary[i]!;
  const spectrum = new Float64Array(2 * SIZE);
  fft.transform(spectrum, both);
  return spectrum;
}

/** Overlap-add, two blocks to a transform. The response must be shorter than a second. */
export function convolve(samples: Float32Array, response: Float32Array): Float32Array {
  const block = SIZE - response.length + 1;
  const blockAt = (start: number) => samples.subarray(start, start + block);
  const filter = spectrumOf(response, new Float32Array(0));
  const filtered = new Float64Array(2 * SIZE);
  const result = new Float32Array(samples.length + 2 * SIZE);
  for (let start = 0; start < samples.length; start += 2 * block) {
    const spectrum = spectrumOf(blockAt(start), blockAt(start + block));
    for (let i = 0; i < spectrum.length; i += 2) {
      const real = spectrum[i]!;
      spectrum[i] = real * filter[i]! - spectrum[i + 1]! * filter[i + 1]!;
      spectrum[i + 1] = real * filter[i + 1]! + spectrum[i + 1]! * filter[i]!;
    }
    fft.inverseTransform(filtered, spectrum);
    for (let i = 0; i < SIZE; i++) {
      result[start + i]! += filtered[2 * i]!;
      result[start + block + i]! += filtered[2 * i + 1]!;
    }
  }
  return result.subarray(0, samples.length + response.length - 1);
}
