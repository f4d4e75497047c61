import { and, desc, eq, getTableColumns, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';

import type { Recording, RecordingDetail } from '@/types/recordings';

import { unpackDetail } from './packing';
import { builtOnce } from './prepared';
import { recordingDetails, recordings, type Sql } from './schema';

const { endedAt, listenedMin, nightId, corrections, clipBytes, oldestClipAt, unread, ...facts } =
  getTableColumns(recordings);

// Spelled as in the partial indexes, which SQLite matches by their text.
export const hasClips = sql`${clipBytes} > 0`;
export const isUnread = sql`${unread}`;

function detailOf(
  packed: Uint8Array | null,
  elapsedSec: number,
): RecordingDetail & Pick<Recording, 'isDamaged'> {
  try {
    return unpackDetail(packed!);
  } catch {
    const lists = { minuteMaxDb: [], minuteRoomDb: [], episodes: [], gaps: [], voiceprints: [] };
    return { measurements: { elapsedSec, listenedSec: 0, ...lists }, clips: [], isDamaged: true };
  }
}

function selectWhere(db: Sql, condition: SQL | undefined) {
  return db
    .select({ facts, corrections, endedAt, listenedMin, packed: recordingDetails.packed })
    .from(recordings)
    .leftJoin(recordingDetails, eq(recordingDetails.recordingId, recordings.id))
    .where(condition);
}

const selectById = builtOnce((db) =>
  selectWhere(db, eq(recordings.id, sql.placeholder('id'))).prepare(),
);

/** Oldest first. */
function recordingsOf(rows: Awaited<ReturnType<typeof selectWhere>>): Recording[] {
  const startOf = (row: (typeof rows)[number]) => Date.parse(row.facts.startedAt);
  return rows
    .sort((a, b) => startOf(a) - startOf(b))
    .map((row) => {
      const elapsedSec = row.endedAt
        ? (Date.parse(row.endedAt) - startOf(row)) / 1000
        : row.listenedMin * 60;
      return {
        facts: row.facts,
        corrections: row.corrections,
        ...detailOf(row.packed, elapsedSec),
      };
    });
}

export async function findRecording(db: Sql, id: string): Promise<Recording | null> {
  return recordingsOf(await selectById(db).all({ id }))[0] ?? null;
}

export async function findUnendedRecording(db: Sql): Promise<Recording | null> {
  return recordingsOf(await selectWhere(db, isNull(endedAt)))[0] ?? null;
}

/** A night goes by the id of its first recording, and answers to those of the others too. */
export const nightIdOf = (recordingId: string) =>
  sql`(SELECT night_id FROM recordings WHERE id = ${recordingId})`;

export function listRecordingsOfNight(db: Sql, id: string): Promise<Recording[]> {
  return selectWhere(db, and(eq(nightId, nightIdOf(id)), isNotNull(endedAt))).then(recordingsOf);
}

export async function findUnreadNightId(db: Sql): Promise<string | null> {
  const [row] = await db
    .select({ nightId })
    .from(recordings)
    .where(and(isUnread, isNotNull(endedAt)))
    .orderBy(desc(recordings.startedAt))
    .limit(1);
  return row?.nightId ?? null;
}

/** The recordings that have a clip from before this time which is not starred. */
export function listWithClipsBefore(db: Sql, time: string) {
  return db
    .select({ id: recordings.id, nightId })
    .from(recordings)
    .where(and(hasClips, lt(oldestClipAt, time)));
}

export async function listIdsWithClips(db: Sql): Promise<string[]> {
  const rows = await db.select({ id: recordings.id }).from(recordings).where(hasClips);
  return rows.map(({ id }) => id);
}

export async function totalClipBytes(db: Sql): Promise<number> {
  const [row] = await db
    .select({ bytes: sql<number>`total(${clipBytes})` })
    .from(recordings)
    .where(hasClips);
  return row?.bytes ?? 0;
}
