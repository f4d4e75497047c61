import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { NightFacts, NightRecord } from '@/types/records';
import { sumOf } from '@/utils/numbers';

import type { Sql } from './database';
import { hasClips, isUnread } from './nightQueries';
import { nightOf } from './nightReport';
import { packDetail } from './packedDetail';
import { nights, nightSounds, untidyFolders } from './schema';
import { markUntidy } from './untidyFolders';

function sortedSet(ids: string[]): string[] {
  return [...new Set(ids)].sort();
}

function rowOf(record: NightRecord) {
  return {
    ...nightOf(record),
    factorIds: sortedSet(record.facts.factorIds),
    clipBytes: sumOf(record.clips, (clip) => clip.sizeBytes),
  };
}

/** A night that is still running has a Report to come, so it starts out unread. */
export async function insertNight(db: Sql, record: NightRecord): Promise<void> {
  const row = rowOf(record);
  await db.insert(nights).values({ ...row, unread: row.endedAt === null });
  await db.insert(nightSounds).values({ nightId: row.id, packed: packDetail(record) });
}

export async function updateNight(db: Sql, record: NightRecord): Promise<void> {
  const { id, ...row } = rowOf(record);
  await db.update(nights).set(row).where(eq(nights.id, id));
  await db
    .update(nightSounds)
    .set({ packed: packDetail(record) })
    .where(eq(nightSounds.nightId, id));
}

export async function annotateNight(
  db: Sql,
  id: string,
  { note, factorIds }: Partial<Pick<NightFacts, 'note' | 'factorIds'>>,
): Promise<void> {
  await db
    .update(nights)
    .set({ note, factorIds: factorIds && sortedSet(factorIds) })
    .where(eq(nights.id, id));
}

export async function markEndedNightsRead(db: Sql): Promise<void> {
  await db
    .update(nights)
    .set({ unread: false })
    .where(and(isUnread, isNotNull(nights.endedAt)));
}

export async function deleteNight(db: Sql, id: string): Promise<void> {
  await markUntidy(db, [id]);
  await db.delete(nights).where(eq(nights.id, id));
}

export async function deleteAllNights(db: Sql): Promise<void> {
  await db.insert(untidyFolders).select(sql`SELECT NULL, id FROM ${nights} WHERE ${hasClips}`);
  await db.delete(nights);
}
