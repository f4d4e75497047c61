import { sql } from 'drizzle-orm';

import { untidyFolders, type Sql } from './schema';

// Lists travel as one JSON value, since they may outnumber SQLite's parameters.

export async function markUntidy(db: Sql, recordingIds: string[]): Promise<void> {
  await db
    .insert(untidyFolders)
    .select(sql`SELECT NULL, value FROM json_each(${JSON.stringify(recordingIds)})`);
}

export function listUntidy(db: Sql): Promise<{ id: number; recordingId: string }[]> {
  return db.select().from(untidyFolders);
}

export async function clearUntidy(db: Sql, markIds: number[]): Promise<void> {
  await db
    .delete(untidyFolders)
    .where(sql`${untidyFolders.id} IN (SELECT value FROM json_each(${JSON.stringify(markIds)}))`);
}
