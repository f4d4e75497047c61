import type { StoreApi } from 'zustand/vanilla';

import type { PermissionState } from './adapters';
import type { SoundLabel } from './classifier';
import type { GapReason } from './detection';
import type { Factor } from './records';
import type { Settings } from './settings';

export type PauseReason = Exclude<GapReason, 'chime' | 'nudge'>;

export interface ActiveNight {
  id: string;
  state: 'delaying' | 'listening';
  /** Whole seconds. */
  elapsedSec: number;
  delayLeftSec: number;
  listenedMin: number;
  /** The status line. A pause gives its reason. */
  status: 'listening' | 'waiting' | PauseReason;
  snoreCount: number;
  /** HH:mm: when it stops by itself, and the wake chime if that comes first. */
  endsAt: string;
  wakeChime: string | null;
}

export type StartProblem =
  | 'onboarding'
  | 'microphoneDenied'
  | 'microphoneUnavailable'
  | 'detectorUnavailable'
  | 'storageUnavailable';

export interface SessionState {
  phase: 'idle' | 'starting' | 'running' | 'stopping';
  /** Set while running or stopping. */
  night: ActiveNight | null;
  /** Rises as each Start is answered, so that the screens show the night or the problem. */
  startsAnswered: number;
  /** Why the last Start, from a screen or a system surface, began no night. */
  startProblem: StartProblem | null;
  /** An ended night whose Report has not been opened yet. */
  unreadNightId: string | null;
  /** An ended night is waiting in memory because storage refuses it. Saving is retried. */
  savePending: boolean;
}

export interface PermissionsState {
  microphone: PermissionState;
  notifications: PermissionState;
}

export interface PlaybackState {
  clipId: string | null;
  status: 'stopped' | 'playing' | 'paused' | 'failed';
  positionSec: number;
  /** Play all is under way, so the next clip follows this one. */
  playsOn?: boolean;
}

/** The services write these stores and the screens read them. */
export interface Stores {
  session: StoreApi<SessionState>;
  settings: StoreApi<Settings>;
  /** In the user's order, hidden ones included. */
  factors: StoreApi<{ factors: Factor[] }>;
  permissions: StoreApi<PermissionsState>;
  playback: StoreApi<PlaybackState>;
}

export type ReadableStores = { [Name in keyof Stores]: Omit<Stores[Name], 'setState'> };

export interface SoundCheckReading {
  heard: SoundLabel | 'quiet' | 'learning' | 'noSignal' | 'failed';
  levelDb: number;
  roomDb: number;
  /** How far the latest sound stands over the room, as the gate measures it. */
  overRoomDb: number;
  /** The same for the latest try at snoring, and for the loudest sound of any kind. */
  snoreOverRoomDb: number | null;
  loudestOverRoomDb: number;
  /** Since the room was learned. */
  triedSec: number;
}
