import { and, count, eq, sql } from 'drizzle-orm';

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
