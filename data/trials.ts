import { and, eq, gte, inArray } from 'drizzle-orm';

import type { Night } from '@/types/records';
import type { Trial } from '@/types/trials';

import { parseStored } from './columnTypes';
import { countsAt, nightsWhere } from './nightQueries';
import { nights, recordings, trials, type Sql } from './schema';

/** The one that ran last comes first. A damaged one is skipped. */
export async function loadTrials(db: Sql): Promise<Trial[]> {
  const rows = await db.select().from(trials);
  return rows
    .map(({ json }) => parseStored(json) as Trial | undefined)
    .filter((trial): trial is Trial => Array.isArray(trial?.plan) && Array.isArray(trial.nights))
    .sort((a, b) => Date.parse(b.runningSince) - Date.parse(a.runningSince));
}

export async function saveTrial(db: Sql, trial: Trial): Promise<void> {
  const json = JSON.stringify(trial);
  await db
    .insert(trials)
    .values({ id: trial.id, json })
    .onConflictDoUpdate({ target: trials.id, set: { json } });
}

export async function deleteTrial(db: Sql, id: string): Promise<void> {
  await db.delete(trials).where(eq(trials.id, id));
}

export async function deleteAllTrials(db: Sql): Promise<void> {
  await db.delete(trials);
}

/** The night that each of the recordings now belongs to, unless it was deleted. */
export async function nightsByRecording(db: Sql, ids: string[]): Promise<Map<string, Night>> {
  const rows = await db
    .select({ recordingId: recordings.id, night: nights })
    .from(recordings)
    .innerJoin(nights, eq(nights.id, recordings.nightId))
    .where(inArray(recordings.id, ids));
  return new Map(rows.map(({ recordingId, night }) => [recordingId, night]));
}

export function listCountedSince(db: Sql, now: Date, time: string, limit: number) {
  return nightsWhere(db, and(gte(nights.startedAt, time), countsAt(now))).limit(limit);
}
