import initSqlJs, { type Database } from 'sql.js';

import type { ClipStore, SqlConnection } from '@/types/adapters';

const sqlite = initSqlJs();

/** Real SQLite in memory and a map of clip files. Both outlive the app, as a disk does. */
export class FakeStorage {
  readonly files = new Map<string, Uint8Array>();
  freeBytes = 10e9;
  filesFull = false;
  databaseFull = false;
  /** Hears of each SQL statement and file operation first. It may throw, wait or kill the app. */
  beforeOperation: (operation: string) => unknown = () => {};

  private constructor(readonly database: Database) {}

  static async create(databaseFile?: Uint8Array): Promise<FakeStorage> {
    return new FakeStorage(new (await sqlite).Database(databaseFile));
  }

  /** Undoes any open transaction, as the end of a process does, and returns the database file. */
  closeDatabase(): Uint8Array {
    this.database.exec('SAVEPOINT closing; ROLLBACK');
    return this.database.export();
  }

  rows(sql: string) {
    return this.database.exec(sql)[0]?.values ?? [];
  }

  /** `alive` never resolves once the app has been killed. */
  adapters(alive: () => Promise<void>): { connection: SqlConnection; clipStore: ClipStore } {
    const begin = async (operation: string) => {
      await alive();
      await this.beforeOperation(operation);
      await alive();
    };
    const within = (folder: string) =>
      [...this.files.keys()].filter((path) => path.startsWith(`${folder}/`));

    const connection: SqlConnection = {
      query: async (sql, params) => {
        await begin(sql);
        if (this.databaseFull && sql === 'COMMIT') throw new Error('database or disk is full');
        return this.database.exec(sql, params)[0]?.values ?? [];
      },
      close: async () => {},
    };
    const clipStore: ClipStore = {
      write: async (path, bytes) => {
        await begin(`create ${path}`);
        this.files.set(path, bytes.slice(0, bytes.length >> 1));
        await begin(`complete ${path}`);
        if (this.filesFull) throw new Error('No space left on device');
        this.files.set(path, bytes.slice());
      },
      encode: async (path, samples) => {
        const bytes = new Uint8Array(samples.length >> 6).map((_, i) => samples[i << 6]! * 1e4);
        await clipStore.write(path, bytes);
        return bytes.length;
      },
      read: async (path) => {
        await begin(`read ${path}`);
        const bytes = this.files.get(path);
        if (!bytes) throw new Error(`No such file: ${path}`);
        return bytes;
      },
      list: async (folder) => {
        await begin(`list ${folder}`);
        return within(folder).map((path) => path.slice(folder.length + 1));
      },
      remove: async (path) => {
        await begin(`remove ${path}`);
        for (const file of [path, ...within(path)]) this.files.delete(file);
      },
    };
    return { connection, clipStore };
  }
}
