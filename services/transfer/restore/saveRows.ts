import { loadFactors, saveFactors } from '@/data/factors';
import { regroupNights } from '@/data/nightRows';
import { totalClipBytes } from '@/data/recordingQueries';
import { insertRecording, updateRecording } from '@/data/recordingWrites';
import type { Sql } from '@/data/schema';
import { loadSettings, saveSettings } from '@/data/settings';
import { listEndedRecordings, listTaggedFactorIds } from '@/data/transfer';
import { loadTrials, saveTrial } from '@/data/trials';
import { sumOf } from '@/utils/numbers';

import type { Backup } from '../backup/reader';
import type { Checkpoint } from '../job';
import { mergeFactors, type LocalIdOf } from './mergeFactors';
import { withLocalTags } from './mergeRecording';
import { areAlike, arrivingSettings } from './mergeSettings';
import { arrivingTrials } from './mergeTrials';
import { mergeWithStored, type Plan } from './plan';

/** What a restore did. Nights are counted as History lists them, however many recordings each has. */
export interface Restored {
  nights: number;
  /** Nights that were here, and gained a note, a tag, a star, a correction or a recording. */
  updatedNights: number;
  clips: number;
  trials: number;
  changedFactors: boolean;
  changedSettings: boolean;
  /** The backup's Keep clips, where the user should be asked whether to take it. */
  offeredRetentionDays: number | null;
}

/** Resolves with the factors that these recordings carry. */
async function saveRecordings(
  db: Sql,
  backup: Backup,
  { changes, keepsOthersClips }: Plan,
  localIdOf: LocalIdOf,
  checkpoint: Checkpoint,
): Promise<string[]> {
  const factorIds: string[] = [];
  for (const [index, { offset, isNew, newClips }] of changes.entries()) {
    checkpoint(index / changes.length);
    const theirs = await backup.readRecording(offset);
    const recording = isNew
      ? withLocalTags({ ...theirs, clips: newClips }, localIdOf)
      : (await mergeWithStored(db, theirs, { localIdOf, keepsOthersClips })).recording;
    await (isNew ? insertRecording : updateRecording)(db, recording);
    factorIds.push(...recording.facts.factorIds);
  }
  await regroupNights(db);
  return factorIds;
}

async function countNightsChanged(db: Sql, { changes }: Plan) {
  const changesById = new Map(changes.map((change) => [change.id, change]));
  const [touched, hereBefore] = [new Set<string>(), new Set<string>()];
  for (const { id, nightId } of await listEndedRecordings(db)) {
    const change = changesById.get(id);
    if (change?.isNew || change?.isUpdated) touched.add(nightId);
    if (!change?.isNew) hereBefore.add(nightId);
  }
  const updatedNights = [...touched].filter((id) => hereBefore.has(id)).length;
  return { nights: touched.size - updatedNights, updatedNights };
}

/** All of a restore's writes, for one transaction. */
export async function saveRows(
  db: Sql,
  backup: Backup,
  plan: Plan,
  now: Date,
  checkpoint: Checkpoint,
) {
  const { manifest } = backup;
  const { firstTime } = plan;
  const ownFactors = await loadFactors(db);
  const ownSettings = await loadSettings(db);
  const ownTrials = await loadTrials(db);
  const hasOwnClips = (await totalClipBytes(db)) > 0;
  const usedIds = new Set([
    ...(await listTaggedFactorIds(db)),
    ...(ownSettings.plannedTags?.on ?? []),
    ...ownTrials.map(({ factorId }) => factorId),
  ]);
  const { localIdOf, listFor } = mergeFactors(ownFactors, manifest.factors, { firstTime, usedIds });

  const tags = await saveRecordings(db, backup, plan, localIdOf, checkpoint);
  const trials = arrivingTrials(ownTrials, manifest.trials, localIdOf, now);
  const factors = listFor(new Set([...tags, ...trials.map(({ factorId }) => factorId)]));
  const settings = firstTime ? arrivingSettings(ownSettings, manifest.settings, hasOwnClips) : {};
  for (const trial of trials) await saveTrial(db, trial);
  await saveFactors(db, factors);
  await saveSettings(db, settings);

  const mayOffer = firstTime && ownSettings.clipRetentionDays === null;
  const restored: Restored = {
    ...(await countNightsChanged(db, plan)),
    clips: sumOf(plan.changes, ({ newClips }) => newClips.length),
    trials: trials.length,
    changedFactors: !areAlike(factors, ownFactors),
    changedSettings: Object.keys(settings).length > 0,
    offeredRetentionDays: mayOffer ? (manifest.settings.clipRetentionDays ?? null) : null,
  };
  checkpoint(1);
  return { factors, settings, restored };
}
