import { readFileSync } from 'node:fs';

import { NewerDatabaseError } from '@/data/migrations';

import { FakePhone } from '../fakes/FakePhone';
import expected from '../fixtures/database-v1.json';
import { allReports, freshApp } from '../support/app';
import { silenceWarnings } from '../support/faults';
import { addNights, nightRecord } from '@/tools/simulation/records';

silenceWarnings();

test('a version 1 database opens whole', async () => {
  const phone = await FakePhone.create(readFileSync('test/fixtures/database-v1.db'));
  const app = await phone.launch();
  const { settings, factors } = app.context.stores;
  const { plannedFactorIds, ...keptSettings } = expected.settings;
  expect({
    reports: await allReports(app),
    settings: settings.getState(),
    ...factors.getState(),
  }).toMatchObject({
    ...expected,
    settings: { ...keptSettings, plannedTags: { on: plannedFactorIds } },
  });
});

test.each([
  ['from a newer release', (file) => file.writeUInt32BE(99, 60), NewerDatabaseError],
  ['with a ruined header', (file) => file.fill(7, 0, 100), 'not a database'],
  ['with ruined pages', (file) => file.fill(7, 4096), 'malformed'],
])('a database %s is refused and left as it was', async (_, spoil, error) => {
  const file = Buffer.from((await freshApp()).phone.storage.closeDatabase());
  spoil(file);
  const phone = await FakePhone.create(Uint8Array.from(file));
  const changes = [];
  phone.storage.beforeOperation = (operation) =>
    /^(select|SAVEPOINT|ROLLBACK|PRAGMA (user_version$|\w+ = ON))/.test(operation) ||
    changes.push(operation);
  await expect(phone.launch()).rejects.toThrow(error);
  expect(changes).toEqual([]);
});

test('a failed write does not quote the note in its error', async () => {
  const { phone, app } = await freshApp();
  await addNights(app, [nightRecord({ id: 'any' })]);
  phone.storage.beforeOperation = (sql) =>
    sql.startsWith('update') && Promise.reject(new Error('disk I/O error'));
  await expect(app.nights.setNote('any', 'private')).rejects.toThrow(/^disk I\/O error$/);
});

test('SQLite itself refuses a second active night', async () => {
  const { phone, app } = await freshApp();
  await addNights(app, [nightRecord({ state: 'delaying' })]);
  await expect(addNights(app, [nightRecord({ state: 'listening' })])).rejects.toThrow();
  expect(phone.storage.rows('SELECT state FROM recordings')).toEqual([['delaying']]);
});

test('no query at launch or in the lists reads every night', async () => {
  const { phone } = await freshApp({ clipRetentionDays: 7 });
  const queries = [];
  phone.storage.beforeOperation = (sql) =>
    /from "(nights|recordings)"/.test(sql) && queries.push(sql);
  const { nights } = await phone.launch();
  await Promise.all([nights.list(20), nights.last(), nights.clipBytes(), nights.report('x')]);
  const steps = queries.flatMap((sql) =>
    phone.storage.rows(`EXPLAIN QUERY PLAN ${sql}`).map((row) => row[3]),
  );
  expect(steps.length).toBeGreaterThan(7);
  expect(steps.filter((step) => !/INDEX|SUBQUERY/.test(step))).toEqual([]);
});

test('Insights read only an index', async () => {
  const { phone, app } = await freshApp();
  const queries = [];
  phone.storage.beforeOperation = (sql) => sql.includes('group by') && queries.push(sql);
  await app.insights.load();
  const steps = phone.storage.rows(`EXPLAIN QUERY PLAN ${queries[0]}`).map((row) => row[3]);
  expect(steps).toEqual(['SCAN nights USING COVERING INDEX nights_by_kind']);
});
