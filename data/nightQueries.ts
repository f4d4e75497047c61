import { and, asc, desc, eq, gt, isNotNull, lt, not, sql, type SQL } from 'drizzle-orm';

import type { Night } from '@/types/records';

import { nightIdOf } from './recordingQueries';
import { nights, type Sql } from './schema';

const isScoredNight = and(isNotNull(nights.score), not(nights.isNap));

/**
 * A night recorded while the clock ran ahead has no true date, so it waits for that date. The plus
 * keeps SQLite from choosing its index by a test that nearly every row passes.
 */
export const hasBegun = (now: Date) => sql`+${nights.startedAt} <= ${now.toISOString()}`;

/** The nights behind every average: scored, and neither naps, left out nor in the future. */
export const countsAt = (now: Date) => and(isScoredNight, not(nights.leftOut), hasBegun(now));

/** Newest first. */
export function nightsWhere(db: Sql, condition?: SQL) {
  return db.select().from(nights).where(condition).orderBy(desc(nights.startedAt));
}

async function findLatest(db: Sql, condition?: SQL): Promise<Night | null> {
  return (await nightsWhere(db, condition).limit(1))[0] ?? null;
}

export async function findNight(db: Sql, id: string): Promise<Night | null> {
  return (
    (
      await db
        .select()
        .from(nights)
        .where(eq(nights.id, nightIdOf(id)))
    )[0] ?? null
  );
}

export function listNights(db: Sql, limit: number, offset = 0): Promise<Night[]> {
  return nightsWhere(db).limit(limit).offset(offset);
}

export function listCountedNights(db: Sql, now: Date, limit: number): Promise<Night[]> {
  return nightsWhere(db, countsAt(now)).limit(limit);
}

export function listDamagedNights(db: Sql): Promise<Night[]> {
  return nightsWhere(db, sql`${nights.isDamaged}`);
}

/** "Last night": the latest that has a score, or failing that the latest. Never a nap. */
export async function findLastNight(db: Sql, now: Date): Promise<Night | null> {
  const scored = await findLatest(db, and(isScoredNight, hasBegun(now)));
  return scored ?? findLatest(db, and(not(nights.isNap), hasBegun(now)));
}

/** The rows on either side in History. */
export async function findNeighbours(db: Sql, { startedAt }: Night) {
  const nearest = async (condition: SQL, order: typeof asc) =>
    (
      await db
        .select({ id: nights.id })
        .from(nights)
        .where(condition)
        .orderBy(order(nights.startedAt))
        .limit(1)
    )[0]?.id ?? null;
  return {
    previousId: await nearest(lt(nights.startedAt, startedAt), desc),
    nextId: await nearest(gt(nights.startedAt, startedAt), asc),
  };
}
