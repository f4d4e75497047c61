import { sumOf } from '@/utils/numbers';

import { idle } from '../fakes/FakePhone';
import { scriptedClassifier } from '../fakes/scriptedClassifier';
import {
  lastReport,
  QUIET,
  sessionOf,
  snoreOnce,
  startedNight,
  stopAndReport,
} from '../support/app';
import { expectConsistentStorage, silenceWarnings } from '../support/faults';

silenceWarnings();

const never = () => new Promise(() => {});

async function stopWithHeartbeats(phone, app) {
  const stopped = app.session.stop();
  await phone.wait(20);
  await stopped;
  expect(phone.microphone.listener).toBeNull();
  return lastReport(app);
}

describe('full storage', () => {
  test.each([
    ['that refuses a file', (storage) => (storage.filesFull = true)],
    ['that is only nearly full', (storage) => (storage.freeBytes = 1e6)],
  ])('%s stops clips and keeps the score', async (_, fill) => {
    const { phone, app } = await startedNight();
    await snoreOnce(phone);
    await phone.hear(QUIET, 15);
    fill(phone.storage);
    await snoreOnce(phone);
    await phone.hear(QUIET, 1800);
    expect(await stopAndReport(app)).toMatchObject({
      night: { score: 20 },
      episodes: [{}, { clipId: null }],
      clips: [{}],
    });
    await expectConsistentStorage(phone, app);
  });

  test('costs no clip already kept, and there are never more than 20 afterwards', async () => {
    const { phone, app } = await startedNight();
    for (let count = 0; count < 50; count++) {
      phone.storage.filesFull = count >= 20 && count < 25;
      await snoreOnce(phone, 45 + count);
    }
    expect((await stopAndReport(app)).clips).toHaveLength(20);
    await expectConsistentStorage(phone, app);
  });
});

describe('a failed database write', () => {
  test('during the night is retried within seconds', async () => {
    const { phone } = await startedNight();
    phone.storage.databaseFull = true;
    await phone.hear(QUIET, 100);
    phone.storage.databaseFull = false;
    await phone.hear(QUIET, 2);
    expect((await lastReport(await phone.launch())).elapsedSec).toBeGreaterThan(100);
  });

  test.each([
    ['on return to the app', (phone) => phone.foreground.call()],
    ['before the next night', (_, app) => app.session.start()],
  ])('at Stop frees the microphone and is retried %s', async (_, prompt) => {
    const { phone, app } = await startedNight();
    await snoreOnce(phone);
    phone.storage.databaseFull = true;
    await app.session.stop();
    expect(sessionOf(app)).toMatchObject({ phase: 'idle', savePending: true });
    expect(phone.microphone.listener).toBeNull();

    phone.storage.databaseFull = false;
    await prompt(phone, app);
    await idle();
    expect(sessionOf(app).savePending).toBe(false);
    expect(await lastReport(app)).toMatchObject({ night: { state: 'finished' }, clips: [{}] });
  });
});

describe('a classifier', () => {
  test.each([
    ['that throws', () => Promise.reject(new Error('broken'))],
    ['that hangs', never],
  ])('%s says so and leaves gaps, never quiet, and the night goes on', async (_, script) => {
    const { phone, app } = await startedNight({}, (fake) => {
      fake.createClassifier = async () => scriptedClassifier(script);
    });
    await phone.hear(QUIET, 58);
    await snoreOnce(phone, 55, 20);
    expect(sessionOf(app)).toMatchObject({ phase: 'running', night: { status: 'detectorFailed' } });
    expect(phone.surfaces.liveStatus.paused).toBe(true);
    const { night, gaps, listenedSec, elapsedSec } = await stopWithHeartbeats(phone, app);
    const failedSec = sumOf(
      gaps.filter(({ reason }) => reason === 'detectorFailed'),
      (gap) => gap.durationSec,
    );
    expect(night.state).toBe('finished');
    expect(failedSec).toBeGreaterThanOrEqual(20);
    expect(listenedSec + failedSec).toBeCloseTo(elapsedSec);
  });
});

test('a slow encoder is handed only the 20 clips that are still wanted', async () => {
  const { phone, app } = await startedNight();
  let resume;
  const stall = new Promise((resolve) => (resume = resolve));
  const created = [];
  phone.storage.beforeOperation = (operation) =>
    operation.startsWith('create ') && created.push(operation) && stall;
  for (let count = 0; count < 45; count++) await snoreOnce(phone, 45 + count);
  resume();
  const { episodes, clips } = await stopAndReport(app);
  expect([episodes.length, created.length, clips.length, clips[0].peakDb]).toEqual([
    45, 21, 20, 70,
  ]);
});

test('an encoder that outlasts Stop neither holds it up nor leaves a file', async () => {
  const { phone, app } = await startedNight();
  let resume;
  phone.storage.beforeOperation = (operation) =>
    operation.startsWith('complete ') && new Promise((resolve) => (resume = resolve));
  await snoreOnce(phone);
  expect(await stopWithHeartbeats(phone, app)).toMatchObject({ episodes: [{}], clips: [] });
  resume();
  await idle();
  expect(phone.storage.files.size).toBe(0);
});

test('a notifier that hangs is not asked again and again, and Stop still works', async () => {
  const schedule = jest.fn(never);
  const { phone, app } = await startedNight(
    { chimesOn: true, wakeChime: '23:05' },
    ({ notifier }) => (notifier.schedule = schedule),
  );
  await phone.hear(QUIET, 600);
  expect(schedule).toHaveBeenCalledTimes(3);
  expect((await stopWithHeartbeats(phone, app)).night.state).toBe('finished');
});
