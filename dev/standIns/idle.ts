import { EVERY_SOUND_A_SNORE } from '@/tools/simulation/listen';
import { ONE_BAND_METER } from '@/tools/simulation/oneBandMeter';
import type { Adapters } from '@/types/adapters';

const nothing = async () => {};
const never = () => () => {};
const granted = async () => 'granted' as const;

/** A phone that allows everything and does nothing. A benchmark replaces the parts that it times. */
export const idleAdapters: Omit<Adapters, 'connect' | 'sha256' | 'newId'> = {
  createClassifier: async () => EVERY_SOUND_A_SNORE,
  loadMeter: async () => ONE_BAND_METER,
  microphone: { dbOffset: 100, open: nothing, close: nothing },
  clock: { now: Date.now, steadyMs: Date.now, onHeartbeat: never },
  clipStore: {
    encode: async () => 0,
    read: async () => new Uint8Array(),
    write: nothing,
    list: async () => [],
    remove: nothing,
  },
  clipFormat: { mimeType: 'audio/mp4', extension: 'm4a' },
  clipPlayer: { play: nothing, stop: nothing },
  chimePlayer: { play: nothing, nudge: nothing },
  notifier: { schedule: nothing, cancel: nothing, setReminder: nothing, permission: granted },
  permissions: {
    microphone: granted,
    requestMicrophone: granted,
    requestNotifications: granted,
    openSettings: nothing,
  },
  surfaces: {
    showLiveStatus: nothing,
    endLiveStatus: nothing,
    publishSnapshot: nothing,
    takeCommands: async () => [],
    onCommand: never,
  },
  device: {
    battery: async () => null,
    freeBytes: async () => Infinity,
    isBatteryOptimised: async () => false,
    openBatterySettings: nothing,
    isActive: () => true,
    onForeground: never,
  },
  documents: { create: async () => null, open: async () => null, savePdf: async () => false },
};
