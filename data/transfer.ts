import { asc, count, isNotNull } from 'drizzle-orm';

import type { Sql } from './database';
import { nights } from './schema';

const hasEnded = isNotNull(nights.endedAt);

export async function countEndedNights(db: Sql): Promise<number> {
  const [row] = await db.select({ nights: count() }).from(nights).where(hasEnded);
  return row?.nights ?? 0;
}

/** Oldest first. */
export async function listEndedIds(db: Sql): Promise<string[]> {
  const rows = await db
    .select({ id: nights.id })
    .from(nights)
    .where(hasEnded)
    .orderBy(asc(nights.startedAt));
  return rows.map((night) => night.id);
}

export async function listTaggedFactorIds(db: Sql): Promise<Set<string>> {
  const rows = await db.selectDistinct({ factorIds: nights.factorIds }).from(nights);
  return new Set(rows.flatMap((row) => row.factorIds));
}
