import { SAMPLE_RATE } from '@/types/detection';

const PHASES = 128;
const ZERO_CROSSINGS = 8;
// The filter needs some room to fall before the lower rate's limit.
const PASSBAND = 0.9;

/** A windowed sinc for each place at which an output sample can lie between two inputs. */
function designFilters(cutoff: number, reach: number): Float32Array[] {
  return Array.from({ length: PHASES }, (_, phase) => {
    const taps = Float32Array.from({ length: 2 * reach }, (_, tap) => {
      const distance = tap - (reach - 1) - phase / PHASES;
      const angle = Math.PI * distance * cutoff;
      const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
      return sinc * (1 + Math.cos((Math.PI * distance) / reach));
    });
    const gain = taps.reduce((sum, weight) => sum + weight);
    return taps.map((weight) => weight / gain);
  });
}

/** Brings a stream to 16 kHz at its true level. The result does not depend on buffer sizes. */
export class Resampler {
  private readonly filters: Float32Array[];
  private readonly width: number;
  private unused: Float32Array;
  /** Where the next output lies in `unused`, in 16,000ths of a sample so that nothing drifts. */
  private position = 0;

  constructor(readonly inputRate: number) {
    const cutoff = PASSBAND * Math.min(1, SAMPLE_RATE / inputRate);
    const reach = Math.ceil(ZERO_CROSSINGS / cutoff);
    this.filters = designFilters(cutoff, reach);
    this.width = 2 * reach;
    this.unused = new Float32Array(reach - 1);
  }

  push(samples: Float32Array): Float32Array {
    const { filters, width, inputRate } = this;
    const input = new Float32Array(this.unused.length + samples.length);
    input.set(this.unused);
    input.set(samples, this.unused.length);

    const room = (input.length - width + 1) * SAMPLE_RATE - this.position;
    const output = new Float32Array(Math.max(0, Math.ceil(room / inputRate)));
    for (let i = 0; i < output.length; i++, this.position += inputRate) {
      const first = Math.floor(this.position / SAMPLE_RATE);
      const taps = filters[Math.floor(((this.position % SAMPLE_RATE) * PHASES) / SAMPLE_RATE)]!;
      let sum = 0;
      for (let tap = 0; tap < width; tap++) sum += input[first + tap]! * taps[tap]!;
      output[i] = sum;
    }

    this.unused = input.subarray(Math.floor(this.position / SAMPLE_RATE));
    this.position %= SAMPLE_RATE;
    return output;
  }
}
