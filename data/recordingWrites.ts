import { and, eq, getTableColumns, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Recording } from '@/types/recordings';

import { nightOf, placeRecordings, sortedSet } from './night/assemble';
import { withErasures } from './night/erasures';
import { findNight } from './nightQueries';
import { refreshNight, regroupNights } from './nightRows';
import { builtOnce, placeholdersFor } from './prepared';
import { progressOf, saveDetail, saveProgress } from './recordingProgress';
import { isUnread, listRecordingsOfNight } from './recordingQueries';
import { nights, recordings, type Sql } from './schema';
import { markUntidy } from './untidyFolders';

const insertInto = (table: SQLiteTable) =>
  builtOnce((db) =>
    db
      .insert(table)
      .values(placeholdersFor(getTableColumns(table)))
      .prepare(),
  );
const recordingInsert = insertInto(recordings);
const nightInsert = insertInto(nights);

/** Follow any number of ended ones with one `regroupNights`. */
export async function insertRecording(db: Sql, recording: Recording): Promise<void> {
  const { facts, corrections } = recording;
  const progress = progressOf(recording);
  await recordingInsert(db).run({
    ...facts,
    ...progress,
    factorIds: sortedSet(facts.factorIds),
    nightId: facts.id,
    corrections,
    // One that is still running has a Report to come.
    unread: progress.endedAt === null,
  } satisfies typeof recordings.$inferSelect);
  await saveDetail(db, recording);
  if (progress.endedAt)
    await nightInsert(db).run({ ...nightOf(placeRecordings([recording]), false) });
}

export async function addRecordings(db: Sql, list: Recording[]): Promise<void> {
  for (const recording of list) await insertRecording(db, recording);
  await regroupNights(db);
}

/** A Start whose answer was lost may have left a row with nothing in it, which would block this. */
export async function beginRecording(db: Sql, recording: Recording): Promise<void> {
  const { endedAt, listenedMin, clipBytes } = recordings;
  await db.delete(recordings).where(and(isNull(endedAt), eq(listenedMin, 0), eq(clipBytes, 0)));
  await insertRecording(db, recording);
}

export async function endRecording(db: Sql, recording: Recording): Promise<void> {
  if (recording.isDamaged) {
    // With no listened time it is set aside: no sound recording joins it.
    const { state, endedAt, listenedMin } = progressOf(recording);
    await db
      .update(recordings)
      .set({ state, endedAt, listenedMin })
      .where(eq(recordings.id, recording.facts.id));
  } else await saveProgress(db, recording);
  await regroupNights(db, recording.facts.startedAt);
}

/** Saves all of an ended recording. Follow a change of its corrections with `regroupNights`. */
export async function updateRecording(db: Sql, recording: Recording): Promise<void> {
  const { facts, corrections } = recording;
  if (!recording.isDamaged) await saveProgress(db, recording);
  await db
    .update(recordings)
    .set({ note: facts.note, factorIds: sortedSet(facts.factorIds), corrections })
    .where(eq(recordings.id, facts.id));
  await refreshNight(db, facts.id);
}

export async function forgetClipsOfDamaged(db: Sql, id: string): Promise<void> {
  await db
    .update(recordings)
    .set({ clipBytes: 0, oldestClipAt: null })
    .where(eq(recordings.id, id));
  await markUntidy(db, [id]);
  await refreshNight(db, id);
}

export async function tagNight(db: Sql, id: string, factorIds: string[]): Promise<void> {
  for (const recording of await listRecordingsOfNight(db, id)) {
    const facts = { ...recording.facts, factorIds };
    await updateRecording(db, withErasures(recording, { ...recording, facts }));
  }
}

export async function tagUnendedRecording(db: Sql, factorIds: string[]): Promise<void> {
  await db
    .update(recordings)
    .set({ factorIds: sortedSet(factorIds) })
    .where(isNull(recordings.endedAt));
}

export async function markEndedRecordingsRead(db: Sql): Promise<void> {
  await db
    .update(recordings)
    .set({ unread: false })
    .where(and(isUnread, isNotNull(recordings.endedAt)));
}

/** The rows go before their folders are marked, which makes room in a full database. */
async function deleteRecordings(db: Sql, condition?: SQL): Promise<void> {
  const gone = await db.select({ id: recordings.id }).from(recordings).where(condition);
  await db.delete(recordings).where(condition);
  await markUntidy(
    db,
    gone.map(({ id }) => id),
  );
}

export async function deleteNight(db: Sql, id: string): Promise<void> {
  const night = await findNight(db, id);
  if (!night) return;
  await deleteRecordings(db, eq(recordings.nightId, night.id));
  await regroupNights(db, night.startedAt);
}

export async function deleteAllNights(db: Sql): Promise<void> {
  await db.delete(nights);
  await deleteRecordings(db);
}
