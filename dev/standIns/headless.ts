import { createHash, randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import { openServices } from '@/services';
import { createStores } from '@/stores';
import type { Adapters } from '@/types/adapters';

import { idleAdapters } from './idle';

/** The app's services in Node, on SQLite in memory, for benchmarks. */
export async function launchHeadless(adapters: Partial<Adapters> = {}) {
  const sqlite = new (await initSqlJs()).Database();
  const connect: Adapters['connect'] = async () => ({
    query: async (sql, params) => sqlite.exec(sql, params)[0]?.values ?? [],
    close: async () => sqlite.close(),
  });
  const sha256 = async (bytes: Uint8Array) =>
    Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer;
  const app = await openServices(
    { ...idleAdapters, connect, sha256, newId: randomUUID, ...adapters },
    createStores(),
  );
  return { ...app, databaseBytes: () => sqlite.export().length };
}
