import { MAX_NIGHT_SEC } from '@/types/records';

import { FakePhone, idle } from '../fakes/FakePhone';
import {
  freshApp,
  lastReport,
  QUIET,
  sessionOf,
  snoreOnce,
  startedNight,
  stopAndReport,
  tone,
} from '../support/app';
import { expectConsistentStorage, silenceWarnings } from '../support/faults';

silenceWarnings();

describe('a night', () => {
  test('goes from Start to a scored, unread Report with a clip', async () => {
    const { phone, app } = await startedNight();
    expect(sessionOf(app)).toMatchObject({ phase: 'running', night: { state: 'listening' } });
    await phone.hear(QUIET, 1620 - 7);
    await snoreOnce(phone, 55, 180);
    expect(sessionOf(app).night.snoreCount).toBe(1);

    const { night, episodes, clips } = await stopAndReport(app);
    expect(night).toMatchObject({
      state: 'finished',
      listenedMin: 30,
      snoreMin: 3,
      snorePct: 10,
      meanDb: 55,
      score: 40,
    });
    expect(clips).toMatchObject([{ episodeId: episodes[0].id, durationSec: 30, peakDb: 55 }]);
    expect(sessionOf(app)).toMatchObject({ phase: 'idle', night: null, unreadNightId: night.id });
    expect(phone.microphone.listener).toBeNull();
    expect(phone.heartbeats.size).toBe(0);
    await expectConsistentStorage(phone, app);
  });

  test('acceptance check 3: a 15 min delay counts down to 0, then it is listening', async () => {
    const { phone, app } = await startedNight({ delayMin: 15 });
    expect(sessionOf(app).night).toMatchObject({ state: 'delaying', delayLeftSec: 900 });
    expect(phone.storage.rows('SELECT state FROM recordings')).toEqual([['delaying']]);
    await snoreOnce(phone, 60, 3);
    await phone.hear(QUIET, 889);
    expect(sessionOf(app).night).toMatchObject({ state: 'delaying', delayLeftSec: 1 });
    await phone.hear(QUIET);
    expect(sessionOf(app).night).toMatchObject({
      state: 'listening',
      delayLeftSec: 0,
      status: 'listening',
    });
    await phone.hear(QUIET, 20);
    expect(phone.storage.rows('SELECT state FROM recordings')).toEqual([['listening']]);
    expect(await stopAndReport(app)).toMatchObject({
      listenedSec: 20,
      episodes: [],
      night: { score: null },
    });
  });

  test('acceptance check 10: after a force-quit it is interrupted, ending at its last save', async () => {
    const { phone } = await startedNight();
    const startMs = phone.nowMs;
    await snoreOnce(phone, 55, 10);
    await phone.hear(QUIET, 20);
    phone.kill();
    phone.advance(3600);

    const app = await phone.launch();
    const { night, episodes, clips } = await lastReport(app);
    expect(night).toMatchObject({
      state: 'interrupted',
      endedAt: new Date(startMs + 30_000).toISOString(),
    });
    expect([episodes.length, clips.length]).toEqual([1, 1]);
    expect(sessionOf(app)).toMatchObject({ phase: 'idle', unreadNightId: night.id });
  });

  test('says "Listening" at first and for 10 s after a sound', async () => {
    const { phone, app } = await startedNight();
    const statusAfter = async (sound, seconds) => {
      await phone.hear(sound, seconds);
      return sessionOf(app).night.status;
    };
    expect(await statusAfter(QUIET, 9)).toBe('listening');
    expect(await statusAfter(QUIET, 1)).toBe('waiting');
    expect(await statusAfter(tone(50), 1)).toBe('listening');
    expect(await statusAfter(QUIET, 9)).toBe('listening');
    expect(await statusAfter(QUIET, 1)).toBe('waiting');
  });

  test('is the only one, however Start and Stop are tapped', async () => {
    const { phone, app } = await freshApp();
    await Promise.all([app.session.start(), app.session.start()]);
    await Promise.all([app.session.stop(), app.session.stop()]);
    expect(await app.nights.list(10)).toHaveLength(1);
    expect(phone.microphone.openedWhileOpen).toBe(false);
  });

  test('does not take a replayed clip for snoring', async () => {
    const { phone, app } = await startedNight();
    await snoreOnce(phone);
    const { clips } = await stopAndReport(app);
    await app.session.start();
    await phone.hear(QUIET, 5);
    await app.playback.toggle(clips[0]);
    await phone.hear(tone(60), 5);
    expect((await stopAndReport(app)).episodes).toEqual([]);
  });

  test.each([
    ['while listening', (phone) => phone.hear(QUIET, 30)],
    ['in a gap', (phone) => phone.wait(30)],
  ])('stops itself at 14 h %s', async (_, passTime) => {
    const { phone, app } = await startedNight();
    await phone.wait(MAX_NIGHT_SEC - 10, MAX_NIGHT_SEC - 10);
    await passTime(phone);
    expect(await lastReport(app)).toMatchObject({
      elapsedSec: MAX_NIGHT_SEC,
      night: { state: 'finished' },
    });
    expect(phone.microphone.listener).toBeNull();
  });
});

