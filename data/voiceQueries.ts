import { and, desc, gte, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';

import { hasClips } from './recordingQueries';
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

/** Of the corrected recordings that have clips: the one changed last, and the newest. */
export async function listLatestCorrectedIds(db: Sql): Promise<string[]> {
  const { id, corrections, startedAt } = recordings;
  const latestBy = (time: SQLWrapper) =>
    db
      .select({ id })
      .from(recordings)
      .where(and(hasClips, sql`${corrections} <> '{}' AND json_valid(${corrections})`))
      .orderBy(desc(time))
      .limit(1);
  const rows = [
    ...(await latestBy(sql`json_extract(${corrections}, '$.changedAt')`)),
    ...(await latestBy(startedAt)),
  ];
  return [...new Set(rows.map((row) => row.id))];
}
