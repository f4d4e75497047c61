import type { Detector } from '@/detection/Detector';
import type { Clock } from '@/types/adapters';
import { SAMPLE_RATE } from '@/types/detection';
import { attempt } from '@/utils/attempt';
import { clamp } from '@/utils/numbers';
import { joinSamples } from '@/utils/pcm';

/** Audio that is further than this behind the steady clock is late. */
const LATE_MS = 3000;
/** Buffers that queued up while JavaScript was blocked have all come within this time. */
const CATCH_UP_MS = 1000;
/** The microphone's own clock may run this much slower without any audio being lost. */
const MAX_DRIFT = 0.001;
const ECHO_SEC = 0.4;

/** Reports show nudges. Every other sound of the app's own is stored as a chime. */
type OwnSound = 'chime' | 'nudge';

/**
 * Accounts for every second of a night as audio or a gap. Samples are the clock while they flow,
 * and the steady clock measures what is missing, so wall time changes no duration.
 */
export class AudioIntake {
  pause: 'microphoneBusy' | 'noAudio' | null = null;
  resumedAtSec = 0;
  /** How far the audio and gaps so far reach on the steady clock. */
  private reachedMs: number;
  private lateSinceMs: number | null = null;
  /** Late audio waits here until it is known whether a gap lies before it. */
  private readonly held: Float32Array[] = [];
  private mutedUntilMs = -Infinity;
  private mutedBy: OwnSound = 'chime';

  constructor(
    private readonly detector: Detector,
    private readonly clock: Clock,
    private readonly schedule: { readonly endSec: number },
  ) {
    this.reachedMs = clock.steadyMs();
  }

  /** The night has reached its end, even if the app was suspended and has yet to see that. */
  get isOver(): boolean {
    return this.clock.steadyMs() - this.reachedMs >= this.leftSec * 1000;
  }

  hear(samples: Float32Array): Promise<void> | undefined {
    this.reachedMs += msOf(samples);
    if (this.mayCatchUp()) return void this.held.push(samples.slice());
    this.held.push(samples);
    return this.settle();
  }

  checkForGap(): void {
    if (!this.mayCatchUp()) void this.settle();
  }

  loseMicrophone(): void {
    if (this.held.length > 0) void this.settle();
    this.pause = 'microphoneBusy';
  }

  /** Waits no longer: what is missing becomes a gap, and the audio that has come follows it. */
  settle(): Promise<void> | undefined {
    const nowMs = this.clock.steadyMs();
    const missingMs = nowMs - this.reachedMs;
    this.lateSinceMs = null;
    if (missingMs > LATE_MS) this.pause ??= 'noAudio';
    if (this.pause) {
      this.detector.skip(Math.min(missingMs / 1000, this.leftSec), this.pause);
      this.reachedMs = nowMs;
    }
    if (this.held.length === 0) return;

    if (this.pause) this.resumedAtSec = this.detector.elapsedSec;
    this.pause = null;
    const samples = joinSamples(this.held.splice(0));
    const startMs = this.reachedMs - msOf(samples);
    this.reachedMs = Math.min(nowMs, this.reachedMs + MAX_DRIFT * msOf(samples));
    return this.analyse(samples, (this.mutedUntilMs - startMs) / 1000);
  }

  /** Keeps the app's own sounds away from the detector. */
  muteFor(seconds: number, sound: OwnSound = 'chime'): void {
    const untilMs = this.clock.steadyMs() + (seconds + ECHO_SEC) * 1000;
    if (untilMs < this.mutedUntilMs) return;
    this.mutedUntilMs = untilMs;
    this.mutedBy = sound;
  }

  /** Plays a sound while muted, and says whether it began. */
  async playUnheard(play: () => Promise<void>, seconds: number, sound?: OwnSound) {
    this.muteFor(seconds);
    const begun = await attempt(play);
    // Again, since it may have begun late. A nudge that never began is not stored as one.
    if (begun) this.muteFor(seconds, sound);
    return begun;
  }

  private get leftSec(): number {
    return this.schedule.endSec - this.detector.elapsedSec;
  }

  private mayCatchUp(): boolean {
    const nowMs = this.clock.steadyMs();
    if (nowMs - this.reachedMs <= LATE_MS) return false;
    this.lateSinceMs ??= nowMs;
    return nowMs - this.lateSinceMs < CATCH_UP_MS;
  }

  private analyse(samples: Float32Array, mutedSec: number): Promise<void> {
    const end = clamp(Math.round(this.leftSec * SAMPLE_RATE), 0, samples.length);
    const muted = clamp(Math.round(mutedSec * SAMPLE_RATE), 0, end);
    if (end - muted === samples.length) return this.detector.push(samples);
    this.detector.skip(muted / SAMPLE_RATE, this.mutedBy);
    return this.detector.push(samples.subarray(muted, end));
  }
}

function msOf(samples: Float32Array): number {
  return (1000 * samples.length) / SAMPLE_RATE;
}
