import { clipPath } from '@/data/night/clips';
import { makeRoundTrip } from '@/data/transfer';
import type { FileSource } from '@/types/adapters';
import { sumOf } from '@/utils/numbers';

import type { ServiceContext } from '../../context';
import { openBackup } from '../backup/reader';
import { beginJob, type Checkpoint, type JobOptions } from '../job';
import { TransferError } from '../problems';
import { planRestore } from './plan';
import { saveRows, type Restored } from './saveRows';

export type { Restored };

const BYTES_PER_RECORDING = 10e3;
/** How far the bar has come after each stage. */
const PROGRESS = { planned: 0.15, copied: 0.8 };

/** A night's saves must never wait behind a restore's long transaction. */
export function refuseDuringNight({ stores }: ServiceContext): void {
  if (stores.session.getState().phase !== 'idle') throw new TransferError('nightRunning');
}

/**
 * Adds what the phone lacks. Clip files go first, into marked folders, and one transaction then
 * saves every row: until it commits, the files are strays that the next tidying removes.
 */
export async function restoreBackup(
  context: ServiceContext,
  source: FileSource,
  options: JobOptions,
): Promise<Restored> {
  const { database, stores, clipFolders, clipStore, clock, device, nightsChanged } = context;
  const jobCheckpoint = beginJob(context, options);
  const checkpointsBetween =
    (from: number, to: number): Checkpoint =>
    (fraction) => {
      refuseDuringNight(context);
      jobCheckpoint(from * (1 - fraction) + to * fraction);
    };
  const pausesBetween = (from: number, to: number) => (fraction: number) => {
    checkpointsBetween(from, to)(fraction);
    // A phone's file calls are synchronous and its timers may be frozen. This lets the screen draw.
    return database.read(makeRoundTrip);
  };

  const backup = await openBackup(source, context);
  const plan = await planRestore(context, backup, pausesBetween(0, PROGRESS.planned));
  const { changes } = plan;
  const clipBytes = sumOf(changes, ({ newClips }) => sumOf(newClips, (clip) => clip.sizeBytes));
  const neededBytes = clipBytes + changes.length * BYTES_PER_RECORDING;
  if (neededBytes > (await device.freeBytes())) throw new TransferError('noSpace');

  const copied = clipBytes > 0 ? PROGRESS.copied : PROGRESS.planned;
  // A damaged recording that is mended may leave files which it no longer lists.
  const withFiles = changes.filter(({ isNew, newClips }) => !isNew || newClips.length > 0);
  const closeFolders = await clipFolders.openForWriting(withFiles.map(({ id }) => id));
  try {
    for (const [index, { id, newClips }] of withFiles.entries()) {
      await pausesBetween(PROGRESS.planned, copied)(index / withFiles.length);
      for (const clip of newClips) {
        await clipStore.write(clipPath(id, clip), await backup.readClip(clip));
      }
    }
    const { factors, settings, restored } = await database.write((db) =>
      saveRows(db, backup, plan, new Date(clock.now()), checkpointsBetween(copied, 1)),
    );
    stores.factors.setState({ factors });
    stores.settings.setState(settings);
    nightsChanged.call();
    return restored;
  } finally {
    await closeFolders();
  }
}
