import { MAX_BACKUP_BYTES } from '@/services/transfer/backup/blocks';
import { addNights, nightRecord } from '@/tools/simulation/records';
import { DEFAULT_SETTINGS } from '@/types/settings';

import { freshApp } from '../support/app';
import { backUp, everythingOn, fileOfBlocks, handMadeBackup, restore, usedPhone } from './phones';

/** The causes named for some files, none of which may change anything. */
async function problemsWith(files: Uint8Array[]) {
  const own = await usedPhone();
  const before = await everythingOn(own);
  const problems = [];
  for (const file of files) problems.push(await restore(own, file).catch((error) => error.problem));
  expect(await everythingOn(own)).toEqual(before);
  expect(await everythingOn({ ...own, app: await own.phone.launch() })).toEqual(before);
  return problems;
}

async function smallBackup() {
  const old = await freshApp();
  await addNights(old.app, [nightRecord({ minutes: 5, episodes: 2, clips: 2 })]);
  return backUp(old);
}

test('a backup cut off at any byte is named as truncated', async () => {
  const file = await smallBackup();
  const problems = await problemsWith([...file.keys()].map((length) => file.slice(0, length)));
  expect(new Set(problems)).toEqual(new Set(['truncated']));
});

test('a change to any one byte is noticed', async () => {
  const file = await smallBackup();
  const problems = await problemsWith([...file].map((byte, at) => file.with(at, byte ^ 0x10)));
  expect(problems).toEqual([
    ...Array(8).fill('foreign'),
    ...Array(4).fill('newer'),
    ...Array(file.length - 20).fill('damaged'),
    ...Array(8).fill('truncated'),
  ]);
});

test('other files are named as foreign', async () => {
  const files = ['PK\x03\x04 a zip archive', '%PDF-1.7', '\uFEFFDate,Start,End\r\n', '{}'];
  const problems = await problemsWith(files.map((text) => new TextEncoder().encode(text)));
  expect(problems).toEqual(files.map(() => 'foreign'));
});

test('too many recordings are named as oversized', async () => {
  const file = await handMadeBackup([], { recordingCount: 100_001 });
  expect(await problemsWith([file])).toEqual(['oversized']);
});

test('version 1 is held to what it could have recorded', async () => {
  const leb128 = (value: number) =>
    value < 128 ? [value] : [(value % 128) + 128, ...leb128(value >> 7)];
  function nightOf(episodes: number, tenthsEach: number) {
    const head = [288_000, 288_000, 0, episodes].flatMap(leb128);
    const sound = new Uint8Array(head.length + 5 * episodes + 2);
    sound.set([...head, 0, tenthsEach]);
    return fileOfBlocks(1, [
      { nightCount: 1, settings: DEFAULT_SETTINGS, factors: [] },
      nightRecord().facts,
      sound,
    ]);
  }
  expect(await restore(await freshApp(), await nightOf(1, 10))).toMatchObject({ nights: 1 });
  expect(await problemsWith([await nightOf(390_000, 0), await nightOf(1, 0)])).toEqual([
    'damaged',
    'damaged',
  ]);
});

test('a file past the size limit is refused after one read, and closed', async () => {
  const [file, { phone, app }] = [await smallBackup(), await freshApp()];
  const read = jest.fn(async (offset, length) => file.slice(offset, offset + length));
  const close = jest.fn();
  phone.documents.open = async () => ({ sizeBytes: MAX_BACKUP_BYTES + 1, read, close });
  await expect(app.transfer.restore()).rejects.toMatchObject({ problem: 'oversized' });
  expect([read.mock.calls.length, close.mock.calls.length]).toEqual([1, 1]);
});

test('a file that the system cannot read is named as unreadable', async () => {
  const { phone, app } = await freshApp();
  const read = () => Promise.reject(new Error('The drive was unplugged'));
  phone.documents.open = async () => ({ sizeBytes: 1000, read, close: async () => {} });
  await expect(app.transfer.restore()).rejects.toMatchObject({ problem: 'unreadable' });
});

