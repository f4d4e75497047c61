import { Linking, Platform } from 'react-native';

import { loadedModels } from './libraries/fakeNitro';
import { newPhone, testOn } from './support';

import { loadNetwork } from '@/platform/networks';

test('the question about notifications asks for no badge, and its answer stands', async () => {
  const { system, permissions, notifier } = newPhone();
  system.notifications.status = 'undetermined';
  expect(await notifier.permission()).toBe('undetermined');
  expect(await permissions.requestNotifications()).toBe('granted');
  expect(await notifier.permission()).toBe('granted');
  expect(system.notifications.askedFor).toEqual(
    Platform.select({ ios: { allowAlert: true, allowSound: true, allowBadge: false } }),
  );
});

test('after a refusal, the system’s page for the app can be opened', async () => {
  await newPhone().permissions.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

testOn('android')('the battery settings open', async () => {
  await newPhone().device.openBatterySettings();
  expect(Linking.sendIntent.mock.lastCall[0]).toMatch(/IGNORE_BATTERY_OPTIMIZATION_SETTINGS$/);
});

test('an "Only this time" that ran out is asked again, but a refusal stands', async () => {
  const { system, permissions } = newPhone();
  system.audio.permission = { status: 'denied', canAskAgain: true };
  expect(await permissions.microphone()).toBe('undetermined');
  expect(await permissions.requestMicrophone()).toBe('denied');
  expect(await permissions.microphone()).toBe('denied');
});

test('a full battery counts as charging, and an unknown one says nothing', async () => {
  const { system, device } = newPhone();
  expect(await device.battery()).toEqual({ level: 0.8, charging: false });
  system.power = { level: 1, state: 3 };
  expect(await device.battery()).toEqual({ level: 1, charging: true });
  system.power = { level: -1, state: 0 };
  expect(await device.battery()).toBeNull();
});

test('a network is loaded once, from a file, and refuses part of a larger array', async () => {
  await loadNetwork('snore');
  const network = await loadNetwork('snore');
  expect(loadedModels).toEqual(['file:///snore.tflite']);
  const output = await network(Float32Array.of(1, 2, 3, 4));
  expect(() => network(new Float32Array(6).subarray(1, 5))).toThrow();
  expect([...output]).toEqual([2, 4, 6, 8]);
});
