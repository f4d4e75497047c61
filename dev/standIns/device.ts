import { isInFront, onFrontChange } from '@/hooks/useInFront';
import type { Device } from '@/types/adapters';

import { changePhone, phone } from './phone';

export const device: Device = {
  battery: async () => phone.getState().battery,
  freeBytes: async () => phone.getState().freeBytes,
  isBatteryOptimised: async () => phone.getState().batteryOptimised,
  async openBatterySettings() {
    if (window.confirm('Phone Settings: let Hushmoon run without battery limits?')) {
      changePhone({ batteryOptimised: false });
    }
  },
  isActive: isInFront,
  onForeground: (listener) => onFrontChange(() => isInFront() && listener()),
};

/**
 * `AppState` follows the page's visibility, so a locked phone hides the page. A change that is made
 * in the phone's Settings ends with a return to the app.
 */
export function followLockAndSettings(): void {
  Object.defineProperty(document, 'visibilityState', {
    get: () => (phone.getState().locked || document.hidden ? 'hidden' : 'visible'),
  });
  phone.subscribe((now, before) => {
    const keys = ['locked', 'microphone', 'notifications', 'batteryOptimised'] as const;
    if (keys.some((key) => now[key] !== before[key])) {
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
