import { clamp, sumOf } from './numbers';

export function toPcm16(samples: Float32Array): Int16Array<ArrayBuffer> {
  const pcm = new Int16Array(samples.length);
  for (let i = 0; i < samples.length; i++) pcm[i] = Math.round(clamp(samples[i]!, -1, 1) * 32767);
  return pcm;
}

/** A single buffer is returned as it is. */
export function joinSamples(buffers: Float32Array[]): Float32Array {
  if (buffers.length === 1) return buffers[0]!;
  const joined = new Float32Array(sumOf(buffers, ({ length }) => length));
  let at = 0;
  for (const buffer of buffers) {
    joined.set(buffer, at);
    at += buffer.length;
  }
  return joined;
}

export function meanOf(samples: Float32Array): number {
  let sum = 0;
  for (let i = 0, n = samples.length; i < n; i++) sum += samples[i]!;
  return sum / samples.length;
}

/** The mean square about the mean, since a microphone's DC offset is not sound. */
export function powerOf(samples: Float32Array): number {
  let sum = 0;
  let squares = 0;
  for (let i = 0, n = samples.length; i < n; i++) {
    const sample = samples[i]!;
    sum += sample;
    squares += sample * sample;
  }
  return Math.max(0, squares / samples.length - (sum / samples.length) ** 2);
}
