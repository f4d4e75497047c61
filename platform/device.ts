import { BatteryState, getPowerStateAsync, isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { Paths } from 'expo-file-system';
import { sendIntent } from 'expo-linking';

import type { Device } from '@/types/adapters';

import { isActive, onForeground } from './appState';

export const device: Device = {
  async battery() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    if (batteryLevel < 0 || batteryState === BatteryState.UNKNOWN) return null;
    return { level: batteryLevel, charging: batteryState !== BatteryState.UNPLUGGED };
  },
  freeBytes: async () => Paths.availableDiskSpace,
  isBatteryOptimised: isBatteryOptimizationEnabledAsync,
  // Asking for the exemption directly would need a permission that Google Play restricts.
  openBatterySettings: () => sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
  isActive,
  onForeground,
};
