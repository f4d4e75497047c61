import { and, asc, between, count, desc, eq, max, sql } from 'drizzle-orm';

import { countsAt } from './nightQueries';
import { nights, type Sql } from './schema';

/** Enough about some scores to give their mean and variance, and to add to another tally. */
export interface ScoreTally {
  nights: number;
  sum: number;
  sumOfSquares: number;
}

export interface FactorSetTally extends ScoreTally {
  factorIds: string[];
}

/** Night dates as YYYY-MM-DD, both included. */
export interface DateRange {
  from: string;
  to: string;
}

const tally = {
  nights: count(),
  sum: sql<number>`total(${nights.score})`,
  sumOfSquares: sql<number>`total(${nights.score} * ${nights.score})`,
};

/** Finished nights with a score, a row for each combination of factors. It reads only an index. */
export function tallyByFactorSet(db: Sql, now: Date): Promise<FactorSetTally[]> {
  return db
    .select({ factorIds: nights.factorIds, ...tally })
    .from(nights)
    .where(and(eq(nights.state, 'finished'), countsAt(now)))
    .groupBy(nights.factorIds);
}

/** Scored nights by date, or by the first date of their month, with the longest of each group. */
export function tallyByDate(db: Sql, now: Date, { from, to }: DateRange, unit: 'day' | 'month') {
  const date =
    unit === 'day' ? nights.nightDate : sql<string>`date(${nights.nightDate}, 'start of month')`;
  // Beside max(), SQLite takes a bare column from the row that holds the maximum.
  const longest = { longestMin: max(nights.listenedMin), longestId: nights.id };
  return db
    .select({ date, ...tally, ...longest })
    .from(nights)
    .where(and(between(nights.nightDate, from, to), countsAt(now)))
    .groupBy(date);
}

export async function findScoredDates(db: Sql, now: Date): Promise<DateRange | null> {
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
