// Importing this file replaces the native libraries, so import it before any adapter.
import { AppState, Platform } from 'react-native';

import { FakeStorage } from '../../fakes/FakeStorage';
import { Emitter } from './Emitter';
import { FakeAudio } from './FakeAudio';
import { fakeFileSystem } from './fakeFileSystem';
import { FakeNightWatch } from './FakeNightWatch';
import { FakeNotifications } from './FakeNotifications';

export const BOTH = ['ios', 'android'] as const;
export type Os = (typeof BOTH)[number];

export const settle = () => new Promise((resolve) => setImmediate(resolve));

let mockSystem: FakeSystem;

/** A phone below the adapters. Its JavaScript timers never fire, as when Android is locked. */
export class FakeSystem {
  steadyMs = 1e6;
  readonly audio = new FakeAudio();
  readonly notifications = new FakeNotifications();
  readonly nightWatch: FakeNightWatch = new FakeNightWatch(this);
  readonly files: ReturnType<typeof fakeFileSystem>;
  power = { batteryLevel: 0.8, batteryState: 1 };
  modelUrls: string[] = [];
  widget: any = null;
  widgetTask: any;
  private lastRecordingMs = 0;
  private readonly appState = new Emitter();

  constructor(readonly os: Os) {
    mockSystem = this;
    this.files = fakeFileSystem(os);
    Object.assign(Platform, { OS: os });
    Object.assign(AppState, {
      currentState: 'active',
      addEventListener: this.appState.addListener.bind(this.appState),
    });
    jest.useFakeTimers({
      now: new Date(2027, 0, 7, 22, 30),
      doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
    });
  }

  get inFront() {
    return AppState.currentState === 'active';
  }

  /** A locked iPhone runs the app only for its audio or a background task, and a moment longer. */
  get suspended() {
    const busyUntilMs = Math.max(this.lastRecordingMs, this.nightWatch.lingersUntilMs);
    return this.os === 'ios' && !this.inFront && this.steadyMs > busyUntilMs + 2000;
  }

  beginCall() {
    this.audio.refusing = true;
    this.audio.stream!.interrupt();
  }

  /** On iOS the stream restarts natively. */
  async endCall() {
    this.audio.refusing = false;
    if (this.os === 'ios') await this.audio.stream!.start();
  }

  async moveApp(state: 'active' | 'background') {
    AppState.currentState = state;
    this.appState.emit('change', state);
    await settle();
  }

  /** Lets time pass, with this second of sound repeated at the microphone. */
  async pass(seconds: number, sound?: Float32Array) {
    for (let second = 0; second < seconds; second++) {
      this.steadyMs += 1000;
      jest.setSystemTime(Date.now() + 1000);
      if (sound) this.audio.deliver(sound, sound.length);
      if (this.audio.stream?.delivering) this.lastRecordingMs = this.steadyMs;
      if (this.nightWatch.beating && !this.suspended) this.nightWatch.emit('heartbeat');
      this.notifications.showDue();
      await settle();
    }
  }
}

/** Each test has a new system, so a mocked library looks its members up on use. */
function mockLive(pick: () => any, fixed: any = {}) {
  return new Proxy(fixed, {
    get(_, key) {
      if (key === '__esModule') return true;
      if (key in fixed) return fixed[key];
      const member = pick()[key];
      return Object.hasOwn(pick(), key) ? member : member?.bind(pick());
    },
  });
}

async function mockConnect() {
  return (await FakeStorage.create()).adapters(async () => {}).connection;
}

jest.mock('expo-audio', () => {
  function AudioStream() {
    return mockSystem.audio.createStream();
  }
  return mockLive(() => mockSystem.audio, { AudioModule: { AudioStream } });
});
jest.mock('expo-notifications', () => mockLive(() => mockSystem.notifications));
jest.mock('expo-file-system', () => mockLive(() => mockSystem.files));
jest.mock('@/modules/night-watch', () => ({ NightWatch: mockLive(() => mockSystem.nightWatch) }));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/app/Documents/SQLite' }));
jest.mock('@/data/expoSqlite', () => ({ connectToExpoSqlite: mockConnect }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/assets/models/snore.tflite', () => 'snore.tflite');
jest.mock('@/assets/sounds/bedtime.wav', () => 'bedtime.wav');
jest.mock('@/assets/sounds/wake.wav', () => 'wake.wav');
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (name: string) => ({
      downloadAsync: async () => ({ localUri: `file:///${name}` }),
    }),
  },
}));
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: async () => mockSystem.power,
}));
jest.mock('expo-print', () => ({
  async printToFileAsync({ html }: { html: string }) {
    const uri = 'file:///app/Caches/Print/1.pdf';
    mockSystem.files.plant(uri, new TextEncoder().encode(html));
    return { uri };
  },
}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: (task: unknown) => (mockSystem.widgetTask = task),
  async requestWidgetUpdate({ renderWidget }: any) {
    mockSystem.widget = await renderWidget({ width: 160, height: 160 });
  },
}));
// Hears a snore in any sound. Like the library, it reuses its output and ignores a wrong input.
jest.mock('react-native-fast-tflite', () => ({
  async loadTensorflowModel({ url }: { url: string }) {
    mockSystem.modelUrls.push(url);
    const output = new Float32Array(3);
    return {
      inputs: [{ shape: [1, 16_000] }],
      runSync([input]: ArrayBuffer[]) {
        output.set(input!.byteLength === 64_000 ? [0.998, 0.001, 0.001] : [0, 0, 1]);
        return [output.buffer];
      },
    };
  },
}));
