import { TICK_SAMPLES, toTicks } from './ticks';

/** Room for a whole clip, the wait for talk after it and the latest verdict allowed. */
export const RING_TICKS = toTicks(70);
const RING_SAMPLES = RING_TICKS * TICK_SAMPLES;

/** The most that may be written before its ticks are metered. */
export const MAX_WRITE_SAMPLES = toTicks(2) * TICK_SAMPLES;

/** The audio that is still needed, in a ring that lives only in memory. */
export class RecentSound {
  private readonly samples = new Float32Array(RING_SAMPLES);
  private written = 0;
  private forgotten = 0;

  /** How many samples have been written from `tick` on. */
  samplesFrom(tick: number): number {
    return this.written - tick * TICK_SAMPLES;
  }

  write(samples: Float32Array): void {
    const at = this.written % RING_SAMPLES;
    const room = RING_SAMPLES - at;
    if (samples.length <= room) {
      this.samples.set(samples, at);
    } else {
      this.samples.set(samples.subarray(0, room), at);
      this.samples.set(samples.subarray(room));
    }
    this.written += samples.length;
  }

  /** Forgets all audio. The next sample written is the first of `tick`. */
  restartAt(tick: number): void {
    this.forgetBefore(Math.ceil(this.written / TICK_SAMPLES));
    this.written = tick * TICK_SAMPLES;
    this.forgotten = tick;
  }

  forgetBefore(tick: number): void {
    // Newer audio has already taken the place of a long episode's beginning.
    this.forgotten = Math.max(this.forgotten, Math.ceil(this.written / TICK_SAMPLES) - RING_TICKS);
    for (; this.forgotten < tick; this.forgotten++) {
      const from = offsetOf(this.forgotten);
      this.samples.fill(0, from, from + TICK_SAMPLES);
    }
  }

  /** From `tick` on, samples that are not numbers become silence. */
  mend(tick: number): void {
    for (let i = tick * TICK_SAMPLES; i < this.written; i++) {
      if (!Number.isFinite(this.samples[i % RING_SAMPLES])) this.samples[i % RING_SAMPLES] = 0;
    }
  }

  /** Fills `target` with the audio from `tick` on. */
  read(tick: number, target: Float32Array): void {
    const from = offsetOf(tick);
    const head = this.samples.subarray(from, from + target.length);
    target.set(head);
    if (head.length < target.length) {
      target.set(this.samples.subarray(0, target.length - head.length), head.length);
    }
  }
}

function offsetOf(tick: number): number {
  return (tick % RING_TICKS) * TICK_SAMPLES;
}
