import { loadFactors, saveFactors } from '@/data/factors';
import { factorLabel } from '@/i18n/factorNames';
import type { Factor } from '@/types/records';
import { clamp } from '@/utils/numbers';

import type { ServiceContext } from './context';
import { checkFactorName, tidyFactorName, type FactorNameProblem } from './factorNames';

export type FactorDraft = Pick<Factor, 'name' | 'icon'>;

/** Each change resolves with what is wrong with the name, or null once it is saved. */
export function createFactors({ database, stores, newId }: ServiceContext) {
  async function change(edit: (factors: Factor[]) => Factor[] | FactorNameProblem) {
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

  return {
    add: ({ name: typed, icon }: FactorDraft) =>
      change((factors) => {
        const name = tidyFactorName(typed);
        const order = factors.length;
        const added = {
          id: newId(),
          name,
          icon,
          order,
          hidden: false,
          builtIn: false,
          everyNight: false,
        };
        return checkFactorName(name, factors) ?? [...factors, added];
      }),

    edit: (id: string, { name: typed, icon }: FactorDraft) =>
      change((factors) => {
        const name = tidyFactorName(typed);
        const others = factors.filter((factor) => factor.id !== id);
        // A name left as it was shown stays translatable.
        const edited = (factor: Factor) => ({
          ...factor,
          icon,
          name: name === factorLabel(factor) ? factor.name : name,
        });
        return (
          checkFactorName(name, others) ??
          factors.map((factor) => (factor.id === id ? edited(factor) : factor))
        );
      }),

    setHidden: (id: string, hidden: boolean) =>
      change((factors) =>
        factors.map((factor) => (factor.id === id ? { ...factor, hidden } : factor)),
      ),

    /** Negative steps move it towards the top. */
    move: (id: string, steps: number) =>
      change((factors) => {
        const moved = factors.find((factor) => factor.id === id);
        const rest = factors.filter((factor) => factor !== moved);
        if (moved) rest.splice(clamp(moved.order + steps, 0, rest.length), 0, moved);
        return rest;
      }),
  };
}
