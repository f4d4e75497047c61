import type { Classifier, Network } from './classifier';
import type { WidgetSnapshot } from './records';

export type Unsubscribe = () => void;
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays. */
  query(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface MicrophoneListener {
  /**
   * Mono float32 at 16 kHz, of any length, copied at once. It never rejects, and only a source
   * that runs faster than real time needs to wait for it.
   */
  onAudio(samples: Float32Array): Promise<void>;
  /** A call or another app has the microphone. The next audio ends the pause. */
  onBusy(): void;
}

export interface Microphone {
  /** Added to RMS dBFS to estimate the sound level in the room. */
  readonly dbOffset: number;
  /**
   * Rejects, holding nothing, if the microphone cannot open. Only a night needs to survive the
   * lock screen. Never called while open.
   */
  open(listener: MicrophoneListener, purpose: 'night' | 'soundCheck'): Promise<void>;
  /** Stops hearing at once. A locked app and its heartbeat run on until `finishing` settles. */
  close(finishing?: Promise<unknown>): Promise<void>;
}

export interface Clock {
  /** Wall time in milliseconds since 1970. It may jump. */
  now(): number;
  /** Milliseconds from any origin. It never jumps, and runs on while the phone sleeps. */
  steadyMs(): number;
  /** About once a second while a night's microphone is open, even when timers are frozen. */
  onHeartbeat(listener: () => void): Unsubscribe;
}

/** Paths are relative, as `folder/name`. Folders are made as needed. */
export interface ClipStore {
  /** Compresses 16 kHz mono samples into a file and returns its size in bytes. */
  encode(path: string, samples: Float32Array): Promise<number>;
  read(path: string): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** The names in a folder, half-written files included; none if the folder is missing. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
}

export interface PlaybackListener {
  onProgress(positionSec: number): void;
  /** Cut short by a fault or the system, as when a call comes or the headphones go. */
  onEnd(cutShort?: boolean): void;
}

export interface ClipPlayer {
  /** Plays a file of the clip store, in place of whatever was playing. */
  play(path: string, fromSec: number, listener: PlaybackListener): Promise<void>;
  /** The listener hears nothing after this. */
  stop(): void;
}

export type Chime = 'bedtime' | 'wake';

/** The most that each bundled sound lasts. */
export const CHIME_SEC: Record<Chime, number> = { bedtime: 1.8, wake: 6 };

export const NUDGE_KINDS = ['sound', 'vibration'] as const;
export const NUDGE_LEVELS = ['low', 'medium', 'high'] as const;
export type NudgeLevel = (typeof NUDGE_LEVELS)[number];

export interface Nudge {
  kind: (typeof NUDGE_KINDS)[number];
  /** A sound's volume, or one to three pulses of a vibration. */
  level: NudgeLevel;
}

/** The most that any nudge lasts. */
export const NUDGE_SEC = 2;

export interface ChimePlayer {
  /** Resolves once the sound has begun, and rejects if it cannot be heard. The microphone stays open. */
  play(chime: Chime): Promise<void>;
  /** Resolves once it has begun, on a locked phone in a night or as a preview outside one. */
  nudge(nudge: Nudge): Promise<void>;
}

export type NoticeId = Chime | 'listeningStopped';

export interface Reminder {
  /** HH:mm, local time. */
  time: string;
  /** It does not come until after this wall time, and then returns without the app's help. */
  quietUntilMs: number | null;
}

/** Local notifications. The adapter words each notice from its id. */
export interface Notifier {
  /** Replaces any notice with this id. A time that is not in the future shows it at once. */
  schedule(id: NoticeId, time: Date, sound: Chime | null): Promise<void>;
  /** Removes the notice, whether it is waiting or already shown. */
  cancel(id: NoticeId): Promise<void>;
  /** Replaces the daily bedtime reminder, waiting or shown. One call at a time. */
  setReminder(reminder: Reminder | null): Promise<void>;
  permission(): Promise<PermissionState>;
}

export interface Permissions {
  microphone(): Promise<PermissionState>;
  requestMicrophone(): Promise<PermissionState>;
  requestNotifications(): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

export interface LiveStatus {
  /** Wall time less the night's elapsed time, so that a system timer survives a clock change. */
  startedAtMs: number;
  /** The wall time at which listening begins. Only while the delay runs. */
  listensAtMs?: number;
  snoreCount: number;
  paused: boolean;
}

export const SURFACE_COMMANDS = ['start', 'stop'] as const;

export interface SurfaceCommand {
  name: (typeof SURFACE_COMMANDS)[number];
  issuedAtMs: number;
}

/** The Lock Screen, widgets, system controls and voice. */
export interface SystemSurfaces {
  /** Called at Start, on each change, on return to the foreground and every few minutes. */
  showLiveStatus(status: LiveStatus): Promise<void>;
  /** Called at Stop, and at launch for what a killed app left behind. */
  endLiveStatus(): Promise<void>;
  /** Called at launch and after each change of the nights or the language. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Returns the stored commands, oldest first, and forgets them. */
  takeCommands(): Promise<SurfaceCommand[]>;
  onCommand(listener: () => void): Unsubscribe;
}

export interface Device {
  /** The level runs from 0 to 1. Null where the system does not tell. */
  battery(): Promise<{ level: number; charging: boolean } | null>;
  freeBytes(): Promise<number>;
  /** True only on an Android phone that may put the app to sleep to save battery. */
  isBatteryOptimised(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
  /** False where the system started the app without showing it, as for a widget. */
  isActive(): boolean;
  onForeground(listener: () => void): Unsubscribe;
}

export interface FileSink {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
  /** Closes and removes a file that could not be completed. */
  discard(): Promise<void>;
}

export interface FileSource {
  readonly sizeBytes: number;
  /** Fewer bytes come back only at the file's end. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** Files in places that the user picks. Null or false means that the user cancelled. */
export interface Documents {
  create(name: string, mimeType: string): Promise<FileSink | null>;
  open(): Promise<FileSource | null>;
  savePdf(name: string, html: string): Promise<boolean>;
}

/** All that differs between a phone, the browser and a test. An entry point hands them in. */
export interface Adapters {
  connect(): Promise<SqlConnection>;
  /** A classifier that has heard nothing yet. */
  createClassifier(): Promise<Classifier>;
  /** The level meter's graph. */
  loadMeter(): Promise<Network>;
  newId(): string;
  sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
  microphone: Microphone;
  clock: Clock;
  clipStore: ClipStore;
  /** What the clip store encodes, for a clip that is saved as a file. The extension has no dot. */
  clipFormat: { mimeType: string; extension: string };
  clipPlayer: ClipPlayer;
  chimePlayer: ChimePlayer;
  notifier: Notifier;
  permissions: Permissions;
  surfaces: SystemSurfaces;
  device: Device;
  documents: Documents;
}
