import { asc } from 'drizzle-orm';

import { en } from '@/locales/en';
import type { Factor } from '@/types/records';

import { factors, type Sql } from './schema';

const BUILT_IN_ICONS = [
  ['alcohol', 'wine'],
  ['lateMeal', 'restaurant'],
  ['congestion', 'thermometer'],
  ['backSleeping', 'bed'],
  ['nasalStrip', 'bandage'],
  ['mouthTape', 'remove-circle'],
] as const;

export const BUILT_IN_FACTORS: Factor[] = BUILT_IN_ICONS.map(([id, icon], order) => ({
  id,
  name: en.factors[id],
  icon,
  order,
  hidden: false,
  builtIn: true,
  everyNight: false,
}));

/** Until the user first changes a factor, the built-in ones are the whole list. */
export async function loadFactors(db: Sql): Promise<Factor[]> {
  const stored = await db.select().from(factors).orderBy(asc(factors.order));
  return stored.length > 0 ? stored : BUILT_IN_FACTORS;
}

/** Replaces the whole list, in the order given. */
export async function saveFactors(db: Sql, list: Factor[]): Promise<void> {
  await db.delete(factors);
  await db.insert(factors).values(list.map((factor, order) => ({ ...factor, order })));
}
