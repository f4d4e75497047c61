import fc from 'fast-check';

import { nightRecord } from '@/tools/simulation/records';
import { GAP_REASONS } from '@/types/detection';

import { allReports, freshApp, QUIET, snoreOnce, startedNight, tone } from '../support/app';
import { backUp, everythingOn, january, NOTHING_RESTORED, phoneWith, restore } from './phones';

const moment = fc.nat(4 * 36_000).map((tenths) => tenths / 10);
const voiceprint = fc.array(fc.integer({ min: -127, max: 127 }), { maxLength: 64 });

const recording = fc.record({
  minutes: fc.constantFrom(1, 35, 200),
  episodes: fc.nat(3),
  clips: fc.nat(3),
  state: fc.constantFrom('finished', 'interrupted'),
  utcOffsetMin: fc.constantFrom(-720, 0, 345, 840),
  clockShifts: fc.array(
    fc.record({ atSec: fc.nat(59), byMin: fc.constantFrom(-60, 60, 525_600) }),
    { maxLength: 1 },
  ),
  levelOffsetDb: fc.constantFrom(null, 97.5),
  nudgesOn: fc.boolean(),
  gapReason: fc.constantFrom(...GAP_REASONS),
  voiceprints: fc.array(voiceprint, { maxLength: 2 }),
});

/** Four hours apart, so that some join and some are naps. */
function recorded({ gapReason, voiceprints, ...shape }, index: number) {
  const record = nightRecord({ ...shape, start: january(1, 23 + 4 * index), episodeSec: 10 });
  const inTwoVoices = ({ peakDb, meanDb }) =>
    [1, 2].map((voice) => ({ durationSec: 5, peakDb, meanDb, voice }));
  const episodes = record.measurements.episodes.map((episode) =>
    voiceprints.length > 1 ? { ...episode, voice: 1, parts: inTwoVoices(episode) } : episode,
  );
  const gaps = [{ startSec: 55, durationSec: 2.5, reason: gapReason }];
  return { ...record, measurements: { ...record.measurements, episodes, gaps, voiceprints } };
}

const correction = (kind: string, fields = {}) =>
  fc.record(fields).map(
    (values) =>
      (nights, { night, recordings }) =>
        nights.correct(night.id, { kind, recordingId: recordings.at(-1).id, ...values }),
  );

const edit = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'a코😴"\\ \n\t\r') }).map(
    (note) =>
      (nights, { night }) =>
        nights.setNote(night.id, note),
  ),
  fc.subarray(['alcohol', 'lateMeal']).map(
    (ids) =>
      (nights, { night }) =>
        nights.setFactors(night.id, ids),
  ),
  fc.boolean().map(
    (starred) =>
      async (nights, { clips }) =>
        clips[0] && nights.setStarred(clips[0], starred),
  ),
  correction('trim', {
    asleepSec: fc.option(fc.nat(29)),
    wokeSec: fc.option(moment.map((sec) => sec + 30)),
  }),
  correction('claim', {
    stretch: fc.record({ startSec: moment, durationSec: moment }),
    isOwn: fc.option(fc.boolean()),
  }),
  correction('voices', {
    choice: fc.option(fc.record({ own: fc.subarray([1, 2]), byUser: fc.boolean() })),
  }),
  correction('split'),
  correction('label', { isNap: fc.boolean() }),
  correction('leaveOut', { leftOut: fc.boolean() }),
);

test('whatever the app can store, it can restore, and restoring twice changes nothing more', async () => {
  const shapes = fc.array(recording, { minLength: 1, maxLength: 5 });
  const edits = fc.array(fc.tuple(fc.nat(), edit), { minLength: 4, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(shapes, edits, async (someShapes, someEdits) => {
      const [old, fresh] = [await phoneWith(someShapes.map(recorded)), await freshApp()];
      for (const [which, apply] of someEdits) {
        const reports = await allReports(old.app);
        await apply(old.app.nights, reports[which % reports.length]);
      }
      const [original, file] = [await everythingOn(old), await backUp(old)];

      expect(await restore(fresh, file)).toMatchObject({ nights: original.reports.length });
      for (const phone of [fresh, old])
        expect(await restore(phone, file)).toEqual(NOTHING_RESTORED);
      expect(await everythingOn(fresh)).toEqual(original);
    }),
    { seed: 12, numRuns: 15 },
  );
});

test('a recorded night at the limits of clips and length passes the checks of a restore', async () => {
  const [old, fresh] = [await startedNight({ chimesOn: true }), await freshApp({ chimesOn: true })];
  for (let db = 50; db < 73; db++) await snoreOnce(old.phone, db);
  for (let snore = 0; snore < 50; snore++) {
    await old.phone.hear(tone(50 + snore / 2), 2);
    await old.phone.hear(QUIET, 2);
  }
  await old.phone.wait(15 * 3600, 1800);

  expect(await restore(fresh, await backUp(old))).toMatchObject({ nights: 1, clips: 20 });
  expect(await everythingOn(fresh)).toEqual(await everythingOn(old));
});
