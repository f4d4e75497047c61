import { millisecondsInDay } from 'date-fns/constants';

import type { Sql } from '@/data/database';
import {
  findLastScoredNight,
  findRecord,
  listIdsWithClipsBefore,
  listNights,
  totalClipBytes,
} from '@/data/nightQueries';
import { momentIn, reportOf } from '@/data/nightReport';
import { annotateNight, deleteNight, markEndedNightsRead, updateNight } from '@/data/nightWrites';
import { markUntidy } from '@/data/untidyFolders';
import type { Span } from '@/types/detection';
import { MAX_NOTE_LENGTH, type NightRecord, type NightReport } from '@/types/records';
import { attempt } from '@/utils/attempt';
import { endOf } from '@/utils/spans';

import type { ServiceContext } from './context';
import type { Playback } from './playback';
import { withoutSnoring } from './removeSnoring';

async function trimNight(db: Sql, id: string, trim: (record: NightRecord) => NightRecord) {
  const record = await findRecord(db, id);
  if (!record) return;
  await markUntidy(db, [id]);
  await updateNight(db, trim(record));
}

/** Reads and edits nights that have ended. A change that cannot be saved rejects. */
export function createNights(context: ServiceContext, playback: Playback) {
  const { database, stores, clipFolders, clock, nightsChanged } = context;

  const isRunning = (id: string) => stores.session.getState().night?.id === id;

  const daysAgo = (days: number) => new Date(clock.now() - days * millisecondsInDay);
  const idsWithClipsBefore = (time: Date) =>
    database.read((db) => listIdsWithClipsBefore(db, time));

  async function save(work: (db: Sql) => Promise<void>): Promise<void> {
    await database.write(work);
    nightsChanged.call();
  }

  async function saveAndDropAudio(work: (db: Sql) => Promise<void>): Promise<void> {
    playback.stop();
    await save(work);
    await clipFolders.tidy();
  }

  async function markRead(id: string): Promise<void> {
    if (stores.session.getState().unreadNightId !== id) return;
    stores.session.setState({ unreadNightId: null });
    await attempt(() => database.write(markEndedNightsRead));
  }

  return {
    /** Newest first. */
    list: (limit: number, offset = 0) => database.read((db) => listNights(db, limit, offset)),
    lastScored: () => database.read(findLastScoredNight),
    clipBytes: () => database.read(totalClipBytes),
    markRead,

    async report(id: string): Promise<NightReport | null> {
      if (isRunning(id)) return null;
      const record = await database.read((db) => findRecord(db, id));
      return record && reportOf(record);
    },

    setFactors: (id: string, factorIds: string[]) =>
      save((db) => annotateNight(db, id, { factorIds })),

    async setNote(id: string, note: string): Promise<void> {
      if ([...note].length > MAX_NOTE_LENGTH) {
        throw new RangeError(`A note holds at most ${MAX_NOTE_LENGTH} characters.`);
      }
      await save((db) => annotateNight(db, id, { note }));
    },

    /** "Not my snore": pass an episode, or any stretch of the night. */
    removeSnoring: (id: string, stretch: Span) =>
      saveAndDropAudio((db) => trimNight(db, id, (record) => withoutSnoring(record, stretch))),

    async remove(id: string): Promise<void> {
      await saveAndDropAudio((db) => deleteNight(db, id));
      await markRead(id);
    },

    /** How many nights would lose clips if they were kept for this many days. */
    countLosingClips: async (days: number) => (await idsWithClipsBefore(daysAgo(days))).length,

    /** Deletes the clips that are older than the setting allows. Numbers stay. */
    async applyRetention(): Promise<void> {
      const days = stores.settings.getState().clipRetentionDays;
      if (days === null) return;
      const cutoff = daysAgo(days);
      const ids = await idsWithClipsBefore(cutoff);
      if (ids.length === 0) return;
      const withFreshClips = (record: NightRecord) => ({
        ...record,
        clips: record.clips.filter((clip) => momentIn(record.facts, endOf(clip)) >= cutoff),
      });
      await saveAndDropAudio(async (db) => {
        for (const id of ids) await trimNight(db, id, withFreshClips);
      });
    },
  };
}
