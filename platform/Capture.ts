import { AudioModule } from 'expo-audio';

import { NightWatch } from '@/modules/night-watch';
import type { MicrophoneListener } from '@/types/adapters';
import { SAMPLE_RATE } from '@/types/detection';

import { linger } from './appState';
import { ZeroFilter } from './ZeroFilter';

const LATE_AFTER_MS = 1500;
const DEAD_AFTER_MS = 5000;

/** One open expo-audio stream, heard as audio and pauses. The system converts it to 16 kHz. */
export class Capture {
  private readonly stream;
  private readonly subscriptions;
  private readonly filter: ZeroFilter;
  private lingering = false;
  private lastSignOfLifeMs = 0;
  private restarting: Promise<void> | null = null;

  constructor(listener: MicrophoneListener, bufferDurationMs: number) {
    // The duration is an option of our patch.
    const options = { sampleRate: SAMPLE_RATE, channels: 1, encoding: 'float32', bufferDurationMs };
    // Built outside React, whose hook would release it when a screen unmounts.
    this.stream = new AudioModule.AudioStream(options);
    this.filter = new ZeroFilter(listener);
    this.subscriptions = [
      this.stream.addListener('audioStreamBuffer', ({ data }) => this.receive(data)),
      this.stream.addListener('audioStreamStatus', ({ isStreaming }) => {
        if (isStreaming) return void (this.lastSignOfLifeMs = NightWatch.steadyMs());
        this.lingerOnce();
        this.filter.pause();
      }),
    ];
  }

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
    if (this.filter.isPaused) this.restart();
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

  private receive(data: ArrayBuffer): void {
    this.lastSignOfLifeMs = NightWatch.steadyMs();
    this.lingering = false;
    void this.filter.hear(data);
  }

  // Without it a locked iPhone would suspend the app before it could save or restart the stream.
  private lingerOnce(): void {
    if (!this.lingering) linger();
    this.lingering = true;
  }
}
