import type { MicrophoneListener } from '@/types/adapters';
import { SAMPLE_RATE } from '@/types/detection';
import { joinSamples } from '@/utils/pcm';

const SLICE = SAMPLE_RATE / 10;
// A prime, so that a steady tone does not cross zero at every probe.
const PROBE_EVERY = 37;
// A real room is never this quiet for this long.
const PAUSE_AFTER = SAMPLE_RATE;
const NONE = new Float32Array();

function isZeros(samples: Float32Array, from: number, to: number): boolean {
  for (let at = from; at < to; at += PROBE_EVERY) if (samples[at]) return false;
  return true;
}

/**
 * Android sends zeros while another app has the microphone, and this turns them into a pause. It
 * only probes a buffer's two ends, so ordinary sound costs a look at two samples.
 */
export class ZeroFilter {
  isPaused = false;
  /** Samples are the night's clock, so zeros that prove too few for a pause are passed on. */
  private held: Float32Array = NONE;

  constructor(private readonly listener: MicrophoneListener) {}

  hear(data: ArrayBuffer): Promise<void> | undefined {
    // Hermes cannot see a native buffer's size. The copy makes it collect them at their true pace.
    const fresh = new Float32Array(data.slice(0));
    const samples = this.held.length > 0 ? joinSamples([this.held, fresh]) : fresh;
    let from = 0;
    let to = samples.length;
    while (from < to && isZeros(samples, from, from + SLICE)) from = Math.min(to, from + SLICE);
    if (from >= PAUSE_AFTER) this.pause();
    if (from === to) {
      this.held = this.isPaused ? NONE : samples;
      return;
    }
    while (to - SLICE > from && isZeros(samples, to - SLICE, to)) to -= SLICE;
    const isWhole = to === samples.length && !this.isPaused;
    const sound = isWhole ? samples : samples.subarray(this.isPaused ? from : 0, to);
    this.held = isWhole ? NONE : samples.subarray(to);
    this.isPaused = false;
    return this.listener.onAudio(sound);
  }

  pause(): void {
    if (this.isPaused) return;
    this.isPaused = true;
    this.listener.onBusy();
  }
}
