import { Platform } from 'react-native';

import { Emitter } from './Emitter';

const ACTIVITY_LIFETIME_MS = 8 * 3_600_000;
const LINGER_MS = 30_000;

interface Host {
  inFront: boolean;
  steadyMs: number;
  files: { save(uri: string, bytes: Uint8Array): void };
}

/** Our native module, as its Swift and Kotlin behave. */
export class FakeNightWatch extends Emitter {
  beating = false;
  lingersUntilMs = 0;
  volume = 0.5;
  liveActivitiesOn = true;
  score: any = null;
  lastPcm?: Uint8Array;
  readonly alarms: { uri: string; volume: number }[] = [];
  readonly vibrations: { pulses: number; everyMs: number }[] = [];
  readonly outsideBackups: string[] = [];
  private shown: { card: any; sinceMs: number } | null = null;
  private commands: object[] = [];

  constructor(private readonly host: Host) {
    super();
  }

  /** What the Live Activity or the service's notification shows. */
  get status() {
    const ageMs = this.host.steadyMs - (this.shown?.sinceMs ?? 0);
    const expired = Platform.OS === 'ios' && ageMs >= ACTIVITY_LIFETIME_MS;
    return this.shown && !expired ? this.shown.card : null;
  }

  issue(name: string) {
    this.commands.push({ name, issuedAtMs: Date.now() });
    if (Platform.OS === 'ios') this.linger();
    this.emit('command');
  }

  steadyMs() {
    return this.host.steadyMs;
  }

  async beginNight(card: string) {
    if (Platform.OS === 'android') {
      if (!this.host.inFront) throw new Error('Not allowed to start service');
      this.begin(card);
    }
    this.beating = true;
  }

  async endNight() {
    if (Platform.OS === 'android') this.shown = null;
    this.beating = false;
  }

  async showStatus(card: string) {
    if (this.status) {
      this.shown!.card = JSON.parse(card);
      return 'updated';
    }
    return Platform.OS === 'ios' && (await this.renewStatus(card)) ? 'started' : 'unavailable';
  }

  async renewStatus(card: string) {
    this.onlyOn('ios');
    if (!this.host.inFront || !this.liveActivitiesOn) return false;
    this.begin(card);
    return true;
  }

  async encodeClip(pcm: Uint8Array, sampleRate: number, bitRate: number, uri: string) {
    this.lastPcm = pcm;
    const seconds = pcm.length / 2 / sampleRate;
    this.host.files.save(uri, new Uint8Array(Math.ceil((seconds * bitRate) / 8)));
  }

  async playAlarm(uri: string, volume: number) {
    this.alarms.push({ uri, volume });
  }

  async vibrate(pulses: number, everyMs: number) {
    this.vibrations.push({ pulses, everyMs });
  }

  alarmVolume() {
    return this.volume;
  }

  async saveScore(card: string) {
    this.score = JSON.parse(card);
  }

  async takeCommands() {
    return JSON.stringify(this.commands.splice(0));
  }

  async readScore() {
    this.onlyOn('android');
    return this.score && JSON.stringify(this.score);
  }

  async endStatus() {
    this.onlyOn('ios');
    this.shown = null;
  }

  linger() {
    this.onlyOn('ios');
    this.lingersUntilMs = this.host.steadyMs + LINGER_MS;
  }

  excludeFromBackup(uri: string) {
    this.onlyOn('ios');
    this.outsideBackups.push(uri);
  }

  private begin(card: string) {
    this.shown = { card: JSON.parse(card), sinceMs: this.host.steadyMs };
  }

  private onlyOn(os: string) {
    if (Platform.OS !== os) throw new TypeError('undefined is not a function');
  }
}
