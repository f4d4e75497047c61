import { and, desc, eq, getTableColumns, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { Night, NightRecord } from '@/types/records';

import type { Sql } from './database';
import { unpackDetail } from './packedDetail';
import { nights, nightSounds } from './schema';

const { clipBytes, unread, ...nightColumns } = getTableColumns(nights);
const { endedAt, listenedMin, snoreMin, snorePct, meanDb, peakDb, score, ...factColumns } =
  nightColumns;

// Spelled as in the partial indexes, which SQLite matches by their text.
export const hasClips = sql`${clipBytes} > 0`;
export const isUnread = sql`${unread}`;

function endedNights(db: Sql, condition?: SQL) {
  return db
    .select(nightColumns)
    .from(nights)
    .where(and(isNotNull(endedAt), condition))
    .orderBy(desc(nights.startedAt));
}

async function recordsWhere(db: Sql, condition: SQL | undefined): Promise<NightRecord[]> {
  const rows = await db
    .select({ facts: factColumns, packed: nightSounds.packed })
    .from(nights)
    .innerJoin(nightSounds, eq(nightSounds.nightId, nights.id))
    .where(condition);
  return rows.map(({ facts, packed }) => ({ facts, ...unpackDetail(packed) }));
}

/** Ended nights, newest first. */
export function listNights(db: Sql, limit: number, offset = 0): Promise<Night[]> {
  return endedNights(db).limit(limit).offset(offset);
}

/** Newest first. */
export function listScoredNights(db: Sql, limit: number): Promise<Night[]> {
  return endedNights(db, isNotNull(score)).limit(limit);
}

export async function findLastScoredNight(db: Sql): Promise<Night | null> {
  return (await listScoredNights(db, 1))[0] ?? null;
}

export async function findUnreadNight(db: Sql): Promise<Night | null> {
  return (await endedNights(db, isUnread).limit(1))[0] ?? null;
}

export async function findRecord(db: Sql, id: string): Promise<NightRecord | null> {
  return (await recordsWhere(db, eq(nights.id, id)))[0] ?? null;
}

export async function findUnendedRecord(db: Sql): Promise<NightRecord | null> {
  return (await recordsWhere(db, isNull(endedAt)))[0] ?? null;
}

export async function listIdsWithClipsBefore(db: Sql, time: Date): Promise<string[]> {
  const rows = await endedNights(db, and(hasClips, lt(nights.startedAt, time.toISOString())));
  return rows.map((night) => night.id);
}

export async function totalClipBytes(db: Sql): Promise<number> {
  const [row] = await db
    .select({ bytes: sql<number>`total(${clipBytes})` })
    .from(nights)
    .where(hasClips);
  return row?.bytes ?? 0;
}
