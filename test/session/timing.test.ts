import { MAX_NIGHT_SEC } from '@/types/records';
import { sumOf } from '@/utils/numbers';

import { BUFFER_SAMPLES, idle } from '../fakes/FakePhone';
import {
  lastReport,
  QUIET,
  sessionOf,
  snoreOnce,
  startedNight,
  stopAndReport,
  tone,
} from '../support/app';

const SNORE = tone(55);

describe('audio that queued up while JavaScript was blocked', () => {
  test.each([5, 40])('for %i s is no gap, and is counted once', async (blockedSec) => {
    const { phone, app } = await startedNight();
    await phone.hear(QUIET, 10);
    await phone.hear(SNORE, 2);
    for (let block = 0; block < 2; block++) await phone.hearLate(...Array(blockedSec).fill(SNORE));
    await phone.hear(QUIET, 8);
    expect(await stopAndReport(app)).toMatchObject({
      elapsedSec: 20 + 2 * blockedSec,
      episodes: [{ startSec: 10, durationSec: 2 + 2 * blockedSec }],
      gaps: [],
    });
  });

  test.each([
    ['the night goes on', (phone) => phone.hear(QUIET, 5)],
    ['a call comes', (phone) => phone.microphone.listener.onBusy()],
    ['Stop comes', () => {}],
  ])('lies after the time that was lost when %s', async (_, next) => {
    const { phone, app } = await startedNight();
    await phone.hear(QUIET, 10);
    phone.advance(60);
    await phone.hearLate(QUIET, SNORE, SNORE, QUIET);
    await next(phone);
    expect(await stopAndReport(app)).toMatchObject({
      gaps: [{ startSec: 10, durationSec: 60, reason: 'noAudio' }],
      episodes: [{ startSec: 71, durationSec: 2 }],
    });
  });
});

test('heartbeats that queued up behind Stop do not cost the last clip', async () => {
  const { phone, app } = await startedNight();
  await phone.hear(QUIET, 2);
  await phone.hear(SNORE, 3);
  let resume;
  phone.storage.beforeOperation = (operation) =>
    operation.startsWith('complete ') && new Promise((resolve) => (resume = resolve));
  const stopped = app.session.stop();
  await idle();
  for (let heartbeat = 0; heartbeat < 20; heartbeat++) phone.heartbeats.call();
  await idle();
  resume();
  await stopped;
  expect((await lastReport(app)).clips).toHaveLength(1);
});

test.each([0.25, 0.9])('a microphone that delivers %d of the time leaves gaps', async (share) => {
  const { phone, app } = await startedNight();
  for (let buffer = 0; buffer < 3000 * share; buffer++) {
    phone.advance(0.1 / share - 0.1);
    await phone.hear(QUIET.subarray(0, BUFFER_SAMPLES));
  }
  await snoreOnce(phone);
  const { episodes, gaps, listenedSec, elapsedSec } = await stopAndReport(app);
  expect(Math.abs(episodes[0].startSec - 302)).toBeLessThanOrEqual(3);
  expect(listenedSec).toBeCloseTo(300 * share + 9);
  expect(listenedSec + sumOf(gaps, (gap) => gap.durationSec)).toBeCloseTo(elapsedSec);
});

// In two hours this adds up to more than a usual crystal's error in fourteen.
test.each([-800, 800])('an audio clock %i ppm off makes no gap and hides none', async (ppm) => {
  const { phone, app } = await startedNight();
  for (let sec = 0; sec < 7200; sec++) {
    phone.advance(ppm / 1e6);
    await phone.hear(QUIET);
  }
  phone.microphone.listener.onBusy();
  await phone.wait(5);
  await phone.hear(QUIET);
  expect((await stopAndReport(app)).gaps).toEqual([
    { startSec: 7200, durationSec: 5, reason: 'microphoneBusy' },
  ]);
});

test('a microphone that is slow to open leaves no gap, and the chime is not analysed', async () => {
  const { phone, app } = await startedNight({ chimesOn: true }, (fake) => {
    const open = fake.microphone.open.bind(fake.microphone);
    fake.microphone.open = (listener) => open(listener).then(() => fake.advance(4));
  });
  await phone.hear(tone(70), 2);
  await phone.hear(QUIET, 10);
  expect(await stopAndReport(app)).toMatchObject({
    night: { endedAt: new Date(phone.nowMs).toISOString() },
    minutes: [{ maxDb: 30 }],
    gaps: [],
  });
});

test('a Stop that waited while the app was suspended still ends the night', async () => {
  const { phone, app } = await startedNight();
  await phone.hear(QUIET, 10);
  phone.advance(3600);
  await phone.tap('stop', 600);
  expect(sessionOf(app).phase).toBe('idle');
});

test('Start begins a new night when the last one passed 14 h with the app suspended', async () => {
  const { phone, app } = await startedNight();
  await snoreOnce(phone);
  phone.advance(24 * 3600);
  await phone.tap('start');
  await phone.hear(QUIET, 5);
  expect(sessionOf(app)).toMatchObject({ phase: 'running', night: { elapsedSec: 5 } });
  expect(await lastReport(app)).toMatchObject({
    elapsedSec: MAX_NIGHT_SEC,
    night: { state: 'finished' },
    episodes: [{}],
  });
});
