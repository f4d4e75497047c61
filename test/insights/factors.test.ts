import { BUILT_IN_FACTORS, saveFactors } from '@/data/factors';
import { MAX_FACTORS } from '@/services/factors';

import { freshApp, stopAndReport } from '../support/app';

const factorsOf = (app) => app.stores.factors.getState().factors;

async function appWithFactors(length) {
  const { phone, app } = await freshApp();
  const factorAt = (_, at) => ({ ...BUILT_IN_FACTORS[0], id: `f${at}`, name: `Factor ${at}` });
  await app.context.database.write((db) => saveFactors(db, Array.from({ length }, factorAt)));
  return { phone, app: await phone.launch() };
}

async function tagsOfNextNight(app) {
  await app.session.start();
  return (await stopAndReport(app)).night.factorIds;
}

test('adding stops at the limit', async () => {
  const { app } = await appWithFactors(MAX_FACTORS - 1);
  expect(await app.factors.add({ name: 'Last', icon: 'moon' })).toBeNull();
  expect(await app.factors.add({ name: 'One more', icon: 'moon' })).toBe('tooMany');
  expect(factorsOf(app)).toHaveLength(MAX_FACTORS);
});

test('a far longer list stays whole, and a change writes only its own rows', async () => {
  const { phone, app } = await appWithFactors(5000);
  const rowsWritten = () => phone.storage.database.exec('SELECT total_changes()')[0].values[0][0];
  const before = rowsWritten();
  await app.factors.move('f4999', -1);
  expect(rowsWritten() - before).toBe(4);
  expect(factorsOf(app).slice(4997)).toMatchObject([
    { id: 'f4997' },
    { id: 'f4999' },
    { id: 'f4998' },
  ]);
});

test('"every night" tags each Start until it is turned off or hidden', async () => {
  const { phone, app: first } = await freshApp();
  await first.factors.setEveryNight('nasalStrip', true);
  await first.factors.edit('mouthTape', { name: 'Tape', icon: 'moon', everyNight: true });
  const app = await phone.launch();
  expect(await tagsOfNextNight(app)).toEqual(['mouthTape', 'nasalStrip']);

  await app.factors.setEveryNight('nasalStrip', false);
  expect(await tagsOfNextNight(app)).toEqual(['mouthTape']);

  for (const hidden of [true, false]) await app.factors.setHidden('mouthTape', hidden);
  expect(await tagsOfNextNight(app)).toEqual([]);
});

test.each([
  [0.1, ['nasalStrip']],
  [0.9, []],
])('Start follows a trial’s plan, whatever "every night" says (lot %d)', async (lot, tags) => {
  const { app } = await freshApp();
  await app.factors.setEveryNight('nasalStrip', tags.length === 0);
  const random = jest.spyOn(Math, 'random').mockReturnValue(lot);
  await app.trials.start('nasalStrip', 14);
  random.mockRestore();
  expect(await tagsOfNextNight(app)).toEqual(tags);
});
