import { AppState, Platform } from 'react-native';

import { NightWatch } from '@/modules/night-watch';
import type { Unsubscribe } from '@/types/adapters';

/** Stricter than being in front: no system sheet or Lock Screen covers the app. */
export function isActive(): boolean {
  return AppState.currentState === 'active';
}

export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** iOS suspends a locked app as soon as its audio stops. This leaves it time to save. */
export function linger(): void {
  if (Platform.OS === 'ios') NightWatch.linger();
}
