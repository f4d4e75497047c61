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
