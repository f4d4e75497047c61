import type { Detector } from '@/detection/Detector';
import type { Clock } from '@/types/adapters';
import { SAMPLE_RATE } from '@/types/detection';
import { MAX_NIGHT_SEC } from '@/types/records';
import type { PauseReason } from '@/types/state';
import { clamp } from '@/utils/numbers';

// Buffers may come late and in bursts; only a longer silence is a gap.
const STALL_MS = 3000;

/**
 * Accounts for every second of a night as audio or a gap. Samples are the clock while they flow,
 * and the steady clock measures what is missing, so wall time changes no duration.
 */
export class AudioTimeline {
  pause: PauseReason | null = null;
  resumedAtSec = 0;
  private readonly startMs: number;
  private lastAudioMs: number;
  private mutedUntilSec = 0;

  constructor(
    private readonly detector: Detector,
    private readonly clock: Clock,
  ) {
    this.startMs = clock.steadyMs();
    this.lastAudioMs = this.startMs;
  }

  hear(samples: Float32Array): Promise<void> {
    this.markMissingTime(samples.length / SAMPLE_RATE);
    if (this.pause) this.resumedAtSec = this.detector.elapsedSec;
    this.pause = null;
    this.lastAudioMs = this.clock.steadyMs();

    const end = this.samplesUntil(MAX_NIGHT_SEC, samples.length);
    const muted = this.samplesUntil(this.mutedUntilSec, end);
    if (muted > 0) this.detector.skip(muted / SAMPLE_RATE, 'chime');
    return this.detector.push(samples.subarray(muted, end));
  }

  /** Marks a gap up to now, or up to where the audio that has just come begins. */
  markMissingTime(arrivedSec = 0): void {
    const nowMs = this.clock.steadyMs() - arrivedSec * 1000;
    if (nowMs - this.lastAudioMs > STALL_MS) this.pause ??= 'noAudio';
    if (!this.pause) return;
    const nowSec = Math.min(MAX_NIGHT_SEC, (nowMs - this.startMs) / 1000);
    const missingSec = nowSec - this.detector.elapsedSec;
    if (missingSec > 0) this.detector.skip(missingSec, this.pause);
  }

  /** Keeps the app's own sounds away from the detector. */
  muteFor(seconds: number): void {
    this.mutedUntilSec = Math.max(this.mutedUntilSec, this.detector.elapsedSec + seconds);
  }

  private samplesUntil(sec: number, atMost: number): number {
    return clamp(Math.round((sec - this.detector.elapsedSec) * SAMPLE_RATE), 0, atMost);
  }
}
