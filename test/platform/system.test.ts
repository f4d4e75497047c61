import { newPhone } from './support';

import { i18n } from '@/i18n';

const inMs = (ms: number) => new Date(Date.now() + ms);

describe('notices', () => {
  test('carry their sound on a channel of its own, in the language of the app', async () => {
    const { system, notifier } = newPhone('android');
    await i18n.changeLanguage('ko');
    await notifier.schedule('wake', inMs(60_000), 'wake');
    await notifier.schedule('listeningStopped', inMs(60_000), null);
    const { waiting, channels } = system.notifications;
    expect(waiting.get('wake').content).toMatchObject({
      title: '좋은 아침이에요',
      sound: 'wake.wav',
    });
    expect(channels.get(waiting.get('wake').trigger.channelId).sound).toBe('wake.wav');
    expect(waiting.get('listeningStopped').content.sound).toBe(false);
    expect(channels.get(waiting.get('listeningStopped').trigger.channelId).sound).toBeNull();
  });

  test.each([-5000, 0, 900])('due in %i ms show at once, in place of a waiting one', async (ms) => {
    const { system, notifier } = newPhone('ios');
    await notifier.schedule('wake', inMs(5000), 'wake');
    await notifier.schedule('wake', inMs(ms), null);
    expect(system.notifications.shown.has('wake')).toBe(true);
    await system.pass(10);
    expect(system.notifications.everShown).toEqual(['wake']);
  });

  test('are cancelled whether waiting or shown', async () => {
    const { system, notifier } = newPhone('ios');
    await notifier.schedule('bedtime', inMs(0), null);
    await notifier.schedule('wake', inMs(5000), 'wake');
    await notifier.cancel('bedtime');
    await notifier.cancel('wake');
    await system.pass(10);
    expect(system.notifications.shown.size).toBe(0);
  });
});

test('an "Only this time" that ran out is asked again, but a refusal stands', async () => {
  const { system, permissions } = newPhone('android');
  system.audio.permission = { status: 'denied', canAskAgain: true };
  expect(await permissions.microphone()).toBe('undetermined');
  expect(await permissions.requestMicrophone()).toBe('denied');
  expect(await permissions.microphone()).toBe('denied');
});

test('a full battery counts as charging, and an unknown one says nothing', async () => {
  const { system, device } = newPhone('ios');
  expect(await device.battery()).toEqual({ level: 0.8, charging: false });
  system.power = { batteryLevel: 1, batteryState: 3 };
  expect(await device.battery()).toEqual({ level: 1, charging: true });
  system.power = { batteryLevel: -1, batteryState: 0 };
  expect(await device.battery()).toBeNull();
});

test('the model is loaded once, from a file', async () => {
  const { system, createClassifier } = newPhone('android');
  expect(await createClassifier()).not.toBe(await createClassifier());
  expect(system.modelUrls).toEqual(['file:///snore.tflite']);
});
