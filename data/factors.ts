import { asc, inArray } from 'drizzle-orm';

import { en } from '@/locales/en';
import type { Factor } from '@/types/records';
import { batchesOf } from '@/utils/batchesOf';

import { factors, type Sql } from './schema';

/** SQLite limits the values in one statement. */
const ROWS_AT_ONCE = 500;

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
  name: en.factors.names[id],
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

const isSame = (stored: Factor, wanted?: Factor) =>
  Object.entries(stored).every(([key, value]) => wanted?.[key as keyof Factor] === value);

/** Replaces the whole list, in the order given. Only the rows that differ are written. */
export async function saveFactors(db: Sql, list: Factor[]): Promise<void> {
  const unsaved = new Map(list.map((factor, order) => [factor.id, { ...factor, order }]));
  const staleIds: string[] = [];
  for (const stored of await db.select().from(factors)) {
    if (isSame(stored, unsaved.get(stored.id))) unsaved.delete(stored.id);
    else staleIds.push(stored.id);
  }
  for (const ids of batchesOf(staleIds, ROWS_AT_ONCE))
    await db.delete(factors).where(inArray(factors.id, ids));
  for (const rows of batchesOf([...unsaved.values()], ROWS_AT_ONCE))
    await db.insert(factors).values(rows);
}
