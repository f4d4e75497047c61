import { Mutex } from 'async-mutex';

import { isFullError, type Database } from '@/data/database';
import { clipPath } from '@/data/night/clips';
import { findRecording, listIdsWithClips } from '@/data/recordingQueries';
import type { Sql } from '@/data/schema';
import { clearUntidy, listUntidy, markUntidy } from '@/data/untidyFolders';
import type { Adapters } from '@/types/adapters';
import { attempt } from '@/utils/attempt';

import { waitBriefly } from './waitBriefly';

export type ClipFolders = ReturnType<typeof createClipFolders>;

/**
 * Keeps rows and files in step through any kill. A file is written before its row and removed
 * after it, and its folder is marked in the database for as long as the two may differ.
 */
export function createClipFolders(
  database: Database,
  { clipStore, clock }: Pick<Adapters, 'clipStore' | 'clock'>,
) {
  const lock = new Mutex();
  const beingWritten = new Set<string>();

  async function removeStrayFiles(id: string): Promise<void> {
    const recording = await database.read((db) => findRecording(db, id));
    if (recording?.isDamaged && (await database.read(listIdsWithClips)).includes(id)) return;
    const wanted = recording?.clips.map((clip) => clipPath(id, clip)) ?? [];
    if (wanted.length === 0) return clipStore.remove(id);
    for (const name of await clipStore.list(id)) {
      const path = `${id}/${name}`;
      if (!wanted.includes(path)) await clipStore.remove(path);
    }
  }

  async function tidyMarked(): Promise<void> {
    const done: number[] = [];
    for (const { id, recordingId } of await database.read(listUntidy)) {
      if (beingWritten.has(recordingId)) continue;
      const tidied = attempt(() => removeStrayFiles(recordingId).then(() => done.push(id)));
      // After one hang the rest wait too, or each would hold up the next Start in turn.
      if (!(await waitBriefly(clock, tidied))) break;
    }
    if (done.length > 0) await database.write((db) => clearUntidy(db, done));
  }

  /** Removes the files that no row refers to. What fails stays marked for the next time. */
  async function tidy(): Promise<void> {
    await attempt(() => lock.runExclusive(tidyMarked));
  }

  /** Call before writing these recordings' files, and call the result once their rows are saved. */
  async function openForWriting(ids: string[]): Promise<() => Promise<void>> {
    await lock.runExclusive(async () => {
      await database.write((db) => markUntidy(db, ids));
      for (const id of ids) beingWritten.add(id);
    });
    return () => {
      for (const id of ids) beingWritten.delete(id);
      return tidy();
    };
  }

  /**
   * Saves a deletion, after which `tidy` removes these files and folders. Only where there is no
   * room even for that write do they go first.
   */
  async function erase(
    paths: Iterable<string>,
    deleteRows: (db: Sql) => Promise<void>,
  ): Promise<void> {
    try {
      await database.write(deleteRows);
    } catch (error) {
      if (!isFullError(error)) throw error;
      for (const path of paths) await attempt(() => clipStore.remove(path));
      await database.write(deleteRows);
    }
  }

  return { tidy, openForWriting, erase };
}
