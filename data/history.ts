import { and, asc, between, count, desc, gte, lte, max, ne, sql, type SQL } from 'drizzle-orm';

import type { Night } from '@/types/records';

import { countsAt, nightsWhere } from './nightQueries';
import { nights, type Sql } from './schema';

/** Night dates as YYYY-MM-DD, both included. */
export interface DateRange {
  from: string;
  to: string;
}

export type DateTally = Awaited<ReturnType<typeof tallyByDate>>[number];

const total = (value: SQL) => sql<number>`total(${value})`;

/** The nights that count, by date or by the first date of their month. */
export function tallyByDate(db: Sql, now: Date, { from, to }: DateRange, unit: 'day' | 'month') {
  const date =
    unit === 'day' ? nights.nightDate : sql<string>`date(${nights.nightDate}, 'start of month')`;
  return db
    .select({
      date,
      nights: count(),
      score: total(sql`${nights.score}`),
      snoreMin: total(sql`${nights.snoreMin}`),
      dbMin: total(sql`${nights.meanDb} * ${nights.snoreMin}`),
      // Beside max(), SQLite takes a bare column from the row that holds the maximum.
      longestMin: max(nights.listenedMin),
      longestId: nights.id,
    })
    .from(nights)
    .where(and(between(nights.nightDate, from, to), countsAt(now)))
    .groupBy(date);
}

export async function findCountedDates(db: Sql, now: Date): Promise<DateRange | null> {
  const edge = (order: typeof asc) =>
    db
      .select({ date: nights.nightDate })
      .from(nights)
      .where(countsAt(now))
      .orderBy(order(nights.nightDate))
      .limit(1);
  const [first] = await edge(asc);
  const [last] = await edge(desc);
  return first && last ? { from: first.date, to: last.date } : null;
}

export function listNotes(db: Sql) {
  return db.select({ id: nights.id, note: nights.note }).from(nights).where(ne(nights.note, ''));
}

export interface NightSelection extends Partial<DateRange> {
  /** A night must have all of these. */
  factorIds?: string[];
  ids?: string[];
}

export function listSelectedNights(
  db: Sql,
  selection: NightSelection,
  limit: number,
): Promise<Night[]> {
  const { from, to, factorIds = [], ids } = selection;
  const condition = and(
    from ? gte(nights.nightDate, from) : undefined,
    to ? lte(nights.nightDate, to) : undefined,
    ids && sql`${nights.id} IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`,
    ...factorIds.map((id) => sql`instr(${nights.factorIds}, ${JSON.stringify(id)})`),
  );
  return nightsWhere(db, condition).limit(limit);
}
