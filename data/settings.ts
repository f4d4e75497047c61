import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

import { parseStored } from './columnTypes';
import { settings, type Sql } from './schema';

export async function loadSettings(db: Sql): Promise<Settings> {
  const rows = await db.select().from(settings);
  const stored = rows
    .map(({ key, json }) => [key, parseStored(json)])
    .filter(([, value]) => value !== undefined);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(stored) };
}

export async function saveSettings(db: Sql, change: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(change)) {
    const json = JSON.stringify(value);
    await db
      .insert(settings)
      .values({ key, json })
      .onConflictDoUpdate({ target: settings.key, set: { json } });
  }
}
