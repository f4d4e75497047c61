import { SAMPLE_RATE } from '@/types/detection';

/** The whole file as mono at 16 kHz. A browser can decode it only in one piece, in memory. */
export async function decodeAudioFile(file: File): Promise<Float32Array> {
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const buffer = await decoder.decodeAudioData(await file.arrayBuffer()).catch(() => {
    throw new Error(
      `${file.name} is not audio, or is too long for a browser. Try npm run analyze.`,
    );
  });
  const mixer = new OfflineAudioContext(1, buffer.length, SAMPLE_RATE);
  const source = new AudioBufferSourceNode(mixer, { buffer });
  source.connect(mixer.destination);
  source.start();
  return (await mixer.startRendering()).getChannelData(0);
}
