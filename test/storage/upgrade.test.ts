import { readFileSync } from 'node:fs';

import { FakePhone } from '../fakes/FakePhone';
import { clockAt } from '../nights/support';
import { allReports } from '../support/app';
import { killAtOperation, silenceWarnings } from '../support/faults';
import { setTimeZone } from '../support/timeZone';

silenceWarnings();
beforeEach(() => setTimeZone('America/New_York'));

// Version 1 wrote this file in New York, and was killed during its last night.
const oldPhone = () => FakePhone.create(readFileSync('test/fixtures/database-v1-lived-in.db'));

test('the rules for nights apply to those that version 1 stored', async () => {
  const app = await (await oldPhone()).launch();
  const reports = await allReports(app);
  expect(reports).toMatchObject([
    { night: { state: 'interrupted' }, episodes: [{}], clips: [{}] },
    { night: { id: 'nap', isNap: true } },
    {
      night: {
        id: 'first-half',
        recordingCount: 2,
        snoreMin: 60,
        note: 'Got up for water\nold-secret',
      },
    },
    { night: { id: 'clocks-go-back', detectorVersion: 1, roomDb: null } },
  ]);
  const { night, clips, elapsedSec } = reports[3];
  expect([clips[7].startSec, elapsedSec].map((sec) => clockAt(night, sec))).toEqual([
    '5:00 AM',
    '6:00 AM',
  ]);
  expect(await app.nights.list(10)).toEqual(reports.map((report) => report.night));
  expect(await app.nights.countLosingClips(7)).toBe(1);
});

test('an upgrade that is killed, or fails, at any step loses nothing', async () => {
  const whole = await allReports(await (await oldPhone()).launch());
  const phone = await oldPhone();
  const file = phone.storage.closeDatabase();
  let steps = 0;
  while (Buffer.compare(phone.storage.closeDatabase(), file) === 0) {
    await killAtOperation(phone, ++steps, () => phone.launch());
  }
  expect(steps).toBeGreaterThan(30);
  expect(await allReports(await phone.launch())).toEqual(whole);

  for (let nth = 1; nth <= steps; nth++) {
    const failing = await oldPhone();
    let seen = 0;
    failing.storage.beforeOperation = () => ++seen === nth && Promise.reject(new Error('I/O'));
    expect(await (await failing.launch()).nights.list(10)).toEqual(whole.map(({ night }) => night));
  }
});

test('a night that was damaged before the upgrade keeps its score, and spoils no other', async () => {
  const phone = await oldPhone();
  phone.storage.rows(`UPDATE night_sounds SET packed = x'ff' WHERE night_id = 'clocks-go-back'`);
  const reports = await allReports(await phone.launch());
  expect(reports.map(({ night }) => night.isDamaged)).toEqual([false, false, false, true]);
  expect(reports[3].night.score).toBe(21);
});

test('the upgrade leaves no copy of a note that is deleted later', async () => {
  const phone = await oldPhone();
  await (await phone.launch()).nights.remove('second-half');
  expect(Buffer.from(phone.storage.closeDatabase()).includes('old-secret')).toBe(false);
});
