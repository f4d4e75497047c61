import type { z } from 'zod';

import { clipPath } from '@/data/night/clips';
import { findNight } from '@/data/nightQueries';
import { findRecording } from '@/data/recordingQueries';
import { listEndedRecordings } from '@/data/transfer';
import { loadTrials } from '@/data/trials';
import type { ClipStore, FileSink } from '@/types/adapters';
import type { Recording } from '@/types/recordings';
import type { Night } from '@/types/records';
import { twice } from '@/utils/twice';

import type { ServiceContext } from '../../context';
import { beginJob, type JobOptions } from '../job';
import { TransferError } from '../problems';
import { beginBlocks } from './blocks';
import { couldBeClipsOf, couldBeMeasured, MAX_CLIPS } from './formats/sound';
import { VERSION_2 } from './formats/version2';
import { travellingSettings } from './travellingSettings';

export interface BackupOptions extends JobOptions {
  withClips: boolean;
}

/** A night that the file holds only in part, or not at all. */
export interface Omission {
  night: Night;
  lacks: 'recording' | 'clip';
}

export interface BackedUp {
  nights: number;
  clips: number;
  /** Newest first. */
  omissions: Omission[];
}

type Ended = Recording & { facts: { state: 'finished' | 'interrupted' } };

function jsonOf(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** What a restore would refuse is never written, or one damaged row would spoil the whole file. */
function checked<Schema extends z.ZodType>(schema: Schema, value: z.input<Schema>) {
  return schema.safeParse(value).data;
}

async function manifestOf({ database, stores }: ServiceContext, recordingCount: number) {
  const { factors } = stores.factors.getState();
  const trials = await database.read(loadTrials);
  return {
    recordingCount,
    settings: travellingSettings(stores.settings.getState()),
    factors: factors.flatMap((factor) => checked(VERSION_2.factor, factor) ?? []),
    trials: trials.flatMap((trial) => checked(VERSION_2.trial, trial) ?? []),
  };
}

async function readableClips(clipStore: ClipStore, { facts, measurements, clips }: Recording) {
  const read = await Promise.all(
    clips.map(async (clip) => {
      const reading = twice(() => clipStore.read(clipPath(facts.id, clip)));
      const bytes = await reading.catch(() => new Uint8Array());
      return { ...clip, bytes, sizeBytes: bytes.length };
    }),
  );
  const heard = read.filter(({ sizeBytes }) => sizeBytes > 0);
  if (couldBeClipsOf(measurements, heard)) return heard;
  return heard.filter((clip) => couldBeClipsOf(measurements, [clip])).slice(0, MAX_CLIPS);
}

/** Holds one recording in memory at a time. One that is still running is left out. */
export async function writeBackup(
  context: ServiceContext,
  sink: FileSink,
  options: BackupOptions,
): Promise<BackedUp> {
  const { database, clipStore } = context;
  const checkpoint = beginJob(context, options);
  const listed = await database.read(listEndedRecordings);
  const blocks = await beginBlocks(sink, context);
  await blocks.write(jsonOf(await manifestOf(context, listed.length)));

  const nightIds = new Set<string>();
  const lacking = new Map<string, Omission['lacks']>();
  let clipCount = 0;
  for (const [index, { id, nightId }] of listed.entries()) {
    checkpoint(index / listed.length);
    const recording = await database.read((db) => findRecording(db, id));
    if (!recording) throw new TransferError('nightsChanged');
    const record = checked(VERSION_2.record, recording as Ended);
    if (!record || recording.isDamaged || !couldBeMeasured(recording.measurements)) {
      lacking.set(nightId, 'recording');
      await blocks.write(new Uint8Array());
      continue;
    }
    const clips = options.withClips ? await readableClips(clipStore, recording) : [];
    const lostClips = options.withClips && clips.length < recording.clips.length;
    if (lostClips && !lacking.has(nightId)) lacking.set(nightId, 'clip');
    await blocks.write(jsonOf(record));
    await blocks.write(new Uint8Array(VERSION_2.pack({ ...recording, clips })));
    for (const clip of clips) await blocks.write(clip.bytes);
    nightIds.add(nightId);
    clipCount += clips.length;
  }

  const omissions: Omission[] = [];
  for (const [id, lacks] of lacking) {
    const night = await database.read((db) => findNight(db, id));
    if (night) omissions.unshift({ night, lacks });
  }
  checkpoint(1);
  await blocks.end();
  return { nights: nightIds.size, clips: clipCount, omissions };
}
