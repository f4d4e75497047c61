import { createHash, randomUUID } from 'node:crypto';
import { setImmediate as idle } from 'node:timers/promises';

import { openServices } from '@/services';
import { createStores } from '@/stores';
import { ONE_BAND_METER } from '@/tools/simulation/oneBandMeter';
import type {
  Adapters,
  Chime,
  Nudge,
  PermissionState,
  PlaybackListener,
  SurfaceCommand,
} from '@/types/adapters';
import type { Classifier } from '@/types/classifier';
import { SAMPLE_RATE } from '@/types/detection';

import { FakeDocuments } from './FakeDocuments';
import { FakeMicrophone } from './FakeMicrophone';
import { FakeNotifier } from './FakeNotifier';
import { FakeStorage } from './FakeStorage';
import { FakeSurfaces } from './FakeSurfaces';
import { Listeners } from '@/utils/Listeners';
import { scriptedClassifier } from './scriptedClassifier';

/** Resolves once the app has done all that it can without more time or audio. */
export { idle };

/** What a phone delivers at a time. */
export const BUFFER_SAMPLES = SAMPLE_RATE / 10;

/** Everything outside the app's process, so that a test can kill and relaunch the app on it. */
export class FakePhone {
  nowMs = +new Date(2027, 0, 7, 23);
  steadyMs = 0;
  isActive = true;
  microphonePermission: PermissionState = 'granted';
  battery = { level: 1, charging: true };
  playing: { path: string; fromSec: number; listener: PlaybackListener } | null = null;
  /** By default, whatever passes the gate is a snore. */
  createClassifier = async (): Promise<Classifier> => scriptedClassifier(() => 'snore');
  readonly chimesPlayed: { chime: Chime; atMs: number }[] = [];
  readonly nudges: (Nudge & { atMs: number })[] = [];
  readonly microphone = new FakeMicrophone();
  readonly notifier = new FakeNotifier(() => this.nowMs);
  readonly surfaces = new FakeSurfaces();
  readonly documents = new FakeDocuments();
  readonly heartbeats = new Listeners();
  readonly foreground = new Listeners();
  private process = 0;

  private constructor(readonly storage: FakeStorage) {}

  static async create(databaseFile?: Uint8Array): Promise<FakePhone> {
    return new FakePhone(await FakeStorage.create(databaseFile));
  }

  /** Starts the app, ending any earlier run of it without warning. */
  async launch(replacements: Partial<Adapters> = {}) {
    if (this.process++ > 0) this.kill();
    const app = await openServices({ ...this.adapters(), ...replacements }, createStores());
    await idle();
    return app;
  }

  kill() {
    this.process++;
    this.storage.closeDatabase();
    this.microphone.listener = null;
    for (const listeners of [this.heartbeats, this.foreground, this.surfaces.listeners]) {
      listeners.clear();
    }
  }

  /** Sound in the room, delivered a second at a time as the clocks run. */
  async hear(samples: Float32Array, repeats = 1) {
    for (let repeat = 0; repeat < repeats; repeat++) {
      for (let at = 0; at < samples.length; at += SAMPLE_RATE) {
        const buffer = samples.subarray(at, at + SAMPLE_RATE);
        this.advance(buffer.length / SAMPLE_RATE);
        void this.microphone.listener?.onAudio(buffer);
        await this.heartbeat();
      }
    }
  }

  /** Sound that queued up, with the heartbeats, while JavaScript was blocked, and comes all at once. */
  async hearLate(...seconds: Float32Array[]) {
    this.advance(seconds.length);
    for (const second of seconds) {
      await this.heartbeat();
      for (let at = 0; at < SAMPLE_RATE; at += BUFFER_SAMPLES) {
        void this.microphone.listener?.onAudio(second.subarray(at, at + BUFFER_SAMPLES));
        await idle();
      }
    }
  }

  /** Time passes and heartbeats come, but no audio does. */
  async wait(seconds: number, stepSec = 1) {
    for (let waited = 0; waited < seconds; waited += stepSec) {
      this.advance(stepSec);
      await this.heartbeat();
    }
  }

  /** Time passes with the app suspended. */
  advance(seconds: number) {
    this.nowMs += seconds * 1000;
    this.steadyMs += seconds * 1000;
    this.notifier.fireDue();
  }

  async tap(name: SurfaceCommand['name'], secondsAgo = 0) {
    this.surfaces.issue({ name, issuedAtMs: this.nowMs - secondsAgo * 1000 });
    await idle();
  }

  private heartbeat() {
    if (this.microphone.listener || this.microphone.isFinishing) this.heartbeats.call();
    return idle();
  }

  private adapters(): Adapters {
    const { process } = this;
    const { connection, clipStore } = this.storage.adapters(() =>
      process === this.process ? Promise.resolve() : new Promise(() => {}),
    );
    return {
      clipStore,
      clipFormat: { mimeType: 'audio/mp4', extension: 'm4a' },
      microphone: this.microphone,
      notifier: this.notifier,
      surfaces: this.surfaces,
      documents: this.documents,
      connect: async () => connection,
      createClassifier: () => this.createClassifier(),
      loadMeter: async () => ONE_BAND_METER,
      newId: randomUUID,
      sha256: async (bytes) => Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
      clock: {
        now: () => this.nowMs,
        steadyMs: () => this.steadyMs,
        onHeartbeat: this.heartbeats.add,
      },
      clipPlayer: {
        play: async (path, fromSec, listener) => {
          await clipStore.read(path);
          this.playing = { path, fromSec, listener };
        },
        stop: () => (this.playing = null),
      },
      chimePlayer: {
        play: async (chime) => void this.chimesPlayed.push({ chime, atMs: this.nowMs }),
        nudge: async (nudge) => void this.nudges.push({ ...nudge, atMs: this.nowMs }),
      },
      permissions: {
        microphone: async () => this.microphonePermission,
        requestMicrophone: async () => (this.microphonePermission = 'granted'),
        requestNotifications: async () => (this.notifier.state = 'granted'),
        openSettings: async () => {},
      },
      device: {
        battery: async () => this.battery,
        freeBytes: async () => this.storage.freeBytes,
        isBatteryOptimised: async () => false,
        openBatterySettings: async () => {},
        isActive: () => this.isActive,
        onForeground: this.foreground.add,
      },
    };
  }
}
