import { corrected, type Correction } from '@/data/night/corrections';
import { withErasures } from '@/data/night/erasures';
import { reportOf } from '@/data/night/report';
import { listSplitsAround, regroupNights } from '@/data/nightRows';
import { findRecording, listRecordingsOfNight } from '@/data/recordingQueries';
import { tagNight, updateRecording } from '@/data/recordingWrites';
import type { Sql } from '@/data/schema';
import type { Recording } from '@/types/recordings';
import { MAX_NOTE_LENGTH, type Night, type NightReport } from '@/types/records';
import { noteLimitAt } from '@/utils/noteLimit';
import { sumOf } from '@/utils/numbers';

import type { ServiceContext } from '../context';

const lengthOf = (text: string) => [...text].length;

/** What the user says about a night. Nothing that was measured changes. */
export function createNightEdits({ database, clock, nightsChanged }: ServiceContext) {
  async function save(work: (db: Sql) => Promise<void>): Promise<void> {
    await database.write(work);
    nightsChanged.call();
  }

  async function saveCorrected(
    db: Sql,
    recordings: Recording[],
    changed: Recording[],
  ): Promise<void> {
    const changedAt = new Date(clock.now()).toISOString();
    for (const [index, recording] of recordings.entries()) {
      const corrections = { ...changed[index]!.corrections, changedAt };
      await updateRecording(db, withErasures(recording, { ...recording, corrections }));
    }
    await regroupNights(db, recordings[0]?.facts.startedAt);
  }

  return {
    setFactors: (id: string, factorIds: string[]) => save((db) => tagNight(db, id, factorIds)),

    /** Notes that joining or a restore put together may be over the limit, and can still be edited. */
    setNote: (id: string, note: string) =>
      save(async (db) => {
        const recordings = await listRecordingsOfNight(db, id);
        const storedLength = sumOf(recordings, ({ facts }) => lengthOf(facts.note) + 1) - 1;
        if (lengthOf(note) > noteLimitAt(storedLength)) {
          throw new RangeError(`A note holds at most ${MAX_NOTE_LENGTH} characters.`);
        }
        for (const [index, recording] of recordings.entries()) {
          const facts = { ...recording.facts, note: index === 0 ? note : '' };
          await updateRecording(db, withErasures(recording, { ...recording, facts }));
        }
      }),

    correct: (id: string, correction: Correction) =>
      save(async (db) => {
        const recordings = await listRecordingsOfNight(db, id);
        await saveCorrected(db, recordings, corrected(recordings, correction));
      }),

    /** The Report as it would be after a trim, a claim or a choice of voices. */
    async preview({ id, isNap }: Night, correction: Correction): Promise<NightReport> {
      const recordings = await database.read((db) => listRecordingsOfNight(db, id));
      return reportOf(corrected(recordings, correction), isNap);
    },

    canRejoin: async (night: Night) =>
      (await database.read((db) => listSplitsAround(db, night))).length > 0,

    /** Undoes a split, from either side of it. */
    rejoin: (night: Night) =>
      save(async (db) => {
        const split: Recording[] = [];
        for (const id of await listSplitsAround(db, night))
          split.push((await findRecording(db, id))!);
        const mended = split.map((each) => ({
          ...each,
          corrections: { ...each.corrections, standsApart: false },
        }));
        await saveCorrected(db, split, mended);
      }),
  };
}
