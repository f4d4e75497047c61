import type { SqlConnection } from '@/types/adapters';

import { VERSION_1 } from './version1';
import { VERSION_2 } from './version2';

/** A statement, or code for what SQL cannot say. Code must not lean on today's schema. */
type Step = string | ((connection: SqlConnection, now: Date) => Promise<void>);

/** Entry N takes the database from version N to N + 1. A released entry never changes. */
const MIGRATIONS: Step[][] = [VERSION_1, VERSION_2];

export class NewerDatabaseError extends Error {}

/** The work that brings the database up to date, or null if it is. Run it in one transaction. */
export async function findUpgrade(connection: SqlConnection, now: Date) {
  const [row] = await connection.query('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`);
  if (version === MIGRATIONS.length) return null;
  const steps = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  return async () => {
    for (const step of steps) {
      await (typeof step === 'string' ? connection.query(step, []) : step(connection, now));
    }
  };
}
