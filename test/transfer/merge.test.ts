import { allReports, freshApp, lastReport } from '../support/app';
import { expectConsistentStorage } from '../support/faults';
import { addNights, nightRecord } from '@/tools/simulation/records';
import {
  addFactor,
  backUp,
  everythingOn,
  factorsOf,
  january,
  restore,
  settingsOf,
  usedPhone,
} from './phones';

test('a backup restored into an empty app equals the original, clips included', async () => {
  const [old, fresh] = [await usedPhone(), await freshApp({ chimesOn: true })];
  expect(await restore(fresh, await backUp(old))).toEqual({ nights: 3, clips: 3 });

  const original = await everythingOn(old);
  expect(await everythingOn(fresh)).toEqual(original);
  expect(await everythingOn({ ...fresh, app: await fresh.phone.launch() })).toEqual(original);
});

test('a backup brings everything back after Delete all data', async () => {
  const own = await usedPhone();
  const [original, file] = [await everythingOn(own), await backUp(own)];
  await own.app.deleteAllData();
  await restore(own, file);
  expect(await everythingOn(own)).toEqual(original);
});

test('restoring again adds nothing and undoes no edit', async () => {
  const [file, fresh] = [await backUp(await usedPhone()), await freshApp()];
  await restore(fresh, file);
  const { nights, factors, settings } = fresh.app;
  const { night, episodes } = (await allReports(fresh.app)).at(-1)!;
  await nights.setNote(night.id, '');
  await nights.setFactors(night.id, ['congestion']);
  await nights.removeSnoring(night.id, episodes[0]!);
  await factors.edit('alcohol', { name: 'Alcohol', icon: 'wine' });
  await factors.setHidden('mouthTape', false);
  await settings.update({ delayMin: 0, clipRetentionDays: null });
  const edited = await everythingOn(fresh);

  expect(await restore(fresh, file)).toEqual({ nights: 0, clips: 0 });
  expect(await everythingOn(fresh)).toEqual(edited);
});

test('a backup with clips brings them to nights restored without', async () => {
  const [old, fresh] = [await usedPhone(), await freshApp()];
  expect(await restore(fresh, await backUp(old, false))).toEqual({ nights: 3, clips: 0 });
  expect(fresh.phone.storage.files.size).toBe(0);

  expect(await restore(fresh, await backUp(old))).toEqual({ nights: 0, clips: 3 });
  expect(await everythingOn(fresh)).toEqual(await everythingOn(old));
});

test('the clip of snoring that was partly removed stays away', async () => {
  const [old, fresh] = [await usedPhone(), await freshApp()];
  await restore(fresh, await backUp(old, false));
  const { night } = (await allReports(fresh.app)).at(-1)!;
  await fresh.app.nights.removeSnoring(night.id, { startSec: 5, durationSec: 5 });

  expect(await restore(fresh, await backUp(old))).toEqual({ nights: 0, clips: 2 });
  await expectConsistentStorage(fresh.phone, fresh.app);
});

test("a restored time limit never deletes this phone's own clips", async () => {
  const own = await freshApp({ sensitivity: 'low' });
  await addNights(own.app, [nightRecord({ start: january(-100), clips: 2 })]);
  await restore(own, await backUp(await usedPhone()));

  expect(settingsOf(await own.phone.launch())).toMatchObject({
    clipRetentionDays: null,
    sensitivity: 'low',
    delayMin: 30,
  });
  expect(own.phone.storage.files.size).toBe(5);
});

test('a factor made on both phones becomes one', async () => {
  const [old, own] = [await freshApp(), await freshApp()];
  await addNights(old.app, [nightRecord({ factorIds: [await addFactor(old.app, 'COFFEE')] })]);
  const coffee = await addFactor(own.app, 'Coffee');
  await restore(own, await backUp(old));

  expect(factorsOf(own.app).slice(6)).toMatchObject([{ id: coffee, name: 'Coffee' }]);
  expect((await lastReport(own.app)).night.factorIds).toEqual([coffee]);
});

test("a rename in the backup does not change what this phone's nights say", async () => {
  const [old, own] = [await freshApp(), await freshApp()];
  await old.app.factors.edit('alcohol', { name: 'Tea', icon: 'cafe' });
  const theirAlcohol = await addFactor(old.app, 'Alcohol');
  await addNights(old.app, [
    nightRecord({ start: january(2), factorIds: ['alcohol'] }),
    nightRecord({ start: january(3), factorIds: [theirAlcohol] }),
  ]);
  await addNights(own.app, [nightRecord({ start: january(1), factorIds: ['alcohol'] })]);
  await restore(own, await backUp(old));

  const nameOf = (id: string) => factorsOf(own.app).find((factor) => factor.id === id)?.name;
  const tags = (await own.app.nights.list(3)).flatMap((night) => night.factorIds.map(nameOf));
  expect(tags).toEqual(['Alcohol', 'Tea', 'Alcohol']);
});

test('a missing clip file does not block a backup', async () => {
  const [old, fresh] = [await usedPhone(), await freshApp()];
  old.phone.storage.files.delete([...old.phone.storage.files.keys()][0]!);
  expect(await restore(fresh, await backUp(old))).toEqual({ nights: 3, clips: 2 });
  await expectConsistentStorage(fresh.phone, fresh.app);
});
