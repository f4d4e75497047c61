import { subDays } from 'date-fns/subDays';

import { headlineOf, withTrials } from '@/services/trials';
import { addNights } from '@/tools/simulation/records';

import { scoredNight } from '../statistics/scoredNight';
import { freshApp } from '../support/app';

export const nightsOf = (scores: number[], ...factorIds: string[]) =>
  scores.map((score) => ({ score, factorIds }));

/** An app with one night a day, in the order given, and room for a few more after them. */
export async function appWith(...groups) {
  const { phone, app } = await freshApp();
  let daysAgo = groups.flat().length + 10;
  async function add(nights) {
    const records = nights.map(({ score, ...shape }) =>
      scoredNight(score, { start: subDays(phone.nowMs, daysAgo--), ...shape }),
    );
    await addNights(app, records);
    return records.map(({ facts }) => facts.id);
  }
  return { phone, app, add, ids: await add(groups.flat()) };
}

/** What the Insights tab shows. */
export async function tabOf(app) {
  const trials = await app.trials.list();
  const rows = withTrials((await app.insights.load()).rows, trials);
  return { rows, headline: headlineOf(rows, trials) };
}