describe('an interruption', () => {
  test('by a call is a gap, keeps the episode under way, and ends by itself', async () => {
    const { phone, app } = await startedNight();
    await phone.hear(QUIET, 10);
    await phone.hear(tone(55), 5);
    phone.microphone.listener.onBusy();
    expect(sessionOf(app).night.status).toBe('microphoneBusy');
    await phone.wait(120);
    await phone.hear(QUIET, 5);
    expect(sessionOf(app).night).toMatchObject({ status: 'listening', elapsedSec: 140 });
    expect(await stopAndReport(app)).toMatchObject({
      listenedSec: 20,
      episodes: [{ startSec: 10, durationSec: expect.closeTo(5, 0) }],
      gaps: [{ startSec: 15, durationSec: 120, reason: 'microphoneBusy' }],
    });
  });

  test('that suspends the app, heartbeats and all, is still measured', async () => {
    const { phone, app } = await startedNight();
    await phone.hear(QUIET, 10);
    phone.advance(600);
    await phone.hear(QUIET, 10);
    expect((await stopAndReport(app)).gaps).toEqual([
      { startSec: 10, durationSec: 600, reason: 'noAudio' },
    ]);
  });

  test('that lasts brings the "Listening stopped" notice, which a good night never shows', async () => {
    const { phone } = await startedNight();
    await phone.hear(QUIET, 700);
    expect(phone.notifier.fired).toEqual([]);
    await phone.wait(300);
    expect(phone.notifier.fired).toEqual([{ id: 'listeningStopped', sound: null }]);
  });

  test('by a revoked permission makes the night interrupted, and says so at once', async () => {
    const { phone, app } = await startedNight();
    await snoreOnce(phone);
    phone.microphonePermission = 'denied';
    await phone.wait(6);
    expect(await lastReport(app)).toMatchObject({
      night: { state: 'interrupted' },
      episodes: [{}],
    });
    expect(phone.microphone.listener).toBeNull();
    expect(phone.notifier.fired).toEqual([{ id: 'listeningStopped', sound: null }]);

    const cancel = jest.spyOn(phone.notifier, 'cancel');
    await app.nights.markRead(sessionOf(app).unreadNightId);
    expect(cancel).toHaveBeenCalledWith('listeningStopped');
  });
});

describe('Start', () => {
  test.each([
    ['microphoneDenied', (phone) => (phone.microphonePermission = 'denied')],
    ['microphoneUnavailable', (phone) => (phone.microphone.broken = true)],
    [
      'detectorUnavailable',
      (phone) => (phone.createClassifier = () => Promise.reject(new Error())),
    ],
    ['storageUnavailable', (phone) => (phone.storage.databaseFull = true)],
  ])('answers %s and leaves no night', async (problem, breakPhone) => {
    const { phone, app } = await freshApp();
    breakPhone(phone);
    expect(await app.session.start()).toBe(problem);
    expect(sessionOf(app)).toMatchObject({
      phase: 'idle',
      startProblem: problem,
      startsAnswered: 1,
    });
    expect(phone.storage.rows('SELECT id FROM recordings')).toEqual([]);
    expect(phone.microphone.listener).toBeNull();
  });

  test('keeps its problem while the app comes forward, but not until the next day', async () => {
    const { phone, app } = await freshApp();
    phone.microphone.broken = true;
    await phone.tap('start');
    phone.foreground.call();
    expect(sessionOf(app).startProblem).toBe('microphoneUnavailable');
    phone.advance(24 * 3600);
    phone.foreground.call();
    expect(sessionOf(app).startProblem).toBeNull();
  });

  test('does not open the microphone before onboarding', async () => {
    const phone = await FakePhone.create();
    const app = await phone.launch();
    await phone.tap('start');
    await idle();
    expect(sessionOf(app).startProblem).toBe('onboarding');
    expect(phone.microphone.listener).toBeNull();
  });

  test('warns of a low battery only when not charging, and of full storage', async () => {
    const { phone, app } = await freshApp();
    phone.battery = { level: 0.1, charging: true };
    expect(await app.readiness.warnings()).toEqual([]);
    phone.battery.charging = false;
    phone.storage.freeBytes = 20e6;
    expect(await app.readiness.warnings()).toEqual(['batteryLow', 'storageLow']);
  });
});
