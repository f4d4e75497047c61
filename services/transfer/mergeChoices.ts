import type { Sql } from '@/data/schema';
import { loadFactors, saveFactors } from '@/data/factors';
import { totalClipBytes } from '@/data/recordingQueries';
import { loadSettings, saveSettings } from '@/data/settings';
import { listTaggedFactorIds } from '@/data/transfer';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

import type { Manifest, PortableSettings } from './backupContents';
import { mergeFactors } from './mergeFactors';

/** Takes the backup's value for each setting that this phone has left at its default. */
function mergeSettings(own: Settings, theirs: PortableSettings): PortableSettings {
  const pick = <Key extends keyof PortableSettings>(key: Key) =>
    own[key] === DEFAULT_SETTINGS[key] ? theirs[key] : own[key];
  return {
    delayMin: pick('delayMin'),
    sensitivity: pick('sensitivity'),
    chimesOn: pick('chimesOn'),
    wakeChime: pick('wakeChime'),
    clipRetentionDays: pick('clipRetentionDays'),
    language: pick('language'),
  };
}

/** Merges and saves the factors and settings. Call it before any of the backup's nights is saved. */
export async function mergeChoices(
  db: Sql,
  manifest: Manifest,
  { firstTime, newId }: { firstTime: boolean; newId(): string },
) {
  const taggedIds = await listTaggedFactorIds(db);
  const own = await loadFactors(db);
  const { factors, localIds } = mergeFactors(own, manifest.factors, {
    firstTime,
    taggedIds,
    newId,
  });
  await saveFactors(db, factors);

  if (firstTime) {
    const hasOwnClips = (await totalClipBytes(db)) > 0;
    const theirs = {
      ...manifest.settings,
      // Another phone's time limit must not delete this phone's clips.
      clipRetentionDays: hasOwnClips ? null : manifest.settings.clipRetentionDays,
    };
    await saveSettings(db, mergeSettings(await loadSettings(db), theirs));
  }
  return { factors, localIds, settings: await loadSettings(db) };
}
