import fc from 'fast-check';

import { BUILT_IN_FACTORS } from '@/data/factors';
import { findFactorNamed } from '@/services/factorNames';
import { mergeFactors } from '@/services/transfer/restore/mergeFactors';
import { addNights } from '@/tools/simulation/records';
import type { Factor } from '@/types/records';

import { freshApp } from '../support/app';
import {
  addFactor,
  backUp,
  briefNight,
  factorsOf,
  january,
  NOTHING_RESTORED,
  phoneWith,
  restore,
  storeTrial,
  trialsOf,
  type Installed,
} from './phones';

const IDS = ['alcohol', 'lateMeal', 'congestion', 'a', 'b', 'c'];
const NAMES = ['Alcohol', 'late MEAL', 'Congestion', 'Tea', 'tea', 'Wine', 'Run'];

/** Any list that a user can reach by adding, renaming, hiding and moving. */
const factorList = fc
  .array(
    fc.record({
      id: fc.constantFrom(...IDS),
      name: fc.constantFrom(...NAMES),
      use: fc.constantFrom('hidden', 'shown', 'everyNight'),
      place: fc.nat(8),
    }),
  )
  .map((edits) =>
    edits.reduce((list: Factor[], { place, use, ...edit }) => {
      const others = list.filter(({ id }) => id !== edit.id);
      if (findFactorNamed(edit.name, others)) return list;
      const before = list.find(({ id }) => id === edit.id);
      const flags = { hidden: use === 'hidden', everyNight: use === 'everyNight' };
      others.splice(place, 0, {
        icon: 'cafe',
        order: 0,
        builtIn: false,
        ...before,
        ...edit,
        ...flags,
      });
      return others.map((factor, order) => ({ ...factor, order }));
    }, BUILT_IN_FACTORS),
  );

const runs = { seed: 7, numRuns: 300 };

test('any factors restored into an empty app equal the original', () => {
  const empty = { firstTime: true, usedIds: new Set<string>() };
  fc.assert(
    fc.property(factorList, (theirs) => {
      expect(mergeFactors(BUILT_IN_FACTORS, theirs, empty).listFor(new Set())).toEqual(theirs);
    }),
    runs,
  );
});

test('any merge keeps names and ids unique, and no tag of either phone changes its name', () => {
  fc.assert(
    fc.property(
      factorList,
      factorList,
      fc.boolean(),
      fc.subarray(IDS),
      (own, theirs, firstTime, used) => {
        const usedIds = new Set(used);
        const { listFor, localIdOf } = mergeFactors(own, theirs, { firstTime, usedIds });
        const factors = listFor(new Set(theirs.map(({ id }) => localIdOf(id)!)));
        const ids = factors.map(({ id }) => id);

        expect(new Set(ids).size).toBe(ids.length);
        for (const factor of factors) expect(findFactorNamed(factor.name, factors)).toBe(factor);
        for (const { id, name } of theirs)
          expect(findFactorNamed(name, factors)!.id).toBe(localIdOf(id));
        for (const { id, name } of own) {
          expect(factors[ids.indexOf(id)]).toMatchObject(usedIds.has(id) ? { name } : { id });
        }
      },
    ),
    runs,
  );
});

describe('through a backup', () => {
  const taggedNight = (day: number, id = 'nasalStrip') =>
    briefNight({ start: january(day), factorIds: [id] });
  const rename = ({ app }: Installed, id: string, name: string) =>
    app.factors.edit(id, { name, icon: 'medkit' });
  const nameOf = ({ app }: Installed, id: string) =>
    factorsOf(app).find((each) => each.id === id)?.name;
  const tagsOn = async (own: Installed) =>
    (await own.app.nights.list(99)).flatMap(({ factorIds }) =>
      factorIds.map((id) => nameOf(own, id)),
    );

  test('a factor made on both phones becomes one', async () => {
    const [old, own] = [await freshApp(), await freshApp()];
    await addNights(old.app, [taggedNight(1, await addFactor(old.app, 'COFFEE'))]);
    await addFactor(own.app, 'Coffee');
    await restore(own, await backUp(old));
    expect([factorsOf(own.app).length, await tagsOn(own)]).toEqual([7, ['Coffee']]);
  });

  test('a nasal strip that became CPAP on the old phone makes two factors, once', async () => {
    const old = await phoneWith(Array.from({ length: 10 }, (_, ago) => taggedNight(-ago)));
    await rename(old, 'nasalStrip', 'CPAP');
    await storeTrial(old.app);
    const [file, own] = [await backUp(old), await phoneWith([taggedNight(5)])];
    await restore(own, file);
    expect(await tagsOn(own)).toEqual(['Nasal strip', ...Array(10).fill('CPAP')]);

    const [{ factorId }] = await trialsOf(own.app);
    expect(nameOf(own, factorId)).toBe('CPAP');
    await rename(own, factorId, 'CPAP mask');
    expect(await restore(own, file)).toEqual(NOTHING_RESTORED);
  });

  test("a rename on the new phone does not change what the old one's nights say", async () => {
    const own = await freshApp();
    await rename(own, 'nasalStrip', 'CPAP');
    await restore(own, await backUp(await phoneWith([taggedNight(1)])));
    expect(await tagsOn(own)).toEqual(['Nasal strip']);
  });

  test('a rename between two restores reaches only the nights that arrive with it', async () => {
    const [old, own] = [await phoneWith([taggedNight(1)]), await freshApp()];
    await restore(own, await backUp(old));
    await rename(old, 'nasalStrip', 'CPAP');
    await addNights(old.app, [taggedNight(2)]);
    const file = await backUp(old);
    await restore(own, file);
    expect(await restore(own, file)).toEqual(NOTHING_RESTORED);
    expect(await tagsOn(own)).toEqual(['CPAP', 'Nasal strip']);
  });
});
