import { loadFactors } from '@/data/factors';
import { findNight } from '@/data/nightQueries';
import { findRecording } from '@/data/recordingQueries';
import type { Sql } from '@/data/schema';
import { listEndedRecordings } from '@/data/transfer';

import type { ServiceContext } from '../../context';
import type { Backup, BackupRecording } from '../backup/reader';
import { TransferError } from '../problems';
import { mergeFactors } from './mergeFactors';
import { keptClips, mergeRecording, type Merged, type Surroundings } from './mergeRecording';

/** A recording that is new here, or brings something new. */
interface Change extends Omit<Merged, 'recording'> {
  id: string;
  offset: number;
  isNew: boolean;
}

export interface Plan {
  changes: Change[];
  /** None of the backup's recordings is here yet. */
  firstTime: boolean;
  /** The setting by which the clips were chosen. */
  keepsOthersClips: boolean;
}

export async function mergeWithStored(
  db: Sql,
  theirs: BackupRecording,
  surroundings: Omit<Surroundings, 'nightNote'>,
): Promise<Merged> {
  const own = await findRecording(db, theirs.facts.id);
  if (!own) throw new TransferError('nightsChanged');
  const night = own.facts.note === theirs.facts.note ? null : await findNight(db, own.facts.id);
  return mergeRecording(own, theirs, { ...surroundings, nightNote: (night ?? own.facts).note });
}

/** Checks every recording in the file and changes nothing. */
export async function planRestore(
  { database, stores }: ServiceContext,
  backup: Backup,
  pause: (fraction: number) => Promise<void>,
): Promise<Plan> {
  const { factors, recordingCount } = backup.manifest;
  const { keepsOthersClips } = stores.settings.getState();
  // Only a recording that is here needs this, and then the restore is not a first one.
  const { localIdOf } = mergeFactors(await database.read(loadFactors), factors, {
    firstTime: false,
    usedIds: new Set(),
  });
  const ownIds = new Set((await database.read(listEndedRecordings)).map(({ id }) => id));

  const plan: Plan = { changes: [], firstTime: true, keepsOthersClips };
  await backup.forEachRecording(async (theirs, index) => {
    await pause(index / recordingCount);
    const {
      facts: { id },
      offset,
    } = theirs;
    if (!ownIds.has(id)) {
      const newClips = keptClips(theirs, theirs.clips, keepsOthersClips);
      plan.changes.push({ id, offset, isNew: true, isUpdated: false, newClips });
      return;
    }
    plan.firstTime = false;
    const { isUpdated, newClips } = await database.read((db) =>
      mergeWithStored(db, theirs, { localIdOf, keepsOthersClips }),
    );
    if (!isUpdated && newClips.length === 0) return;
    plan.changes.push({ id, offset, isNew: false, isUpdated, newClips });
  });
  return plan;
}
