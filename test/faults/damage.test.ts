import { addNights, nightRecord } from '@/tools/simulation/records';

import {
  allReports,
  freshApp,
  QUIET,
  sessionOf,
  snoreOnce,
  startedNight,
  stopAndReport,
} from '../support/app';
import { expectConsistentStorage, silenceWarnings } from '../support/faults';

silenceWarnings();

async function withThreeNights(shape = {}) {
  const { phone, app } = await freshApp();
  const nights = ['a', 'b', 'c'].map((id, day) =>
    nightRecord({ id, start: new Date(2026, 5, 1 + day, 23), minutes: 40, clips: 2, ...shape }),
  );
  await addNights(app, nights);
  return { phone, app };
}

describe.each([
  ['cut short', 'UPDATE recording_details SET packed = substr(packed, 1, 9)'],
  [
    'with one byte changed',
    `UPDATE recording_details SET packed = CAST(substr(packed, 1, 2) || x'55' || substr(packed, 4) AS BLOB)`,
  ],
  ['empty', `UPDATE recording_details SET packed = x''`],
  ['missing', 'DELETE FROM recording_details'],
])('detail that is %s', (_, damage) => {
  test('stops no retention, is named, and can be deleted', async () => {
    const { phone, app: before } = await withThreeNights();
    await before.settings.update({ clipRetentionDays: 7 });
    phone.storage.rows(`${damage} WHERE recording_id = 'b'`);
    const app = await phone.launch();
    expect(phone.storage.files.size).toBe(0);
    expect(await app.nights.damaged()).toMatchObject([{ id: 'b', score: 37 }]);
    await app.nights.remove('b');
    expect(await app.nights.list(10)).toMatchObject([{ id: 'c' }, { id: 'a' }]);
    await expectConsistentStorage(phone, app);
  });

  test('in the unfinished night is set aside with its clips, and Start works', async () => {
    const { phone } = await startedNight();
    await snoreOnce(phone);
    await phone.hear(QUIET, 20);
    phone.storage.rows(damage);
    const app = await phone.launch();
    const [{ id }] = await app.nights.damaged();
    expect([sessionOf(app).unreadNightId, phone.storage.files.size]).toEqual([id, 1]);
    expect(await app.session.start()).toBeNull();
    await snoreOnce(phone);
    expect((await stopAndReport(app)).clips).toHaveLength(1);
    await app.nights.remove(id);
    await expectConsistentStorage(phone, app);
  });
});

test.each([
  ['recordings', 'factor_ids'],
  ['recordings', 'clock_shifts'],
  ['recordings', 'corrections'],
  ['nights', 'factor_ids'],
  ['nights', 'clock_shifts'],
  ['settings', 'json'],
])('broken JSON in %s.%s hides no night', async (table, column) => {
  const { phone } = await withThreeNights();
  phone.storage.rows(`UPDATE ${table} SET ${column} = '[{"' WHERE rowid = 2`);
  const reports = await allReports(await phone.launch());
  expect(reports.map(({ night }) => night.score)).toEqual([37, 37, 37]);
});

describe.each([
  ['Delete Night', (app) => app.nights.remove('b'), 2],
  ['Delete all data', (app) => app.deleteAllData(), 0],
])('%s frees the space', (_, erase, left) => {
  test('of a disk with no room even for a journal', async () => {
    const { phone, app } = await withThreeNights();
    phone.storage.beforeOperation = () =>
      (phone.storage.databaseFull = phone.storage.files.size === 6);
    await erase(app);
    expect(await app.nights.list(10)).toHaveLength(left);
    await expectConsistentStorage(phone, app);
  });

  test('of a database that cannot grow', async () => {
    const heavy = { minutes: 480, episodes: 1000 };
    const { phone, app } = await withThreeNights(heavy);
    phone.storage.rows('PRAGMA max_page_count = 1');
    await expect(addNights(app, [nightRecord(heavy)])).rejects.toThrow('full');
    await erase(app);
    await addNights(app, [nightRecord(heavy)]);
    expect(await app.nights.list(10)).toHaveLength(left + 1);
  });
});

test('a damaged unfinished recording does not take the next one with it', async () => {
  const { phone, app: before } = await freshApp();
  await addNights(before, [nightRecord({ minutes: 200, state: 'listening' })]);
  phone.storage.rows('DELETE FROM recording_details');
  const app = await phone.launch();
  await addNights(app, [nightRecord({ start: new Date(2027, 0, 6, 3) })]);
  expect(await app.nights.list(10)).toMatchObject([{ isDamaged: false }, { isDamaged: true }]);
});
