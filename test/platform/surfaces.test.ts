import { sessionOf } from '../support/app';
import { launchedPhone, newPhone, settle, testOn } from './support';

const HOUR_MS = 3_600_000;
const STATUS = { startedAtMs: 0, snoreCount: 3, paused: false };

test('a Start that overtakes the app waits until it is in front', async () => {
  const { system, app } = await launchedPhone();
  await system.moveApp('background');
  system.nightWatch.issue('start');
  await system.pass(1);
  expect(sessionOf(app)).toMatchObject({ phase: 'idle', startProblem: null });
  await system.moveApp('active');
  expect(sessionOf(app).phase).toBe('running');
});

test('a Start whose app never came to the front goes stale', async () => {
  const { system } = await launchedPhone();
  await system.moveApp('background');
  system.nightWatch.issue('start');
  await system.pass(600);
  await system.moveApp('active');
  expect(system.audio.stream).toBeUndefined();
});

test('a Start given by voice before the app has launched is taken once', async () => {
  const { system, surfaces } = newPhone();
  system.nightWatch.issue('start');
  expect(await surfaces.takeCommands()).toEqual([{ name: 'start', issuedAtMs: Date.now() }]);
  expect(await surfaces.takeCommands()).toEqual([]);
});

test('the Lock Screen counts the delay down, and only then says Listening', async () => {
  const { system, microphone, surfaces } = newPhone();
  await microphone.open({ onAudio: async () => {}, onBusy() {} }, 'night');
  await surfaces.showLiveStatus({ ...STATUS, listensAtMs: 900_000 });
  expect(system.nightWatch.status).toMatchObject({
    title: 'Time to fall asleep',
    listensAtMs: 900_000,
  });
  await surfaces.showLiveStatus(STATUS);
  expect(system.nightWatch.status).toMatchObject({ title: 'Listening', listensAtMs: null });
});

describe('the Live Activity', () => {
  testOn('ios')(
    'gives way to one silent notice after 8 hours, and returns with the app',
    async () => {
      const { system, surfaces } = newPhone();
      await surfaces.showLiveStatus(STATUS);
      await system.moveApp('background');
      for (let hour = 1; hour <= 10; hour++) {
        system.steadyMs += HOUR_MS;
        await surfaces.showLiveStatus(STATUS);
        expect(system.notifications.everShown).toHaveLength(hour < 8 ? 0 : 1);
      }
      expect(system.notifications.shown.get('stopNight').content.sound).toBe(false);

      await system.moveApp('active');
      await surfaces.showLiveStatus(STATUS);
      expect(system.nightWatch.status.detail).toBe('Snore count: 3');
      expect(system.notifications.shown.size).toBe(0);
    },
  );

  testOn('ios')('gets 8 more hours when the app is opened in the night', async () => {
    const { system, surfaces } = newPhone();
    await surfaces.showLiveStatus(STATUS);
    system.steadyMs += 4 * HOUR_MS;
    await surfaces.showLiveStatus(STATUS);
    system.steadyMs += 7 * HOUR_MS;
    expect(system.nightWatch.status).not.toBeNull();
  });

  testOn('ios')('stays if the phone is locked just as it is being renewed', async () => {
    const { system, surfaces } = newPhone();
    await surfaces.showLiveStatus(STATUS);
    system.steadyMs += 4 * HOUR_MS;
    jest.spyOn(system.nightWatch, 'renewStatus').mockResolvedValue(false);
    await surfaces.showLiveStatus({ ...STATUS, snoreCount: 4 });
    expect(system.nightWatch.status.detail).toBe('Snore count: 4');
    expect(system.notifications.everShown).toEqual([]);
  });

  testOn('ios')('may be turned off: the night runs, and the notice stops it', async () => {
    const { system, app } = await launchedPhone();
    system.nightWatch.liveActivitiesOn = false;
    await app.session.start();
    await system.moveApp('background');
    expect(sessionOf(app).phase).toBe('running');
    system.notifications.tapAction('stopNight');
    await settle();
    expect(sessionOf(app).phase).toBe('idle');
    expect(system.notifications.shown.size).toBe(0);
  });
});
