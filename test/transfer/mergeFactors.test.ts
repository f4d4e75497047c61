import fc from 'fast-check';

import { BUILT_IN_FACTORS } from '@/data/factors';
import { findFactorNamed } from '@/services/factorNames';
import { mergeFactors } from '@/services/transfer/mergeFactors';
import type { Factor } from '@/types/records';

const IDS = ['alcohol', 'lateMeal', 'congestion', 'a', 'b', 'c'];
const NAMES = ['Alcohol', 'late MEAL', 'Congestion', 'Tea', 'tea', 'Wine', 'Run'];

/** Any list that a user can reach by adding, renaming, hiding and moving. */
const factorList = fc
  .array(
    fc.record({
      id: fc.constantFrom(...IDS),
      name: fc.constantFrom(...NAMES),
      hidden: fc.boolean(),
      place: fc.nat(8),
    }),
  )
  .map((edits) =>
    edits.reduce((list: Factor[], { place, ...edit }) => {
      const others = list.filter(({ id }) => id !== edit.id);
      if (findFactorNamed(edit.name, others)) return list;
      const before = list.find(({ id }) => id === edit.id);
      others.splice(place, 0, { icon: 'cafe', order: 0, builtIn: false, ...before, ...edit });
      return others.map((factor, order) => ({ ...factor, order }));
    }, BUILT_IN_FACTORS),
  );

const newId = () => crypto.randomUUID();
const runs = { seed: 7, numRuns: 500 };

test('any factors restored into an empty app equal the original', () => {
  const empty = { firstTime: true, taggedIds: new Set<string>(), newId };
  fc.assert(
    fc.property(factorList, (theirs) => {
      expect(mergeFactors(BUILT_IN_FACTORS, theirs, empty).factors).toEqual(theirs);
    }),
    runs,
  );
});

test('any merge keeps names and ids unique, and loses no factor of either phone', () => {
  fc.assert(
    fc.property(
      factorList,
      factorList,
      fc.boolean(),
      fc.subarray(IDS),
      (own, theirs, firstTime, tagged) => {
        const taggedIds = new Set(tagged);
        const { factors, localIds } = mergeFactors(own, theirs, { firstTime, taggedIds, newId });
        const ids = factors.map(({ id }) => id);

        expect(new Set(ids).size).toBe(ids.length);
        for (const factor of factors) expect(findFactorNamed(factor.name, factors)).toBe(factor);
        for (const { id } of theirs) expect(ids).toContain(localIds([id])[0]);
        for (const { id, name } of own) {
          expect(factors[ids.indexOf(id)]).toMatchObject(taggedIds.has(id) ? { name } : { id });
        }
      },
    ),
    runs,
  );
});
