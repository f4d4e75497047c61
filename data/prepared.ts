import { sql, type Placeholder } from 'drizzle-orm';

import type { Sql } from './schema';

/** For statements that run thousands of times: Drizzle takes longer to build one than SQLite to run it. */
export function builtOnce<T>(build: (db: Sql) => T): (db: Sql) => T {
  const built = new WeakMap<Sql, T>();
  return (db) => built.get(db) ?? built.set(db, build(db)).get(db)!;
}

/** A placeholder for each of these columns, under the column's own name. */
export function placeholdersFor<Name extends string>(columns: Record<Name, unknown>) {
  const entries = Object.keys(columns).map((name) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries) as Record<Name, Placeholder>;
}
