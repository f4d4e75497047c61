import { customType, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SENSITIVITIES } from '@/types/detection';
import { NIGHT_STATES } from '@/types/records';

// Drizzle's own blob type needs Node's Buffer.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

/** What lists and statistics read, kept apart from the larger packed sound. */
export const nights = sqliteTable('nights', {
  id: text().primaryKey(),
  startedAt: text().notNull(),
  endedAt: text(),
  utcOffsetMin: integer().notNull(),
  nightDate: text().notNull(),
  delayMin: integer().notNull(),
  sensitivity: text({ enum: SENSITIVITIES }).notNull(),
  state: text({ enum: NIGHT_STATES }).notNull(),
  listenedMin: integer().notNull(),
  snoreMin: real().notNull(),
  snorePct: real().notNull(),
  meanDb: real(),
  peakDb: real(),
  score: integer(),
  /** Sorted, so that nights with the same factors group together. */
  factorIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  note: text().notNull(),
  clipBytes: integer().notNull(),
  unread: integer({ mode: 'boolean' }).notNull(),
});

export const nightSounds = sqliteTable('night_sounds', {
  nightId: text().primaryKey(),
  packed: bytes().notNull(),
});

/** Clip folders that may hold files which no night refers to. */
export const untidyFolders = sqliteTable('untidy_folders', {
  id: integer().primaryKey(),
  nightId: text().notNull(),
});

export const factors = sqliteTable('factors', {
  id: text().primaryKey(),
  name: text().notNull(),
  icon: text().notNull(),
  order: integer('position').notNull(),
  hidden: integer({ mode: 'boolean' }).notNull(),
  builtIn: integer({ mode: 'boolean' }).notNull(),
});

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  json: text().notNull(),
});
