import { attempt } from '@/utils/attempt';

import type { ServiceContext } from './context';

export type Access = ReturnType<typeof createAccess>;

/** Keeps the permissions store in step with the system. */
export function createAccess({ permissions, notifier, stores }: ServiceContext) {
  const store = stores.permissions;

  async function refreshMicrophone(): Promise<void> {
    await attempt(async () => store.setState({ microphone: await permissions.microphone() }));
  }

  /** Waits for the microphone's answer alone, so that a slow notifier holds nothing up. */
  function refresh(): Promise<void> {
    void attempt(async () => store.setState({ notifications: await notifier.permission() }));
    return refreshMicrophone();
  }

  /** Shows the system's question if it is still open, and says whether we may listen. */
  async function requestMicrophone(): Promise<boolean> {
    await refreshMicrophone();
    if (store.getState().microphone === 'undetermined') {
      await attempt(async () =>
        store.setState({ microphone: await permissions.requestMicrophone() }),
      );
    }
    return store.getState().microphone === 'granted';
  }

  async function requestNotifications(): Promise<void> {
    await attempt(async () =>
      store.setState({ notifications: await permissions.requestNotifications() }),
    );
  }

  return {
    refresh,
    refreshMicrophone,
    requestMicrophone,
    requestNotifications,
    openSettings: () => permissions.openSettings(),
  };
}
