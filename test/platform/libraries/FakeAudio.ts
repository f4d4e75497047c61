import { Emitter } from './Emitter';

// The library takes hold of the classes once, and each test has a new module.
let audio: FakeAudio;

/** expo-audio's stream, as patched. */
class FakeStream extends Emitter {
  isStreaming = false;
  /** An engine can die without a word, and `isStreaming` then stays true. */
  delivering = false;
  starts = 0;
  released = false;

  constructor(readonly options: object) {
    super();
    audio.stream = this;
  }

  async start() {
    this.starts++;
    await Promise.resolve();
    if (audio.permission.status !== 'granted') throw new Error('No recording permission');
    if (audio.refusing) {
      this.interrupt();
      throw new Error('The microphone is held by a call or by another app.');
    }
    this.delivering = true;
    this.setStreaming(true);
  }

  stop() {
    this.interrupt();
  }

  release() {
    this.released = true;
  }

  interrupt() {
    this.delivering = false;
    this.setStreaming(false);
  }

  private setStreaming(isStreaming: boolean) {
    if (this.isStreaming === isStreaming) return;
    this.isStreaming = isStreaming;
    this.emit('audioStreamStatus', { isStreaming });
  }
}

class FakePlayer extends Emitter {
  currentStatus = { isLoaded: false, playing: false, isBuffering: false, currentTime: 0 };
  released = false;
  heard = false;

  constructor(
    readonly source: any,
    _updateInterval: number,
    private readonly keepsSessionActive: boolean,
  ) {
    super();
    audio.players.push(this);
    const error = audio.playbackError;
    void Promise.resolve().then(() => this.report(error ? { error } : { isLoaded: true }));
  }

  async seekTo(currentTime: number) {
    this.report({ currentTime });
  }

  play() {
    if (this.released) throw new Error('Cannot use a shared object that was released');
    this.heard = true;
    this.report({ playing: true });
  }

  pause() {
    this.report({ playing: false });
    this.onSilence();
  }

  finish() {
    this.report({ playing: false, didJustFinish: true });
    this.onSilence();
  }

  remove() {}

  release() {
    this.released = true;
  }

  private onSilence() {
    if (!this.keepsSessionActive) audio.dieSilently();
  }

  report(change: object) {
    Object.assign(this.currentStatus, change);
    this.emit('playbackStatusUpdate', { ...this.currentStatus });
  }
}

/** expo-audio's native module, with the ways in which iOS's shared session can end a stream. */
export class FakeAudio {
  static readonly classes = {
    AudioStream: FakeStream,
    AudioPlayer: FakePlayer,
    AudioRecorder: class {},
  };
  stream?: FakeStream;
  readonly players: FakePlayer[] = [];
  mode: object | null = null;
  refusing = false;
  playbackError: string | null = null;
  permission = { status: 'granted', canAskAgain: true };

  constructor() {
    audio = this;
  }

  deliver(samples: Float32Array) {
    if (!this.stream?.delivering) return;
    this.stream.emit('audioStreamBuffer', { data: samples.buffer });
  }

  dieSilently() {
    if (this.stream) this.stream.delivering = false;
  }

  setAudioModeAsync = async (mode: object) => {
    this.mode = mode;
    this.dieSilently();
  };

  getRecordingPermissionsAsync = async () => this.permission;
  requestRecordingPermissionsAsync = async () => this.permission;
}
