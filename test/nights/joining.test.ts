import fc from 'fast-check';

import { beginRecording, endRecording } from '@/data/recordingWrites';

import { allReports, QUIET, sessionOf } from '../support/app';
import { expectConsistentStorage } from '../support/faults';
import { appWith, recordingAt, snoring } from './support';

const WEEK = { period: 'week', periodsBack: 0 };
const halves = (shape = {}) =>
  [22, 26.25].map((hour) => recordingAt(hour, 240, { ...snoring(30), ...shape }));

test('a doze after Stop joins the night, which is scored over both parts', async () => {
  const { phone, app, nights, ids } = await appWith(recordingAt(23, 480, snoring(144)));
  expect(phone.surfaces.widget.score).toBe(80);
  phone.nowMs = +new Date(2027, 0, 6, 7, 5);
  await app.session.start();
  await phone.hear(QUIET, 2400);
  await app.session.stop();

  expect(sessionOf(app).unreadNightId).toBe(ids[0]);
  expect(phone.surfaces.widget).toMatchObject({ score: 75, nightDate: '2027-01-05' });
  expect(await nights.last()).toMatchObject({ score: 75, listenedMin: 520, recordingCount: 2 });
  expect(await allReports(app)).toMatchObject([
    { gaps: [{ startSec: 28_800, durationSec: 300, reason: 'betweenRecordings' }] },
  ]);
});

test('two halves are one night everywhere, with both notes and all tags', async () => {
  const { app, nights, ids } = await appWith(
    recordingAt(22, 240, { ...snoring(30), note: 'Got up', factorIds: ['alcohol'] }),
    recordingAt(26.25, 240, { ...snoring(30), note: 'Cold', factorIds: ['congestion'] }),
  );
  const night = {
    id: ids[0],
    snoreMin: 60,
    note: 'Got up\nCold',
    factorIds: ['alcohol', 'congestion'],
  };
  expect(await nights.list(10)).toMatchObject([night]);
  expect(await nights.report(ids[1])).toMatchObject({ night });
  expect(await app.history.trend(WEEK)).toMatchObject({ nights: 1, snoreMin: 60 });

  await nights.setFactors(ids[0], ['lateMeal']);
  await nights.setNote(ids[0], 'Cold');
  expect(await nights.last()).toMatchObject({ factorIds: ['lateMeal'], note: 'Cold' });
});

test('a joined night lists its 20 loudest clips, and a split brings back all 40', async () => {
  const { phone, app, nights, ids } = await appWith(
    recordingAt(22, 240, { ...snoring(30, 50), clips: 20 }),
    recordingAt(26.25, 240, { ...snoring(30, 60), clips: 20 }),
  );
  const joined = await nights.report(ids[0]);
  expect(joined.clips.map(({ recordingId }) => recordingId)).toEqual(Array(20).fill(ids[1]));
  expect(await nights.canRejoin(joined.night)).toBe(false);

  for (const side of [0, 1]) {
    await nights.correct(ids[0], { kind: 'split', recordingId: ids[1] });
    const parts = await allReports(app);
    expect(parts.map(({ clips }) => clips.length)).toEqual([20, 20]);
    await expectConsistentStorage(phone, app);
    expect(await nights.canRejoin(parts[side].night)).toBe(true);
    await nights.rejoin(parts[side].night);
    expect(await allReports(app)).toEqual([joined]);
  }
});

test('deleting a joined night deletes every part and clip', async () => {
  const { phone, app, nights, ids } = await appWith(...halves({ clips: 20 }));
  await nights.remove(ids[0]);
  expect([await nights.list(10), phone.storage.files.size]).toEqual([[], 0]);
  await expectConsistentStorage(phone, app);
});

