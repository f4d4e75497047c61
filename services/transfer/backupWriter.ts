import { findRecording } from '@/data/recordingQueries';
import { clipPath } from '@/data/night/clips';
import { packDetail } from '@/data/packing';
import { listEndedIds } from '@/data/transfer';
import type { ClipStore, FileSink } from '@/types/adapters';
import type { Recording } from '@/types/recordings';
import type { Stores } from '@/types/state';

import type { ServiceContext } from '../context';
import type { Manifest } from './backupContents';
import { beginBlocks } from './blocks';
import { beginJob, type JobOptions } from './job';
import { TransferError } from './problems';

export interface BackupOptions extends JobOptions {
  withClips: boolean;
}

export interface Tally {
  nights: number;
  clips: number;
}

function jsonOf(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

function manifestOf(stores: Stores, nightCount: number): Manifest {
  const { onboardingDone, batteryTipDismissed, plannedTags, ...settings } =
    stores.settings.getState();
  const factors = stores.factors.getState().factors.map(({ order, builtIn, ...factor }) => factor);
  return { nightCount, settings, factors };
}

/** A clip whose file has gone missing is left out, so that it cannot block every backup. */
async function readClips(clipStore: ClipStore, { facts, clips }: Recording) {
  if (clips.length === 0) return [];
  const paths = (await clipStore.list(facts.id)).map((name) => `${facts.id}/${name}`);
  const present = clips.filter((clip) => paths.includes(clipPath(facts.id, clip)));
  return Promise.all(
    present.map(async (clip) => {
      const bytes = await clipStore.read(clipPath(facts.id, clip));
      return { ...clip, bytes, sizeBytes: bytes.length };
    }),
  );
}

/** Holds one night in memory at a time. A night that is still running is left out. */
export async function writeBackup(
  context: ServiceContext,
  sink: FileSink,
  options: BackupOptions,
): Promise<Tally> {
  const { database, stores, clipStore } = context;
  const checkpoint = beginJob(context, options);
  const ids = await database.read(listEndedIds);
  const blocks = await beginBlocks(sink, context);
  await blocks.write(jsonOf(manifestOf(stores, ids.length)));

  const tally = { nights: 0, clips: 0 };
  for (const id of ids) {
    checkpoint(tally.nights / ids.length);
    const record = await database.read((db) => findRecording(db, id));
    if (!record) throw new TransferError('nightsChanged');
    const clips = options.withClips ? await readClips(clipStore, record) : [];
    await blocks.write(jsonOf(record.facts));
    await blocks.write(packDetail({ ...record, clips }));
    for (const clip of clips) await blocks.write(clip.bytes);
    tally.nights++;
    tally.clips += clips.length;
  }
  checkpoint(1);
  await blocks.end();
  return tally;
}
