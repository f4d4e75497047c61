import fc from 'fast-check';

import { FakePhone } from '../fakes/FakePhone';
import { scriptedClassifier } from '../fakes/scriptedClassifier';
import {
  allReports,
  freshApp,
  lastReport,
  QUIET,
  snoreOnce,
  startedNight,
  stopAndReport,
  tone,
} from '../support/app';
import { disown } from '../support/disown';
import { expectConsistentStorage, killAtEveryOperation } from '../support/faults';
import { addNights, nightRecord } from '@/tools/simulation/records';

async function withTwoNights(settings = {}) {
  const { phone, app } = await freshApp(settings);
  const records = [1, 2].map((day) =>
    nightRecord({ start: new Date(2026, 5, day), minutes: 40, clips: 3 }),
  );
  await addNights(app, records);
  return { phone, app, id: records[0].facts.id };
}

const clipCounts = async (app) => (await allReports(app)).map(({ clips }) => clips.length);

/** A killed change is wholly undone or wholly done. */
const allOrNothing = (done) => async (app, _, wasKilled) =>
  expect(wasKilled ? [[3, 3], done] : [done]).toContainEqual(await clipCounts(app));

describe('a kill at every storage and file operation', () => {
  test('of a night', () =>
    killAtEveryOperation({
      arrange: freshApp,
      async act({ phone, app }) {
        await app.session.start();
        for (let count = 0; count < 5 && phone.microphone.listener; count++) await snoreOnce(phone);
        await app.session.stop();
      },
      async check(app, { phone }, wasKilled) {
        const [report] = await allReports(app);
        expect(phone.steadyMs / 1000 - (report?.elapsedSec ?? 0)).toBeLessThanOrEqual(30);
        if (!wasKilled) expect(report.clips).toHaveLength(5);
        expect(await app.session.start()).toBeNull();
      },
    }));

  test('of a clip replacement', () =>
    killAtEveryOperation({
      async arrange() {
        const { phone, app } = await startedNight();
        for (let count = 0; count < 20; count++) await snoreOnce(phone, 50 + count);
        await phone.hear(QUIET, 15);
        return { phone, app };
      },
      act: ({ phone }) => snoreOnce(phone, 80).then(() => phone.hear(QUIET, 15)),
      async check(app, _, wasKilled) {
        const peaks = (await lastReport(app)).clips.map(({ peakDb }) => peakDb);
        expect(peaks).toHaveLength(20);
        if (!wasKilled) expect([peaks[0], peaks[19]]).toEqual([51, 80]);
      },
    }));

  test('of the recovery from an earlier kill', () =>
    killAtEveryOperation({
      async arrange() {
        const { phone } = await startedNight();
        for (let count = 0; count < 3; count++) await snoreOnce(phone);
        return { phone };
      },
      act: ({ phone }) => phone.launch(),
      check: async (app) =>
        expect(await lastReport(app)).toMatchObject({
          night: { state: 'interrupted' },
          clips: [{}, {}],
        }),
    }));

  test('of Delete Night', () =>
    killAtEveryOperation({
      arrange: withTwoNights,
      act: ({ app, id }) => app.nights.remove(id),
      check: allOrNothing([3]),
    }));

  test('of "Not my snore"', () =>
    killAtEveryOperation({
      arrange: withTwoNights,
      act: ({ app, id }) => disown(app, id, { startSec: 0, durationSec: 300 }),
      check: allOrNothing([3, 1]),
    }));

  test('of Delete all data', () =>
    killAtEveryOperation({
      arrange: withTwoNights,
      act: ({ app }) => app.deleteAllData(),
      check: allOrNothing([]),
    }));

  test('of retention', () =>
    killAtEveryOperation({
      arrange: () => withTwoNights({ clipRetentionDays: 7 }),
      act: ({ phone }) => phone.launch(),
      check: async (app) => expect(await clipCounts(app)).toEqual([0, 0]),
    }));

  test('of a migration', () =>
    killAtEveryOperation({
      arrange: async () => ({ phone: await FakePhone.create() }),
      act: ({ phone }) => phone.launch(),
      check: (app) => expect(app.context.stores.factors.getState().factors).toHaveLength(6),
    }));
});

test('a kill at any of 1,000 moments loses at most 30 s, even within an hour-long episode', async () => {
  const { phone, app } = await startedNight({}, (fake) => {
    fake.createClassifier = async () => scriptedClassifier(() => 'snore', { lateSec: 10 });
  });
  const shortSnores = Array.from({ length: 900 }, (_, sec) =>
    sec % 30 < 27 ? 30 : 45 + Math.floor(sec / 30),
  );
  const levels = [...shortSnores, ...Array(60).fill(30), ...Array(3600).fill(60)];
  const seconds = fc.shuffledSubarray([...levels.keys()], { minLength: 1000, maxLength: 1000 });
  const moments = new Set(fc.sample(seconds, { seed: 8, numRuns: 1 })[0]);

  let snoredSec = 0;
  for (const [sec, db] of levels.entries()) {
    await phone.hear(tone(db));
    if (db > 30) snoredSec++;
    if (!moments.has(sec)) continue;
    // A kill leaves only the disk, so relaunch on a copy of it and let this night run on.
    const copy = await FakePhone.create(phone.storage.closeDatabase());
    phone.storage.files.forEach((bytes, path) => copy.storage.files.set(path, bytes));
    const relaunched = await copy.launch();
    const { night, elapsedSec, clips } = await lastReport(relaunched);
    if (sec > 1030) expect(clips.at(-1).startSec).toBeGreaterThan(900);
    expect(sec + 1 - elapsedSec).toBeLessThanOrEqual(30);
    expect(snoredSec - night.snoreMin * 60).toBeLessThanOrEqual(30);
    await expectConsistentStorage(copy, relaunched);
    copy.storage.database.close();
  }
  expect((await stopAndReport(app)).episodes.at(-1).durationSec).toBeCloseTo(3600, 0);
});
