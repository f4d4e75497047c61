import { attempt } from '@/utils/attempt';

import type { ServiceContext } from './context';

const LOW_BATTERY_LEVEL = 0.3;
const LOW_STORAGE_BYTES = 100e6;

export type StartWarning = 'batteryLow' | 'storageLow';

/** Things about the phone that could cut a night short. None of them prevents Start. */
export function createReadiness({ device }: ServiceContext) {
  return {
    async warnings(): Promise<StartWarning[]> {
      const found: StartWarning[] = [];
      await attempt(async () => {
        const battery = await device.battery();
        if (battery && !battery.charging && battery.level < LOW_BATTERY_LEVEL) {
          found.push('batteryLow');
        }
        if ((await device.freeBytes()) < LOW_STORAGE_BYTES) found.push('storageLow');
      });
      return found;
    },
    isBatteryOptimised: () => device.isBatteryOptimised().catch(() => false),
    openBatterySettings: () => device.openBatterySettings(),
  };
}
