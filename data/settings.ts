import type { Settings } from '@/types/records';

import type { Sql } from './database';
import { settings } from './schema';

export const DEFAULT_SETTINGS: Settings = {
  delayMin: 0,
  sensitivity: 'medium',
  chimesOn: true,
  wakeChime: null,
  clipRetentionDays: null,
  onboardingDone: false,
  language: 'system',
  plannedFactorIds: [],
  batteryTipDismissed: false,
};

export async function loadSettings(db: Sql): Promise<Settings> {
  const rows = await db.select().from(settings);
  const stored = Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)]));
  return { ...DEFAULT_SETTINGS, ...stored };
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
