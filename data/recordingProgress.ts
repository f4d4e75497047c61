import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Recording } from '@/types/recordings';
import { momentIn } from '@/utils/bedroomClock';
import { sumOf } from '@/utils/numbers';

import { clipCreatedAt } from './night/clips';
import { packDetail } from './packing';
import { builtOnce, placeholdersFor } from './prepared';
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

const progressUpdate = builtOnce((db) => {
  const { state, clockShifts, nudgesOn, endedAt, oldestClipAt, listenedMin, clipBytes } =
    recordings;
  return db
    .update(recordings)
    .set(
      placeholdersFor({
        state,
        clockShifts,
        nudgesOn,
        endedAt,
        oldestClipAt,
        listenedMin,
        clipBytes,
      }) as object,
    )
    .where(eq(recordings.id, sql.placeholder('id')))
    .prepare();
});

const detailUpsert = builtOnce((db) =>
  db
    .insert(recordingDetails)
    .values(placeholdersFor(getTableColumns(recordingDetails)))
    .onConflictDoUpdate({
      target: recordingDetails.recordingId,
      set: { packed: sql`excluded.packed` },
    })
    .prepare(),
);

export async function saveDetail(db: Sql, recording: Recording): Promise<void> {
  await detailUpsert(db).run({ recordingId: recording.facts.id, packed: packDetail(recording) });
}

/** Saves what was measured, and leaves tags, note and corrections as they are stored. */
export async function saveProgress(db: Sql, recording: Recording): Promise<void> {
  await progressUpdate(db).run({ id: recording.facts.id, ...progressOf(recording) });
  await saveDetail(db, recording);
}
