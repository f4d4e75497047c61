import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '@/types/settings';
import { NOTHING_PLAYING } from '@/services/playback';
import type { Factor } from '@/types/records';
import type { PermissionsState, SessionState, Stores } from '@/types/state';

/** One small store a concern. They are handed to the services, which hold no global state. */
export function createStores(): Stores {
  return {
    session: createStore<SessionState>(() => ({
      phase: 'idle',
      night: null,
      startsAnswered: 0,
      startProblem: null,
      unreadNightId: null,
      savePending: false,
    })),
    settings: createStore(() => DEFAULT_SETTINGS),
    factors: createStore<{ factors: Factor[] }>(() => ({ factors: [] })),
    permissions: createStore<PermissionsState>(() => ({
      microphone: 'undetermined',
      notifications: 'undetermined',
    })),
    playback: createStore(() => NOTHING_PLAYING),
  };
}
