import { SAMPLE_RATE } from '@/types/detection';

// All of these work in place.

const BASS_BELOW_HZ = 320;
/** Leaves the encoder 2 dB of headroom. */
const CEILING = 0.8;
const BLOCK_SAMPLES = 0.004 * SAMPLE_RATE;
const FADE_SAMPLES = 0.02 * SAMPLE_RATE;

interface Tone {
  /** The share of the bass that stays. */
  bass: number;
  gain?: number;
  /** The DC offset to take out. */
  centre?: number;
}

/** A low shelf of the second order. Returns the places where its output passes the ceiling. */
export function turnDownBass(samples: Float32Array, { bass, gain = 1, centre }: Tone): number[] {
  // Butterworth zeros under Butterworth poles, by the bilinear transform.
  const section = (k: number) =>
    [1 + Math.SQRT2 * k + k * k, 2 * (k * k - 1), 1 - Math.SQRT2 * k + k * k] as const;
  const corner = Math.tan((Math.PI * BASS_BELOW_HZ) / SAMPLE_RATE);
  const [zeros, poles] = [section(corner * Math.sqrt(bass)), section(corner)];
  const b0 = (gain * zeros[0]) / poles[0];
  const b1 = (gain * zeros[1]) / poles[0];
  const b2 = (gain * zeros[2]) / poles[0];
  const a1 = poles[1] / poles[0];
  const a2 = poles[2] / poles[0];

  const overs = [];
  const offset = centre ?? samples[0]!;
  const most = CEILING * CEILING;
  let first = 0;
  let second = 0;
  for (let i = 0, n = samples.length; i < n; i++) {
    const input = samples[i]! - offset;
    const output = b0 * input + first;
    first = b1 * input - a1 * output + second;
    second = b2 * input - a2 * output;
    samples[i] = output;
    if (output * output > most) overs.push(i);
  }
  return overs;
}

/** Eases the level down before each of the `overs` and up again after it, so that nothing clips. */
export function limit(samples: Float32Array, overs: number[]): void {
  if (overs.length === 0) return;
  const gains = new Float32Array(Math.ceil(samples.length / BLOCK_SAMPLES) + 1).fill(1);
  for (const at of overs) {
    const block = Math.floor(at / BLOCK_SAMPLES);
    const needed = CEILING / Math.abs(samples[at]!);
    gains[block] = Math.min(gains[block]!, needed);
    gains[block + 1] = Math.min(gains[block + 1]!, needed);
  }
  for (let block = 0; block < gains.length - 1; block++) {
    const from = gains[block]!;
    const step = (gains[block + 1]! - from) / BLOCK_SAMPLES;
    if (from === 1 && step === 0) continue;
    for (let i = 0; i < BLOCK_SAMPLES; i++) samples[block * BLOCK_SAMPLES + i]! *= from + step * i;
  }
}

export function fadeEnds(samples: Float32Array): void {
  for (let i = 0; i < FADE_SAMPLES; i++) {
    samples[i]! *= i / FADE_SAMPLES;
    samples[samples.length - 1 - i]! *= i / FADE_SAMPLES;
  }
}
