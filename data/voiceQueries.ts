import { and, gte, isNotNull } from 'drizzle-orm';

import { recordings, type Sql } from './schema';

/** The first ended recordings from this time on. */
export async function listIdsSince(db: Sql, time: string, limit: number): Promise<string[]> {
  const rows = await db
    .select({ id: recordings.id })
    .from(recordings)
    .where(and(gte(recordings.startedAt, time), isNotNull(recordings.endedAt)))
    .orderBy(recordings.startedAt)
    .limit(limit);
  return rows.map(({ id }) => id);
}
