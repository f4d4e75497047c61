import { readFileSync } from 'node:fs';

import { freshApp, snoreOnce, startedNight } from '../support/app';
import { backUp, everythingOn, restore } from './phones';

// Users keep their backups for years. If this fails, mend the reader: never the fixture.
test('a version 1 backup still opens', async () => {
  const fresh = await freshApp();
  await restore(fresh, new Uint8Array(readFileSync('test/fixtures/backup-v1.hushmoon')));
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
    clipRetentionDays: 30,
    language: 'ko',
  });
});

test('a recorded night at the limits of clips and length passes the checks of a restore', async () => {
  const [old, fresh] = [await startedNight({ chimesOn: true }), await freshApp({ chimesOn: true })];
  for (let db = 50; db < 73; db++) await snoreOnce(old.phone, db);
  await old.phone.wait(15 * 3600, 1800);

  expect(await restore(fresh, await backUp(old))).toEqual({ nights: 1, clips: 20 });
  expect(await everythingOn(fresh)).toEqual(await everythingOn(old));
});
