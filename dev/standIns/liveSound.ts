import { chunksOf, toSamples } from '@/tools/simulation/sounds';
import { SAMPLE_RATE } from '@/types/detection';

export const BUFFER_SEC = 0.1;

/** Starts delivering sound in real time, and resolves with the way to stop. */
type LiveSound = (deliver: (samples: Float32Array) => void) => Promise<() => void>;

const CAPTURE_WORKLET = `
registerProcessor('capture', class extends AudioWorkletProcessor {
  buffer = new Float32Array(${toSamples(BUFFER_SEC)});
  filled = 0;
  process([[samples = []]]) {
    for (const sample of samples) {
      this.buffer[this.filled++] = sample;
      if (this.filled < this.buffer.length) continue;
      this.port.postMessage(this.buffer);
      this.filled = 0;
    }
    return true;
  }
});`;

/** The detector compares levels, so the browser must leave the sound as it is. */
export function openRawStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const hearComputer: LiveSound = async (deliver) => {
  const stream = await openRawStream();
  // Nothing here needs low latency, and larger buffers drop less on a busy computer.
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'playback' });
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(CAPTURE_WORKLET)}`,
  );
  const capture = new AudioWorkletNode(context, 'capture', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  capture.port.onmessage = ({ data }: MessageEvent<Float32Array>) => deliver(data);
  context.createMediaStreamSource(stream).connect(capture);
  return () => {
    capture.port.close();
    closeStream(stream);
    void context.close();
  };
};

export const hearQuietRoom: LiveSound = async (deliver) => {
  const room = chunksOf({ seconds: Infinity }, BUFFER_SEC);
  let heardUntilMs = performance.now();
  const timer = setInterval(() => {
    for (; heardUntilMs < performance.now(); heardUntilMs += BUFFER_SEC * 1000) {
      const { value } = room.next();
      if (value) deliver(value);
    }
  }, BUFFER_SEC * 1000);
  return () => clearInterval(timer);
};
