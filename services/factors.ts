import { loadFactors, saveFactors } from '@/data/factors';
import { factorLabel } from '@/i18n/factorNames';
import type { Factor } from '@/types/records';
import { clamp } from '@/utils/numbers';

import type { ServiceContext } from './context';
import { checkFactorName, tidyFactorName, type FactorNameProblem } from './factorNames';

/** Only adding is refused past this. A longer list, from version 1 or a restore, stays whole. */
export const MAX_FACTORS = 100;

export type FactorDraft = Pick<Factor, 'name' | 'icon'> & Partial<Pick<Factor, 'everyNight'>>;
export type FactorProblem = FactorNameProblem | 'tooMany';

/** Each change resolves with why it was refused, or null once it is saved. */
export function createFactors({ database, stores, newId }: ServiceContext) {
  async function change(edit: (factors: Factor[]) => Factor[] | FactorProblem) {
    const outcome = await database.write(async (db) => {
      const edited = edit(await loadFactors(db));
      if (typeof edited === 'string') return edited;
      await saveFactors(db, edited);
      return loadFactors(db);
    });
    if (typeof outcome === 'string') return outcome;
    stores.factors.setState({ factors: outcome });
    return null;
  }

  const changeOne = (id: string, edit: (factor: Factor) => Factor) =>
    change((factors) => factors.map((factor) => (factor.id === id ? edit(factor) : factor)));

  return {
    add: ({ name: typed, icon, everyNight = false }: FactorDraft) =>
      change((factors) => {
        if (factors.length >= MAX_FACTORS) return 'tooMany';
        const name = tidyFactorName(typed);
        const order = factors.length;
        const added = { id: newId(), name, icon, order, hidden: false, builtIn: false, everyNight };
        return checkFactorName(name, factors) ?? [...factors, added];
      }),

    edit: (id: string, { name: typed, icon, everyNight }: FactorDraft) =>
      change((factors) => {
        const name = tidyFactorName(typed);
        const others = factors.filter((factor) => factor.id !== id);
        // A name left as it was shown stays translatable.
        const edited = (factor: Factor) => ({
          ...factor,
          icon,
          everyNight: everyNight ?? factor.everyNight,
          name: name === factorLabel(factor) ? factor.name : name,
        });
        return (
          checkFactorName(name, others) ??
          factors.map((factor) => (factor.id === id ? edited(factor) : factor))
        );
      }),

    /** Hiding also ends "every night", which would be a surprise when it is shown again. */
    setHidden: (id: string, hidden: boolean) =>
      changeOne(id, (factor) => ({ ...factor, hidden, everyNight: factor.everyNight && !hidden })),

    /** Negative steps move it towards the top. */
    move: (id: string, steps: number) =>
      change((factors) => {
        const moved = factors.find((factor) => factor.id === id);
        const rest = factors.filter((factor) => factor !== moved);
        if (moved) rest.splice(clamp(moved.order + steps, 0, rest.length), 0, moved);
        return rest;
      }),

    setEveryNight: (id: string, everyNight: boolean) =>
      changeOne(id, (factor) => ({ ...factor, everyNight })),
  };
}
