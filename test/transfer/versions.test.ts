import { readdirSync, readFileSync } from 'node:fs';

import { freshApp } from '../support/app';
import { setTimeZone } from '../support/timeZone';
import { backUp, everythingOn, NOTHING_RESTORED, restore } from './phones';

// Each was written by its own release. If a test of one fails, mend the reader: never the file.
const fixture = (name: string) => new Uint8Array(readFileSync(`test/fixtures/${name}.hushmoon`));

test('a version 1 backup still opens', async () => {
  const fresh = await freshApp();
  expect(await restore(fresh, fixture('backup-v1'))).toMatchObject({ offeredRetentionDays: 30 });
  const { reports, files, factors, settings } = await everythingOn(fresh);

  expect(reports).toMatchObject([
    {
      night: { state: 'interrupted', listenedMin: 8, score: null },
      gaps: [{ startSec: 60, durationSec: 120, reason: 'microphoneBusy' }],
    },
    {
      night: {
        startedAt: '2027-01-05T14:30:00.000Z',
        utcOffsetMin: 540,
        score: 80,
        snoreMin: 36,
        peakDb: 61.5,
        factorIds: ['alcohol', factors[0]!.id].sort(),
        note: '코가 막힘',
      },
      clips: [{ startSec: 0 }, { startSec: 200 }],
    },
  ]);
  expect(reports[1]!.clips.map((clip) => files.get(clip.filePath))).toEqual(
    [48, 49].map((byte) => new Uint8Array(64).fill(byte)),
  );
  expect(factors.slice(0, 2)).toMatchObject([
    { name: '늦은 커피' },
    { name: 'Wine', icon: 'beer' },
  ]);
  expect(factors.filter((factor) => factor.hidden)).toMatchObject([{ id: 'mouthTape' }]);
  expect(settings).toMatchObject({
    delayMin: 30,
    wakeChime: '06:45',
    language: 'ko',
  });
});

describe('a version 1 backup from New York', () => {
  const file = fixture('backup-v1-new-york');
  beforeEach(() => setTimeZone('America/New_York'));

  test('opens whole, with its 501 factors, and is joined and dated by the present rules', async () => {
    const fresh = await freshApp();
    expect(await restore(fresh, file)).toMatchObject({ nights: 4, clips: 14 });
    const { reports, factors, settings } = await everythingOn(fresh);

    expect(reports.map(({ night }) => night)).toMatchObject([
      { snoreMin: 61 / 60, detectorVersion: 1, levelOffsetDb: null },
      { id: 'nap', isNap: true, score: 0 },
      {
        id: 'first',
        score: 45,
        snoreMin: 60,
        note: 'Got up at 2\nBack to bed',
        factorIds: ['alcohol', 'f495'],
      },
      { id: 'autumn', score: 21, clockShifts: [{ atSec: 3 * 3600, byMin: -60 }] },
    ]);
    expect([factors.length, settings.plannedTags]).toEqual([501, null]);

    const next = await freshApp();
    await restore(next, await backUp(fresh));
    expect(await everythingOn(next)).toEqual(await everythingOn(fresh));
  });

  test('duplicates nothing when it is restored over the joined nights', async () => {
    const own = await freshApp();
    await restore(own, file);
    await own.app.nights.setNote('first', 'Got up at two\nBack to bed');
    await own.app.nights.setFactors('first', ['alcohol']);
    const edited = await everythingOn(own);

    expect(await restore(own, file)).toEqual(NOTHING_RESTORED);
    expect(await everythingOn(own)).toEqual(edited);
  });
});

test('a version 2 backup opens with its voices, corrections, stars, trials and settings', async () => {
  const fresh = await freshApp();
  expect(await restore(fresh, fixture('backup-v2'))).toMatchObject({
    nights: 1,
    clips: 3,
    trials: 1,
  });
  const { reports, recordings, factors, settings, trials } = await everythingOn(fresh);

  expect(reports).toMatchObject([
    {
      night: {
        recordingCount: 2,
        snoreMin: 43,
        listenedMin: 464,
        wokeSec: 8.25 * 3600,
        roomDb: 30,
        levelOffsetDb: 97.5,
        nudgesOn: true,
        clockShifts: [{ atSec: 5.5 * 3600, byMin: -60 }],
        factorIds: ['nasalStrip'],
        note: '코가 막힘',
      },
      recordings: [
        {
          voiceprints: [
            [127, -127],
            [3, 4],
          ],
          voiceChoice: { own: [1], byUser: true },
        },
        {},
      ],
      clips: [{ starred: true, peakDb: 60.5 }, { starred: false }],
      uncountedClips: [{ standing: 'disowned' }],
      nudges: [{ startSec: 100, durationSec: 2.5 }],
    },
  ]);
  expect(recordings[0]!.corrections.erased.factorIds).toEqual(['alcohol']);
  expect(factors.filter(({ everyNight }) => everyNight)).toMatchObject([{ name: 'Mouthguard' }]);
  expect(settings).toMatchObject({
    stopAt: '07:30',
    nudgeKind: 'vibration',
    rememberedVoices: { own: [[127, -127]], others: [[3, 4]] },
  });
  expect(trials).toMatchObject([
    { factorId: 'nasalStrip', nights: [{ recordingId: 'first', withFactor: true }] },
  ]);
});

test("no version's rules depend on the app's present pickers, limits or languages", () => {
  const folder = 'services/transfer/backup/formats';
  const sources = readdirSync(folder).map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
  const imported = [...sources.join('\n').matchAll(/^import (?!type)[^;]+ from '(@.+)';/gm)].map(
    ([, path]) => path,
  );
  expect(imported.sort()).toEqual([
    '@/data/packing/version1',
    '@/data/packing/version2',
    '@/utils/numbers',
    '@/utils/spans',
  ]);
});
