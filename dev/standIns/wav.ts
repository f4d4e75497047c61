import { SAMPLE_RATE } from '@/types/detection';
import { toPcm16 } from '@/utils/pcm';

/** A 16-bit mono WAV file. */
export function wavOf(samples: Float32Array): Blob {
  const pcm = toPcm16(samples);
  const [format, channels, sampleBytes] = [1, 1, pcm.BYTES_PER_ELEMENT];
  return new Blob([
    'RIFF',
    Uint32Array.of(36 + pcm.byteLength),
    'WAVEfmt ',
    Uint32Array.of(16),
    Uint16Array.of(format, channels),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * sampleBytes),
    Uint16Array.of(sampleBytes, 8 * sampleBytes),
    'data',
    Uint32Array.of(pcm.byteLength),
    pcm,
  ]);
}
