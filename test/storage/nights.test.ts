import { totalsOf } from '@/detection/score';

import { allReports, freshApp, QUIET, sessionOf, snoreOnce } from '../support/app';
import { disown } from '../support/disown';
import { expectConsistentStorage, silenceWarnings } from '../support/faults';
import { addNights, nightRecord } from '@/tools/simulation/records';

silenceWarnings();

async function appWithNight(shape) {
  const { phone, app } = await freshApp();
  const record = nightRecord(shape);
  await addNights(app, [record]);
  const { id } = record.facts;
  return { phone, app, id, report: () => app.nights.report(id) };
}

describe('the score', () => {
  test('acceptance check 6: 36 of 120 minutes at 55 dB scores 80', async () => {
    const { report } = await appWithNight({
      minutes: 120,
      episodes: 36,
      episodeSec: 60,
      meanDb: 55,
    });
    expect((await report()).night).toMatchObject({
      listenedMin: 120,
      snoreMin: 36,
      meanDb: 55,
      score: 80,
    });
  });

  const episode = (durationSec, meanDb) => ({
    startSec: 0,
    durationSec,
    meanDb,
    peakDb: meanDb,
    confidence: 1,
  });
  test.each([
    ['is 0 without snoring', 1800, [], 0],
    ['is withheld under 30 minutes, even in silence', 1799.9, [], null],
    ['stops at 100', 3600, [episode(3600, 90)], 100],
    ['gives nothing for loudness under 40 dB', 3600, [episode(360, 35)], 20],
    ['weighs loudness by duration', 3600, [episode(270, 50), episode(90, 70)], 40],
  ])('%s', (_, listenedSec, episodes, score) => {
    expect(totalsOf({ listenedSec, episodes }).score).toBe(score);
  });
});

test('a minute sample counts the snoring within that minute', async () => {
  const { report } = await appWithNight({ minutes: 4, episodes: 1, episodeSec: 135 });
  expect((await report()).minutes.map(({ snoreSec }) => snoreSec)).toEqual([60, 60, 15, 0]);
});

test('acceptance check 9: deleting a night removes its rows and clip files, and no others', async () => {
  const { phone, app, id, report } = await appWithNight({ clips: 3 });
  await addNights(app, [nightRecord({ clips: 2 })]);
  await app.playback.toggle((await report()).clips[0]);
  await app.nights.remove(id);
  expect(await report()).toBeNull();
  expect(phone.storage.files.size).toBe(2);
  expect(phone.playing).toBeNull();
  await expectConsistentStorage(phone, app);
});

test('a note stays as typed, up to 500 characters', async () => {
  const { app, id, report } = await appWithNight({});
  for (const note of [`'); DROP TABLE nights; --\n코골이`, '😴'.repeat(500)]) {
    await app.nights.setNote(id, note);
    await expect(app.nights.setNote(id, 'a'.repeat(501))).rejects.toThrow('500 characters');
    expect((await report()).night.note).toBe(note);
  }
});

describe('"Not my snore"', () => {
  test('removes an episode with its audio, and rescores', async () => {
    const { phone, app, id, report } = await appWithNight({
      minutes: 60,
      episodes: 2,
      episodeSec: 360,
      clips: 2,
    });
    const before = await report();
    await disown(app, id, before.episodes[0]);
    expect(await report()).toMatchObject({
      night: { score: 40 },
      episodes: [before.episodes[1]],
      clips: [before.clips[1]],
    });
    expect([before.night.score, phone.surfaces.widget.score]).toEqual([60, 40]);
    await expectConsistentStorage(phone, app);
  });

  test('cuts a stretch out of a longer episode, keeping a clip that lies outside it', async () => {
    const { app, id, report } = await appWithNight({
      minutes: 60,
      episodes: 1,
      episodeSec: 600,
      clips: 1,
    });
    await disown(app, id, { startSec: 60, durationSec: 120 });
    expect(await report()).toMatchObject({
      night: { snoreMin: 8, listenedMin: 60 },
      episodes: [
        { startSec: 0, durationSec: 60, clipId: expect.any(String) },
        { startSec: 180, durationSec: 420, clipId: null },
      ],
    });
  });
});

