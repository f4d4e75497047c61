import { and, asc, count, gt, isNotNull, lt, not, sql } from 'drizzle-orm';

import type { Night } from '@/types/records';

import { countsAt, nightsWhere } from './nightQueries';
import { nights, recordings, type Sql } from './schema';

export async function countNights(db: Sql): Promise<number> {
  const [row] = await db.select({ nights: count() }).from(nights);
  return row?.nights ?? 0;
}

/** Newest first. */
export function pageOfCountedNights(db: Sql, now: Date, limit: number, offset: number) {
  return nightsWhere(db, countsAt(now)).limit(limit).offset(offset);
}

/** The rows of History that count in no average, and that began between these two times. */
export function listUncounted(
  db: Sql,
  now: Date,
  after?: string,
  before?: string,
): Promise<Night[]> {
  return nightsWhere(
    db,
    and(
      not(countsAt(now)!),
      after ? gt(nights.startedAt, after) : undefined,
      before ? lt(nights.startedAt, before) : undefined,
    ),
  );
}

/** Oldest first. */
export function listEndedRecordings(db: Sql) {
  return db
    .select({ id: recordings.id, nightId: recordings.nightId })
    .from(recordings)
    .where(isNotNull(recordings.endedAt))
    .orderBy(asc(recordings.startedAt));
}

export async function listTaggedFactorIds(db: Sql): Promise<string[]> {
  const rows = await db.selectDistinct({ factorIds: recordings.factorIds }).from(recordings);
  return rows.flatMap((row) => row.factorIds);
}

export async function makeRoundTrip(db: Sql): Promise<void> {
  await db.run(sql`select 1`);
}
