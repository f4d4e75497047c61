import { eq, sql } from 'drizzle-orm';

import type { Recording } from '@/types/recordings';
import { momentIn } from '@/utils/bedroomClock';
import { sumOf } from '@/utils/numbers';

import { clipCreatedAt } from './night/clips';
import { packDetail } from './packing';
import { recordingDetails, recordings, type Sql } from './schema';

/** The columns that change while a recording runs. */
export function progressOf({ facts, measurements, clips }: Recording) {
  const { state, clockShifts, nudgesOn } = facts;
  const hasEnded = state === 'finished' || state === 'interrupted';
  const oldest = clips.find(({ starred }) => !starred);
  return {
    state,
    clockShifts,
    nudgesOn,
    endedAt: hasEnded ? momentIn(facts, measurements.elapsedSec).toISOString() : null,
    oldestClipAt: oldest ? clipCreatedAt(facts, oldest) : null,
    listenedMin: Math.floor(measurements.listenedSec / 60),
    clipBytes: sumOf(clips, (clip) => clip.sizeBytes),
  };
}

/** Built once: on Hermes, Drizzle takes longer to build these than all the rest of a save. */
const preparedSaves = new WeakMap<Sql, ReturnType<typeof prepareSave>>();

function prepareSave(db: Sql, columns: string[]) {
  const id = sql.placeholder('id');
  const progress = Object.fromEntries(columns.map((name) => [name, sql.placeholder(name)]));
  return [
    db.update(recordings).set(progress).where(eq(recordings.id, id)).prepare(),
    db
      .insert(recordingDetails)
      .values({ recordingId: id, packed: sql.placeholder('packed') })
      .onConflictDoUpdate({
        target: recordingDetails.recordingId,
        set: { packed: sql`excluded.packed` },
      })
      .prepare(),
  ];
}

/** Saves what was measured, and leaves tags, note and corrections as they are stored. */
export async function saveProgress(db: Sql, recording: Recording): Promise<void> {
  const progress = progressOf(recording);
  if (!preparedSaves.has(db)) preparedSaves.set(db, prepareSave(db, Object.keys(progress)));
  const values = { ...progress, id: recording.facts.id, packed: packDetail(recording) };
  for (const statement of preparedSaves.get(db)!) await statement.run(values);
}
