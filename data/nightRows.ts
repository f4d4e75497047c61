import {
  and,
  asc,
  between,
  desc,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  lt,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';

import { MAX_NIGHT_SEC, type Night } from '@/types/records';
import { momentIn } from '@/utils/bedroomClock';

import { nightOf, placeRecordings } from './night/assemble';
import { groupIntoNights, REACH_SEC } from './night/grouping';
import { findNight } from './nightQueries';
import { listRecordingsOfNight } from './recordingQueries';
import { nights, recordings, type Sql } from './schema';

// Keeps the `nights` table in step with the recordings, within the transaction that changes them.

async function listOutlines(db: Sql, condition?: SQL) {
  const { id, nightId, startedAt, endedAt, utcOffsetMin, listenedMin, corrections } = recordings;
  const rows = await db
    .select({ id, nightId, startedAt, endedAt, utcOffsetMin, listenedMin, corrections })
    .from(recordings)
    .where(and(isNotNull(endedAt), condition))
    .orderBy(startedAt);
  return rows.map((row) => ({
    ...row,
    start: Date.parse(row.startedAt) / 1000,
    end: Date.parse(row.endedAt!) / 1000,
  }));
}

/** Works out the row of the night that holds this ended recording. */
export async function refreshNight(db: Sql, recordingId: string, isNap?: boolean): Promise<void> {
  const before = await findNight(db, recordingId);
  const members = await listRecordingsOfNight(db, recordingId);
  if (members.length === 0) return;
  let night = nightOf(placeRecordings(members), isNap ?? before?.isNap ?? false);
  if (night.isDamaged && before?.recordingCount === members.length) {
    const { listenedMin, snoreMin, snorePct, meanDb, peakDb, score } = before;
    night = { ...night, listenedMin, snoreMin, snorePct, meanDb, peakDb, score };
  }
  const { id, ...set } = night;
  await db.insert(nights).values(night).onConflictDoUpdate({ target: nights.id, set });
}

/** Selects the starts that a change to one night can bear on: those between two long breaks. */
async function findReachOf(db: Sql, startedAt: string) {
  const farthestSec = MAX_NIGHT_SEC + REACH_SEC + 60;
  const earlierBy = (sec: number) =>
    sql`strftime('%Y-%m-%dT%H:%M:%fZ', recordings.started_at, ${`-${sec} seconds`})`;
  const followsBreak = sql`NOT EXISTS (
    SELECT 1 FROM recordings AS earlier
    WHERE earlier.started_at BETWEEN ${earlierBy(farthestSec)} AND recordings.started_at
      AND earlier.id != recordings.id AND earlier.ended_at >= ${earlierBy(REACH_SEC)})`;
  async function nearestBreak(side: SQL, order: typeof asc) {
    const [row] = await db
      .select({ at: recordings.startedAt })
      .from(recordings)
      .where(and(side, followsBreak))
      .orderBy(order(recordings.startedAt))
      .limit(1);
    return row?.at;
  }
  const beyond = momentIn({ startedAt }, farthestSec).toISOString();
  const from = await nearestBreak(lt(recordings.startedAt, startedAt), desc);
  const until = await nearestBreak(gt(recordings.startedAt, beyond), asc);
  return (start: Column) => and(gte(start, from ?? ''), until ? lt(start, until) : undefined);
}

/**
 * Joins, splits and labels the nights anew, after recordings came, went or were corrected. Given the
 * start of the one night that changed, it reads only those near it.
 */
export async function regroupNights(db: Sql, startedAt?: string): Promise<void> {
  const isInReach = startedAt ? await findReachOf(db, startedAt) : undefined;
  const rows = await db
    .select({ id: nights.id, isNap: nights.isNap, recordingCount: nights.recordingCount })
    .from(nights)
    .where(isInReach?.(nights.startedAt));
  const unseen = new Map(rows.map((row) => [row.id, row]));
  const changed = [];
  const outlines = await listOutlines(db, isInReach?.(recordings.startedAt));
  for (const { id, members, isNap } of groupIntoNights(outlines)) {
    const before = unseen.get(id);
    unseen.delete(id);
    const movedIds = members.filter(({ nightId }) => nightId !== id).map((member) => member.id);
    if (movedIds.length > 0) {
      await db.update(recordings).set({ nightId: id }).where(inArray(recordings.id, movedIds));
    } else if (before?.isNap === isNap && before.recordingCount === members.length) continue;
    changed.push({ id, isNap });
  }
  // Only now is every recording in its new night.
  for (const { id, isNap } of changed) await refreshNight(db, id, isNap);
  for (const id of unseen.keys()) await db.delete(nights).where(eq(nights.id, id));
}

/** The recordings at which the user split this night from the rest of itself. */
export async function listSplitsAround(db: Sql, night: Night): Promise<string[]> {
  const [from, to] = [-MAX_NIGHT_SEC, MAX_NIGHT_SEC].map((sec) =>
    momentIn(night, sec).toISOString(),
  );
  const nearby = await listOutlines(db, between(recordings.startedAt, from!, to!));
  const unsplit = nearby.map((outline) => ({
    ...outline,
    wasSplit: outline.corrections.standsApart,
    corrections: { ...outline.corrections, standsApart: false },
  }));
  const whole = groupIntoNights(unsplit).find(({ members }) =>
    members.some(({ id }) => id === night.id),
  );
  return (
    whole?.members
      .filter(({ wasSplit }) => wasSplit)
      .map(({ id }) => id)
      .filter((id) => id !== whole.id) ?? []
  );
}
