import { AppState, Platform } from 'react-native';

import { Emitter } from './Emitter';
import { FakeAudio } from './FakeAudio';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeNightWatch } from './FakeNightWatch';
import { FakeNotifications } from './FakeNotifications';

export const settle = () => new Promise((resolve) => setImmediate(resolve));

const isIphone = Platform.OS === 'ios';

/** A phone's native side. Its JavaScript timers never fire, as when Android is locked. */
export class FakeSystem {
  static current: FakeSystem;

  steadyMs = 1e6;
  readonly audio = new FakeAudio();
  readonly notifications = new FakeNotifications();
  readonly nightWatch: FakeNightWatch = new FakeNightWatch(this);
  readonly files = new FakeFileSystem();
  power = { level: 0.8, state: 1 };
  /** The views that Android was last given to draw. */
  widget: any = null;
  private lastRecordingMs = 0;
  private readonly appState = new Emitter();

  constructor() {
    FakeSystem.current = this;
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
    return isIphone && !this.inFront && this.steadyMs > busyUntilMs + 2000;
  }

  beginCall() {
    this.audio.refusing = true;
    this.audio.stream!.interrupt();
  }

  /** On iOS that wakes the app, and the stream restarts natively. */
  async endCall() {
    this.audio.refusing = false;
    if (isIphone) await this.audio.stream!.start();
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
      if (sound) this.audio.deliver(sound);
      if (this.audio.stream?.delivering) this.lastRecordingMs = this.steadyMs;
      if (this.nightWatch.beating && !this.suspended) this.nightWatch.emit('heartbeat');
      this.notifications.showDue();
      await settle();
    }
  }
}
