import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/types/adapters';
import { attempt } from '@/utils/attempt';

import { findUpgrade } from './migrations';
import { regroupNights } from './nightRows';
import type { Sql } from './schema';

/** One piece of work runs at a time, so none sees another's open transaction. Never nest them. */
export interface Database {
  read<T>(work: (db: Sql) => Promise<T>): Promise<T>;
  /** All or nothing. */
  write<T>(work: (db: Sql) => Promise<T>): Promise<T>;
  /** Gives free pages back to the system. */
  shrink(): Promise<void>;
}

/** SQLite's own words, which every binding passes on. */
export const isFullError = (error: unknown) => String(error).includes('database or disk is full');

/** Drizzle's errors quote the query's parameters, which would put a note in the system's log. */
function withoutParameters(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

export async function openDatabase(connection: SqlConnection, now: Date): Promise<Database> {
  const run = (statement: string) => connection.query(statement, []);
  const db = drizzle(
    async (sql, params, method) => {
      const rows = await connection.query(sql, params);
      if (method === 'get') throw new Error('Select with limit(1) instead of get().');
      return { rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
  const lock = new Mutex();
  let mayBeInTransaction = false;

  async function rollBack(): Promise<void> {
    // SQLite may have rolled back by itself, and a savepoint gives it something to end either way.
    await run('SAVEPOINT undoing');
    await run('ROLLBACK');
    mayBeInTransaction = false;
  }

  /** Nothing runs while a failed write is still open, or it would act on rows never saved. */
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = lock.runExclusive(async () => {
      if (mayBeInTransaction) await rollBack();
      return work();
    });
    return turn.catch(withoutParameters);
  }

  async function inTransaction<T>(work: (db: Sql) => Promise<T>): Promise<T> {
    try {
      mayBeInTransaction = true;
      await run('BEGIN IMMEDIATE');
      const result = await work(db);
      await run('COMMIT');
      mayBeInTransaction = false;
      return result;
    } catch (error) {
      await attempt(rollBack);
      throw error;
    }
  }

  const database: Database = {
    read: (work) => inTurn(() => work(db)),
    write: (work) => inTurn(() => inTransaction(work)),
    shrink: async () => void (await inTurn(() => run('VACUUM'))),
  };

  // The library hands out the same connection again if a failed launch could not close it.
  await rollBack();
  // Deleted notes are overwritten, not left in free pages. An upgrade deletes copies of them.
  await run('PRAGMA secure_delete = ON');
  const upgrade = await findUpgrade(connection, now);
  if (upgrade) await database.write(() => upgrade().then(() => regroupNights(db)));
  await run('PRAGMA foreign_keys = ON');
  return database;
}
