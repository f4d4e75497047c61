import { reportOf } from '@/data/night/report';
import {
  findLastNight,
  findNeighbours,
  findNight,
  listCountedNights,
  listDamagedNights,
  listNights,
} from '@/data/nightQueries';
import { refreshNight } from '@/data/nightRows';
import { listRecordingsOfNight } from '@/data/recordingQueries';
import { deleteNight, markEndedRecordingsRead } from '@/data/recordingWrites';
import type { Night, NightReport } from '@/types/records';
import { attempt } from '@/utils/attempt';

import type { ServiceContext } from '../context';
import type { Playback } from '../playback';
import { createClipKeeping } from './clipKeeping';
import { createNightEdits } from './edits';

export type Nights = ReturnType<typeof createNights>;

/**
 * Reads and edits nights that have ended. Any of a night's recordings' ids names it. A change that
 * cannot be saved rejects.
 */
export function createNights(context: ServiceContext, playback: Playback) {
  const { database, stores, clipFolders, clock, nightsChanged } = context;

  async function markRead(id: string): Promise<void> {
    if (stores.session.getState().unreadNightId !== id) return;
    stores.session.setState({ unreadNightId: null });
    await attempt(() => database.write(markEndedRecordingsRead));
  }

  /** Damage shows only when a night is read whole. From then on the lists know of it too. */
  async function noteDamage(ids: string[]): Promise<void> {
    for (const id of ids) {
      if (await attempt(() => database.write((db) => refreshNight(db, id)))) nightsChanged.call();
    }
  }

  async function report(id: string): Promise<NightReport | null> {
    const { night, recordings } = await database.read(async (db) => ({
      night: await findNight(db, id),
      recordings: await listRecordingsOfNight(db, id),
    }));
    if (!night) return null;
    const whole = reportOf(recordings, night.isNap);
    if (!whole.night.isDamaged) return whole;
    if (!night.isDamaged) await noteDamage([id]);
    return { ...whole, night: { ...night, isDamaged: true } };
  }

  return {
    ...createNightEdits(context),
    ...createClipKeeping(context, playback),
    /** Newest first, naps and all. */
    list: (limit: number, offset = 0) => database.read((db) => listNights(db, limit, offset)),
    last: () => database.read((db) => findLastNight(db, new Date(clock.now()))),
    /** The nights that count and came before this one, newest first. */
    before: (night: Night, limit: number) =>
      database.read((db) =>
        listCountedNights(
          db,
          new Date(Math.min(clock.now(), Date.parse(night.startedAt) - 1)),
          limit,
        ),
      ),
    neighboursOf: (night: Night) => database.read((db) => findNeighbours(db, night)),
    damaged: () => database.read(listDamagedNights),
    noteDamage,
    report,
    markRead,

    async remove(id: string): Promise<void> {
      playback.stop();
      const recordings = await database.read((db) => listRecordingsOfNight(db, id));
      await clipFolders.erase(
        recordings.map(({ facts }) => facts.id),
        (db) => deleteNight(db, id),
      );
      nightsChanged.call();
      await markRead(id);
      await clipFolders.tidy();
    },
  };
}
