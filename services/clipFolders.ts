import { Mutex } from 'async-mutex';

import type { Database } from '@/data/database';
import { findRecord } from '@/data/nightQueries';
import { clipPath } from '@/data/nightReport';
import { clearUntidy, listUntidy, markUntidy } from '@/data/untidyFolders';
import type { ClipStore } from '@/types/adapters';
import { attempt } from '@/utils/attempt';

export type ClipFolders = ReturnType<typeof createClipFolders>;

/**
 * Keeps rows and files in step through any kill. A file is written before its row and removed
 * after it, and its folder is marked in the database for as long as the two may differ.
 */
export function createClipFolders(database: Database, clipStore: ClipStore) {
  const lock = new Mutex();
  const beingWritten = new Set<string>();

  async function removeStrayFiles(nightId: string): Promise<void> {
    const record = await database.read((db) => findRecord(db, nightId));
    const wanted = record?.clips.map((clip) => clipPath(nightId, clip)) ?? [];
    if (wanted.length === 0) return clipStore.remove(nightId);
    for (const name of await clipStore.list(nightId)) {
      const path = `${nightId}/${name}`;
      if (!wanted.includes(path)) await clipStore.remove(path);
    }
  }

  async function tidyMarked(): Promise<void> {
    const done: number[] = [];
    for (const { id, nightId } of await database.read(listUntidy)) {
      if (beingWritten.has(nightId)) continue;
      if (await attempt(() => removeStrayFiles(nightId))) done.push(id);
    }
    if (done.length > 0) await database.write((db) => clearUntidy(db, done));
  }

  /** Removes the files that no row refers to. What fails stays marked for the next time. */
  async function tidy(): Promise<void> {
    await attempt(() => lock.runExclusive(tidyMarked));
  }

  /** Call before writing files for these nights, and call the result once their rows are saved. */
  async function openForWriting(nightIds: string[]): Promise<() => Promise<void>> {
    await lock.runExclusive(async () => {
      await database.write((db) => markUntidy(db, nightIds));
      for (const id of nightIds) beingWritten.add(id);
    });
    return () => {
      for (const id of nightIds) beingWritten.delete(id);
      return tidy();
    };
  }

  return { tidy, openForWriting };
}
