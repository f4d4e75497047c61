import { asc, count, isNotNull } from 'drizzle-orm';

import { nights, recordings, type Sql } from './schema';

export async function countNights(db: Sql): Promise<number> {
  const [row] = await db.select({ nights: count() }).from(nights);
  return row?.nights ?? 0;
}

/** Oldest first. */
export async function listEndedIds(db: Sql): Promise<string[]> {
  const rows = await db
    .select({ id: recordings.id })
    .from(recordings)
    .where(isNotNull(recordings.endedAt))
    .orderBy(asc(recordings.startedAt));
  return rows.map(({ id }) => id);
}

export async function listTaggedFactorIds(db: Sql): Promise<Set<string>> {
  const rows = await db.selectDistinct({ factorIds: recordings.factorIds }).from(recordings);
  return new Set(rows.flatMap((row) => row.factorIds));
}
