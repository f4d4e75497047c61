import { AudioModule, type AudioStreamBuffer } from 'expo-audio';

import { NightWatch } from '@/modules/night-watch';
import type { MicrophoneListener } from '@/types/adapters';
import { SAMPLE_RATE } from '@/types/detection';

import { linger } from './appState';
import { Resampler } from './Resampler';

// A real room is never this quiet for this long: Android has given the microphone to another app.
const MUTED_AFTER_SAMPLES = SAMPLE_RATE;
const LATE_AFTER_MS = 1000;
const DEAD_AFTER_MS = 5000;

/** One open expo-audio stream, heard as 16 kHz audio and pauses. */
export class Capture {
  // Built outside React, whose hook would release it when a screen unmounts.
  private readonly stream = new AudioModule.AudioStream({
    sampleRate: SAMPLE_RATE,
    channels: 1,
    encoding: 'float32',
  });
  private readonly subscriptions = [
    this.stream.addListener('audioStreamBuffer', (buffer) => this.receive(buffer)),
    this.stream.addListener('audioStreamStatus', ({ isStreaming }) => {
      if (isStreaming) return;
      this.lingerOnce();
      this.reportBusy();
    }),
  ];
  private resampler: Resampler | null = null;
  private zerosInARow = 0;
  private busy = false;
  private lingering = false;
  private lastSignOfLifeMs = 0;
  private restarting: Promise<void> | null = null;

  constructor(private readonly listener: MicrophoneListener) {}

  start(): Promise<void> {
    this.lastSignOfLifeMs = NightWatch.steadyMs();
    return this.stream.start();
  }

  /** A dead stream may still say that it is streaming, so only its buffers count. */
  restartIfDead(): void {
    const silentMs = NightWatch.steadyMs() - this.lastSignOfLifeMs;
    if (silentMs >= LATE_AFTER_MS) this.lingerOnce();
    if (silentMs >= DEAD_AFTER_MS) this.restart();
  }

  /** In front, the system grants what it may have refused to a locked phone. */
  restartUnlessHearing(): void {
    if (this.busy) this.restart();
    else this.restartIfDead();
  }

  async stop(): Promise<void> {
    for (const subscription of this.subscriptions) subscription.remove();
    await this.restarting;
    try {
      this.stream.stop();
    } finally {
      this.stream.release();
    }
  }

  // The patched `start` rebuilds a started stream. `stop` would give up iOS's audio session, and
  // with it the news that a call has ended.
  private restart(): void {
    const done = () => void (this.restarting = null);
    // A refusal is normal during a call, and a later heartbeat tries again.
    this.restarting ??= this.start().then(done, done);
  }

  private receive({ data, sampleRate }: AudioStreamBuffer): void {
    this.lastSignOfLifeMs = NightWatch.steadyMs();
    this.lingering = false;
    const raw = new Float32Array(data);
    if (raw.every((sample) => sample === 0)) {
      this.zerosInARow += Math.round((raw.length * SAMPLE_RATE) / sampleRate);
      if (this.zerosInARow >= MUTED_AFTER_SAMPLES) this.reportBusy();
      return;
    }
    // Samples are the night's clock, so zeros too few for a pause are passed on.
    if (this.zerosInARow > 0 && !this.busy) {
      void this.listener.onAudio(new Float32Array(this.zerosInARow));
    }
    this.zerosInARow = 0;
    this.busy = false;
    void this.listener.onAudio(this.toAppRate(raw, sampleRate));
  }

  private toAppRate(raw: Float32Array, sampleRate: number): Float32Array {
    // Hermes cannot see a native buffer's size. The copy makes it collect them at their true pace.
    if (sampleRate === SAMPLE_RATE) return raw.slice();
    if (this.resampler?.inputRate !== sampleRate) this.resampler = new Resampler(sampleRate);
    return this.resampler.push(raw);
  }

  private reportBusy(): void {
    if (this.busy) return;
    this.busy = true;
    this.listener.onBusy();
  }

  // Without it a locked iPhone would suspend the app before it could save or restart the stream.
  private lingerOnce(): void {
    if (!this.lingering) linger();
    this.lingering = true;
  }
}
