import { listNotes, listSelectedNights, type NightSelection } from '@/data/history';
import type { Sql } from '@/data/schema';
import { comparable } from '@/utils/text';

import type { ServiceContext } from '../context';
import { loadTrend, type TrendView } from './trends';

export interface NightFilter extends Omit<NightSelection, 'ids'> {
  /** A note must hold each of its words. */
  text?: string;
}

/** SQLite ignores case only in ASCII, so notes are compared here. */
async function findInNotes(db: Sql, text: string): Promise<string[] | undefined> {
  const words = comparable(text).split(' ').filter(Boolean);
  if (words.length === 0) return undefined;
  const holdsAll = (note: string) => words.every((word) => note.includes(word));
  return (await listNotes(db)).filter(({ note }) => holdsAll(comparable(note))).map(({ id }) => id);
}

export function createHistory({ database, clock }: ServiceContext) {
  return {
    trend: (view: TrendView) => database.read((db) => loadTrend(db, new Date(clock.now()), view)),

    /** Newest first. */
    list: ({ text = '', ...selection }: NightFilter, limit: number) =>
      database.read(async (db) =>
        listSelectedNights(db, { ...selection, ids: await findInNotes(db, text) }, limit),
      ),
  };
}
