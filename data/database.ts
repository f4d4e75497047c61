import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '@/types/adapters';
import { attempt } from '@/utils/attempt';

import { MIGRATIONS } from './migrations';

export type Sql = SqliteRemoteDatabase;

/** One piece of work runs at a time, so none sees another's open transaction. Never nest them. */
export interface Database {
  read<T>(work: (db: Sql) => Promise<T>): Promise<T>;
  /** All or nothing. */
  write<T>(work: (db: Sql) => Promise<T>): Promise<T>;
  /** Gives free pages back to the system. */
  shrink(): Promise<void>;
}

export class NewerDatabaseError extends Error {}

/** Drizzle's errors quote the query's parameters, which would put a note in the system's log. */
function withoutParameters(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

async function inTransaction<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  try {
    await connection.query('BEGIN IMMEDIATE', []);
    const result = await work();
    await connection.query('COMMIT', []);
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and refuses to do it again.
    await attempt(() => connection.query('ROLLBACK', []));
    throw error;
  }
}

async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`);
  if (version === MIGRATIONS.length) return;
  await inTransaction(connection, async () => {
    for (const statement of MIGRATIONS.slice(version).flat()) await connection.query(statement, []);
    await connection.query(`PRAGMA user_version = ${MIGRATIONS.length}`, []);
  });
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrate(connection);
  await connection.query('PRAGMA foreign_keys = ON', []);
  // Deleted notes are overwritten, not left in free pages.
  await connection.query('PRAGMA secure_delete = ON', []);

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
  const inTurn = <T>(work: () => Promise<T>) => lock.runExclusive(work).catch(withoutParameters);
  return {
    read: (work) => inTurn(() => work(db)),
    write: (work) => inTurn(() => inTransaction(connection, () => work(db))),
    shrink: async () => void (await inTurn(() => connection.query('VACUUM', []))),
  };
}
