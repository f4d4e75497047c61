import { useCallback, useSyncExternalStore } from 'react';
import type { ExtractState } from 'zustand';

import type { Stores } from '@/types/state';

import { isInFront, onFrontChange } from './useInFront';
import { useServices } from './useServices';

/**
 * Reads part of a store; `select` must not build a new object. Changes made in the background wait
 * until the app is in front again, so a locked phone renders nothing all night.
 */
export function useAppStore<Name extends keyof Stores, T>(
  name: Name,
  select: (state: ExtractState<Stores[Name]>) => T,
): T {
  const store = useServices().stores[name];
  const subscribe = useCallback(
    (notify: () => void) => {
      const notifyInFront = () => isInFront() && notify();
      const subscriptions = [store.subscribe(notifyInFront), onFrontChange(notifyInFront)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () =>
    select(store.getState() as ExtractState<Stores[Name]>),
  );
}
