import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type {
  Chime,
  LiveStatus,
  NoticeId,
  Nudge,
  PermissionState,
  SurfaceCommand,
} from '@/types/adapters';
import type { WidgetSnapshot } from '@/types/records';

/** What a phone's system keeps outside the app, and so still has after the app is killed. */
export interface PhoneState {
  microphone: PermissionState;
  notifications: PermissionState;
  /** What the user says when the app asks for a permission. */
  answer: 'granted' | 'denied';
  /** A synthesised quiet room takes the place of this computer's microphone. */
  quietRoom: boolean;
  /** A call has taken the microphone. */
  inCall: boolean;
  locked: boolean;
  battery: { level: number; charging: boolean };
  batteryOptimised: boolean;
  freeBytes: number;
  /** How far audio fed at full speed has moved the clock. */
  clockAheadMs: number;
  notices: { id: NoticeId; timeMs: number; sound: Chime | null }[];
  /** When the bedtime reminder first comes. */
  reminderAtMs: number | null;
  lastNudge: (Nudge & { timeMs: number }) | null;
  liveStatus: LiveStatus | null;
  snapshot: WidgetSnapshot;
  /** The language that the app last worded its surfaces in. */
  language: string;
  commands: SurfaceCommand[];
}

export const NEW_PHONE: PhoneState = {
  microphone: 'undetermined',
  notifications: 'undetermined',
  answer: 'granted',
  quietRoom: false,
  inCall: false,
  locked: false,
  battery: { level: 0.8, charging: true },
  batteryOptimised: false,
  freeBytes: 32e9,
  clockAheadMs: 0,
  notices: [],
  reminderAtMs: null,
  lastNudge: null,
  liveStatus: null,
  snapshot: { score: null, nightDate: null },
  language: 'en',
  commands: [],
};

const PHONE_STORAGE_KEY = 'hushmoon-phone';

/** The app's frame and the panel each hold a copy, kept in step through `localStorage`. */
export const phone = createStore(persist(() => NEW_PHONE, { name: PHONE_STORAGE_KEY }));

export function followOtherFrames(): void {
  window.addEventListener('storage', () => void phone.persist.rehydrate());
}

type Change = Partial<PhoneState>;

export function changePhone(change: Change | ((state: PhoneState) => Change)): void {
  // The other frame's last change may not have been announced yet, and must not be written over.
  void phone.persist.rehydrate();
  phone.setState(change);
}

export function phoneTimeMs(): number {
  return Date.now() + phone.getState().clockAheadMs;
}