test.each([
  [
    '2 h apart',
    [
      [22, 180],
      [27, 30],
    ],
    [2],
  ],
  [
    'further apart',
    [
      [22, 180],
      [27.02, 30],
    ],
    [1, 1],
  ],
  [
    'short trials',
    [
      [20, 179],
      [23, 179],
      [26, 31],
    ],
    [1, 1, 1],
  ],
  [
    'one without a score between two',
    [
      [22, 180],
      [25, 29],
      [26, 60],
    ],
    [2, 1],
  ],
  [
    'short ones that lead up to a long one',
    [
      [20, 60],
      [22, 60],
      [24, 240],
    ],
    [3],
  ],
  [
    '14 h together',
    [
      [20, 780],
      [33.5, 30],
    ],
    [2],
  ],
  [
    'more than 14 h, of which the nearer joins',
    [
      [17, 60],
      [20, 600],
      [30.25, 60],
    ],
    [1, 2],
  ],
  [
    'two phones at once',
    [
      [22, 480],
      [23, 480],
    ],
    [1, 1],
  ],
  [
    'an afternoon after a night',
    [
      [-1, 480],
      [14, 35],
    ],
    [1, 'nap'],
  ],
  [
    'a nap too short for a score',
    [
      [-1, 480],
      [14, 20],
    ],
    [1, 'nap'],
  ],
  ['an afternoon after no night', [[14, 35]], [1]],
  [
    'an afternoon more than 14 h after one',
    [
      [-3, 240],
      [15.5, 35],
    ],
    [1, 1],
  ],
  [
    'an evening from 8 PM',
    [
      [-1, 480],
      [20, 35],
    ],
    [1, 1],
  ],
  [
    'a day’s sleep of 3 h',
    [
      [-1, 480],
      [14, 180],
    ],
    [1, 1],
  ],
])('recordings are grouped: %s', async (_, recordings, expected) => {
  const { nights } = await appWith(
    ...recordings.map(([hour, minutes]) => recordingAt(hour, minutes)),
  );
  const listed = (await nights.list(10)).reverse();
  expect(listed.map((night) => (night.isNap ? 'nap' : night.recordingCount))).toEqual(expected);
});

test('a nap counts nowhere, until the user calls it a night', async () => {
  const { phone, app, nights, ids } = await appWith(
    recordingAt(-1, 480, snoring(144)),
    recordingAt(14, 35),
  );
  const counted = async () => [
    (await nights.last()).score,
    (await app.history.trend(WEEK)).score,
    phone.surfaces.widget.score,
  ];
  expect(await counted()).toEqual([80, 80, 80]);
  await nights.correct(ids[1], { kind: 'label', isNap: false });
  expect(await counted()).toEqual([0, 40, 0]);
  await nights.correct(ids[1], { kind: 'leaveOut', leftOut: true });
  expect(await counted()).toEqual([0, 80, 0]);
});

test('a night from a clock that ran a year ahead is listed, but is not last night', async () => {
  const { phone, app, nights } = await appWith(
    recordingAt(23, 480, snoring(144)),
    recordingAt(365 * 24, 480),
  );
  expect(await nights.list(10)).toHaveLength(2);
  expect([(await nights.last()).score, phone.surfaces.widget.score]).toEqual([80, 80]);
  expect(await app.history.trend(WEEK)).toMatchObject({ to: '2027-01-05', score: 80 });
});

test('the nights depend only on the recordings, not on the order in which they came and went', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(
          fc.oneof(fc.nat(200), fc.nat(1500)),
          fc.constantFrom(10, 40, 170, 200, 500),
          fc.nat(),
        ),
        {
          minLength: 2,
          maxLength: 10,
        },
      ),
      async (steps) => {
        let hour = -60;
        const recordings = steps.map(([gapMin, minutes, turn]) => {
          hour += (gapMin + minutes) / 60;
          return { ...recordingAt(hour - minutes / 60, minutes, snoring(turn % 5)), turn };
        });
        const { app, nights, ids } = await appWith(recordingAt(-66, 180));
        for (const one of recordings.toSorted((a, b) => a.turn - b.turn))
          await app.context.database.write(async (db) => {
            await beginRecording(db, { ...one, facts: { ...one.facts, state: 'listening' } });
            await endRecording(db, one);
          });
        await nights.remove(ids[0]);
        const listed = await nights.list(10);
        expect(listed).toEqual(await (await appWith(...recordings)).nights.list(10));
        expect((await allReports(app)).map(({ night }) => night)).toEqual(listed);
      },
    ),
    { seed: 12, numRuns: 20 },
  ));