describe('content that the app could not have written', () => {
  const night = nightRecord({ clips: 1 });
  const [episode] = night.measurements.episodes;
  const withFacts = (change: object) => [{ ...night, facts: { ...night.facts, ...change } }];
  const withSound = (change: object) => [
    { ...night, measurements: { ...night.measurements, ...change } },
  ];
  const withClip = (change: object) => [{ ...night, clips: [{ ...night.clips[0], ...change }] }];
  const corrected = (change: object) => [
    { ...night, corrections: { ...night.corrections, ...change } },
  ];
  const tea = { id: 'tea', name: 'Tea', icon: 'cafe', hidden: false, everyNight: false };

  test('is all that is wrong with the files below', async () => {
    const file = await handMadeBackup([night], { factors: [tea] });
    expect(await restore(await freshApp(), file)).toMatchObject({ nights: 1, clips: 1 });
  });

  test.each([
    ...['../SQLite', '/clips', 'a/b', 'a\\b', '..', '', '%2e%2e', 'UPPER', 'a\n'].map((id) => [
      `the night id ${JSON.stringify(id)}`,
      withFacts({ id }),
      {},
    ]),
    ['the same night twice', [night, night], {}],
    ['a running night', withFacts({ state: 'listening' }), {}],
    ['a date that does not exist', withFacts({ nightDate: '2027-02-30' }), {}],
    ['a date far from the start', withFacts({ nightDate: '2020-01-01' }), {}],
    ['a start that would sort wrongly', withFacts({ startedAt: '2027-01-05T23:00:00+09:00' }), {}],
    ['too long a note', withFacts({ note: 'z'.repeat(100_001) }), {}],
    ['a night of two days', withSound({ elapsedSec: 48 * 3600 }), {}],
    ['more listening than night', withSound({ listenedSec: 9 * 3600 }), {}],
    ['snoring after the end', withSound({ episodes: [{ ...episode, durationSec: 9e4 }] }), {}],
    ['an episode under a second', withSound({ episodes: [{ ...episode, durationSec: 0.9 }] }), {}],
    [
      'parts longer than their episode',
      withSound({ episodes: [{ ...episode, parts: [episode, episode] }] }),
      {},
    ],
    ['three voices', withSound({ voiceprints: [[1], [2], [3]] }), {}],
    ['a clock moved by an age', withFacts({ clockShifts: [{ atSec: 0, byMin: 1e12 }] }), {}],
    ['waking before the start', corrected({ wokeSec: -1 }), {}],
    ['a third voice as the own', corrected({ voiceChoice: { own: [3], byUser: true } }), {}],
    ['a trial without a plan', [], { trials: [{ id: 'trial', factorId: 'tea' }] }],
    ['an impossible level', withSound({ minuteMaxDb: [900] }), {}],
    ['a huge number', withSound({ listenedSec: 2 ** 23 / 10 }), {}],
    ['a clip without an episode', withClip({ startSec: 100 }), {}],
    ['too large a clip', withClip({ sizeBytes: 2e6 + 1 }), {}],
    ['too loud a clip', withClip({ peakDb: 900 }), {}],
    ['too many clips', [nightRecord({ episodes: 21, clips: 21 })], {}],
    ['fewer nights than promised', [night], { recordingCount: 2 }],
    ['more nights than promised', [night], { recordingCount: 0 }],
    ['an unknown time limit', [], { settings: { ...DEFAULT_SETTINGS, clipRetentionDays: 0 } }],
    ['a wake time of 25:00', [], { settings: { ...DEFAULT_SETTINGS, wakeChime: '25:00' } }],
    ['a factor without a name', [], { factors: [{ ...tea, name: ' ' }] }],
    ['one factor id twice', [], { factors: [tea, { ...tea, name: 'Coffee' }] }],
  ])('is named as damaged: %s', async (_, records, manifest) => {
    expect(await problemsWith([await handMadeBackup(records, manifest)])).toEqual(['damaged']);
  });
});
