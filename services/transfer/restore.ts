import type { Sql } from '@/data/schema';
import { findRecording } from '@/data/recordingQueries';
import { clipPath } from '@/data/night/clips';
import { regroupNights } from '@/data/nightRows';
import { insertRecording, updateRecording } from '@/data/recordingWrites';
import type { FileSource } from '@/types/adapters';
import type { Recording } from '@/types/recordings';
import { sumOf } from '@/utils/numbers';
import { endOf, overlaps } from '@/utils/spans';

import type { ServiceContext } from '../context';
import { openBackup, type Backup, type BackupClip, type BackupNight } from './backupReader';
import type { Tally } from './backupWriter';
import { beginJob, type Checkpoint, type JobOptions } from './job';
import { mergeChoices } from './mergeChoices';
import { TransferError } from './problems';

const BYTES_PER_NIGHT = 10e3;
/** How far the bar has come after each stage. */
const PROGRESS = { planned: 0.15, copied: 0.8 };

interface Plan {
  /** The nights that are new here or bring new clips. */
  changes: { id: string; offset: number; isNew: boolean; clips: number; clipBytes: number }[];
  firstTime: boolean;
}

/** A clip comes only if its snoring is still here, so "Not my snore" is never undone. */
function clipsToAdd(own: Recording | null, { clips }: BackupNight): BackupClip[] {
  if (!own) return clips;
  return clips.filter((clip) => {
    if (own.corrections.claims.some((claim) => !claim.isOwn && overlaps(claim, clip))) return false;
    const episode = own.measurements.episodes.findLast(({ startSec }) => startSec <= clip.startSec);
    return (
      episode && endOf(clip) <= endOf(episode) && !own.clips.some((kept) => overlaps(kept, episode))
    );
  });
}

function between(checkpoint: Checkpoint, from: number, to: number): Checkpoint {
  return (fraction) => checkpoint(from * (1 - fraction) + to * fraction);
}

/** Checks every night in the file and changes nothing. */
async function planRestore(
  { database }: ServiceContext,
  backup: Backup,
  checkpoint: Checkpoint,
): Promise<Plan> {
  const plan: Plan = { changes: [], firstTime: true };
  await backup.forEachNight(async (night, index) => {
    checkpoint(index / backup.manifest.nightCount);
    const { id } = night.facts;
    const own = await database.read((db) => findRecording(db, id));
    const clips = clipsToAdd(own, night);
    if (own) plan.firstTime = false;
    if (own && clips.length === 0) return;
    const clipBytes = sumOf(clips, (clip) => clip.sizeBytes);
    plan.changes.push({ id, offset: night.offset, isNew: !own, clips: clips.length, clipBytes });
  });
  return plan;
}

async function copyClips(
  { database, clipStore }: ServiceContext,
  backup: Backup,
  changes: Plan['changes'],
  checkpoint: Checkpoint,
): Promise<void> {
  for (const [index, { id, offset }] of changes.entries()) {
    checkpoint(index / changes.length);
    // A phone's file calls are synchronous, so this wait is also what lets the screen draw.
    const own = await database.read((db) => findRecording(db, id));
    for (const clip of clipsToAdd(own, await backup.readNight(offset))) {
      await clipStore.write(clipPath(id, clip), await backup.readClip(clip));
    }
  }
}

async function saveNight(db: Sql, night: BackupNight, isNew: boolean): Promise<void> {
  const own = isNew ? null : await findRecording(db, night.facts.id);
  if (!own) return insertRecording(db, night);
  const clips = [...own.clips, ...clipsToAdd(own, night)].sort((a, b) => a.startSec - b.startSec);
  await updateRecording(db, { ...own, clips });
}

async function saveRows(
  { database, stores, newId, nightsChanged }: ServiceContext,
  backup: Backup,
  { changes, firstTime }: Plan,
  checkpoint: Checkpoint,
): Promise<void> {
  const { factors, settings } = await database.write(async (db) => {
    const choices = await mergeChoices(db, backup.manifest, { firstTime, newId });
    for (const [index, { offset, isNew }] of changes.entries()) {
      checkpoint(index / changes.length);
      const night = await backup.readNight(offset);
      const factorIds = choices.localIds(night.facts.factorIds);
      await saveNight(db, { ...night, facts: { ...night.facts, factorIds } }, isNew);
    }
    await regroupNights(db);
    checkpoint(1);
    return choices;
  });
  stores.factors.setState({ factors });
  stores.settings.setState(settings);
  nightsChanged.call();
}

/** A night's saves must never wait behind a restore's long transaction. */
export function refuseDuringNight({ stores }: ServiceContext): void {
  if (stores.session.getState().phase !== 'idle') throw new TransferError('nightRunning');
}

/**
 * Adds what the phone lacks, and resolves with how much that was. Clip files go first, into marked
 * folders, and one transaction then saves every row: until it commits, the files are strays that
 * the next tidying removes.
 */
export async function restoreBackup(
  context: ServiceContext,
  source: FileSource,
  options: JobOptions,
): Promise<Tally> {
  const jobCheckpoint = beginJob(context, options);
  const checkpoint: Checkpoint = (fraction) => {
    refuseDuringNight(context);
    jobCheckpoint(fraction);
  };

  const backup = await openBackup(source, context);
  const plan = await planRestore(context, backup, between(checkpoint, 0, PROGRESS.planned));
  const neededBytes = sumOf(plan.changes, (change) => BYTES_PER_NIGHT + change.clipBytes);
  if (neededBytes > (await context.device.freeBytes())) throw new TransferError('noSpace');

  const withClips = plan.changes.filter((change) => change.clips > 0);
  const copied = withClips.length > 0 ? PROGRESS.copied : PROGRESS.planned;
  const closeFolders = await context.clipFolders.openForWriting(withClips.map(({ id }) => id));
  try {
    await copyClips(context, backup, withClips, between(checkpoint, PROGRESS.planned, copied));
    await saveRows(context, backup, plan, between(checkpoint, copied, 1));
  } finally {
    await closeFolders();
  }
  return {
    nights: plan.changes.filter((change) => change.isNew).length,
    clips: sumOf(withClips, (change) => change.clips),
  };
}
