import type { Trial } from '@/types/trials';

import { parseStored } from './columnTypes';
import { trials, type Sql } from './schema';

export async function loadTrials(db: Sql): Promise<Trial[]> {
  const rows = await db.select().from(trials);
  return rows.flatMap(({ json }) => (parseStored(json) as Trial | undefined) ?? []);
}

export async function saveTrial(db: Sql, trial: Trial): Promise<void> {
  const json = JSON.stringify(trial);
  await db
    .insert(trials)
    .values({ id: trial.id, json })
    .onConflictDoUpdate({ target: trials.id, set: { json } });
}

export async function deleteAllTrials(db: Sql): Promise<void> {
  await db.delete(trials);
}