test('retention deletes old clips at launch and keeps the numbers', async () => {
  const { phone, app } = await freshApp();
  const daysAgo = (days) => nightRecord({ start: new Date(phone.nowMs - days * 864e5), clips: 2 });
  await addNights(app, [6, 8, 400].map(daysAgo));
  const nights = await app.nights.list(10);
  await phone.launch();
  expect(phone.storage.files.size).toBe(6);

  await (await phone.launch()).settings.update({ clipRetentionDays: 7 });
  const relaunched = await phone.launch();
  expect((await allReports(relaunched)).map(({ clips }) => clips.length)).toEqual([2, 0, 0]);
  expect(await relaunched.nights.list(10)).toEqual(nights);
  expect(await relaunched.nights.clipBytes()).toBe(128);
  await expectConsistentStorage(phone, relaunched);
});

test('retention holds in an app that runs from night to night without a relaunch', async () => {
  const { phone, app } = await appWithNight({ clips: 2 });
  await app.settings.update({ clipRetentionDays: 7 });
  phone.advance(7 * 86_400);
  await app.session.start();
  await snoreOnce(phone);
  await app.session.stop();
  expect((await allReports(app)).map(({ clips }) => clips.length)).toEqual([1, 0]);
  await expectConsistentStorage(phone, app);
});

test('Delete all data during a night leaves nothing, in free pages either', async () => {
  const { phone, app, id } = await appWithNight({ clips: 3, note: 'first-secret '.repeat(30) });
  await app.nights.setNote(id, 'second-secret');
  await app.factors.add({ name: 'third-secret', icon: 'moon' });
  await app.settings.update({ chimesOn: true, wakeChime: '07:00' });
  await app.session.start();
  await phone.hear(QUIET, 5);
  await snoreOnce(phone);
  const unread = new Set();
  app.context.stores.session.subscribe(({ unreadNightId }) => unread.add(unreadNightId));

  await app.deleteAllData();
  expect(sessionOf(app)).toMatchObject({ phase: 'idle', night: null });
  expect([...unread]).toEqual([null]);
  expect([phone.storage.files.size, phone.notifier.scheduled.size]).toEqual([0, 0]);
  expect(phone.surfaces).toMatchObject({ liveStatus: null, widget: { score: null } });
  expect(phone.microphone.listener).toBeNull();
  const file = Buffer.from(phone.storage.closeDatabase());
  expect([file.includes('secret'), file.includes(id)]).toEqual([false, false]);
});

test('one clip plays at a time, pauses in place, and says when its file is unreadable', async () => {
  const { phone, app, report } = await appWithNight({ clips: 2 });
  const [first, second] = (await report()).clips;
  await app.playback.toggle(first);
  phone.playing.listener.onProgress(4);
  await app.playback.toggle(first);
  expect(phone.playing).toBeNull();
  await app.playback.toggle(first);
  expect(phone.playing).toMatchObject({ path: first.filePath, fromSec: 4 });
  await app.playback.toggle(second);
  expect(phone.playing).toMatchObject({ path: second.filePath, fromSec: 0 });
  phone.storage.files.clear();
  await app.playback.toggle(first);
  expect(app.context.stores.playback.getState()).toMatchObject({
    clipId: first.id,
    status: 'failed',
  });
});

test('Delete Night leaves no trace of its note in the database file', async () => {
  const { phone, app, id } = await appWithNight({ note: 'first-secret '.repeat(30) });
  await addNights(app, [nightRecord({ start: new Date(2027, 0, 1) })]);
  await app.nights.setNote(id, 'second-secret');
  await app.nights.remove(id);
  expect(Buffer.from(phone.storage.closeDatabase()).includes('secret')).toBe(false);
});

test('Keep clips goes by each clip’s own time, in its question too, and spares a star', async () => {
  const { phone, app, report } = await appWithNight({ episodes: 4, clips: 4 });
  await app.nights.setStarred((await report()).clips[0], true);
  await app.settings.update({ clipRetentionDays: 7 });
  async function losingAndKeptAt(hour) {
    phone.nowMs = +new Date(2027, 0, 13, hour);
    const losing = await app.nights.countLosingClips(7);
    await app.nights.applyRetention();
    return [losing, phone.storage.files.size];
  }
  expect(await losingAndKeptAt(0)).toEqual([0, 4]);
  expect(await losingAndKeptAt(2)).toEqual([1, 3]);
  expect(await losingAndKeptAt(99)).toEqual([1, 1]);
  expect(await losingAndKeptAt(99)).toEqual([0, 1]);
});
