import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { SENSITIVITIES } from '@/types/detection';
import { NIGHT_STATES, type ClockShift } from '@/types/recordings';

import { bytes, jsonCorrections, jsonList } from './columnTypes';

export type Sql = SqliteRemoteDatabase;

const flag = () => integer({ mode: 'boolean' }).notNull();

const factColumns = () => ({
  id: text().primaryKey(),
  startedAt: text().notNull(),
  utcOffsetMin: integer().notNull(),
  clockShifts: jsonList<ClockShift>().notNull(),
  nightDate: text().notNull(),
  delayMin: integer().notNull(),
  sensitivity: text({ enum: SENSITIVITIES }).notNull(),
  detectorVersion: integer().notNull(),
  levelOffsetDb: real(),
  nudgesOn: flag(),
  state: text({ enum: NIGHT_STATES }).notNull(),
  /** Sorted. */
  factorIds: jsonList<string>().notNull(),
  note: text().notNull(),
});

export const recordings = sqliteTable('recordings', {
  ...factColumns(),
  endedAt: text(),
  /** As measured, whatever was corrected. */
  listenedMin: integer().notNull(),
  nightId: text().notNull(),
  corrections: jsonCorrections().notNull(),
  clipBytes: integer().notNull(),
  /** Of the clips that are not starred. */
  oldestClipAt: text(),
  unread: flag(),
});

export const recordingDetails = sqliteTable('recording_details', {
  recordingId: text().primaryKey(),
  packed: bytes().notNull(),
});

/** What lists and statistics read. `nightRows.ts` works each row out from the ended recordings. */
export const nights = sqliteTable('nights', {
  ...factColumns(),
  endedAt: text().notNull(),
  listenedMin: integer().notNull(),
  snoreMin: real().notNull(),
  snorePct: real().notNull(),
  meanDb: real(),
  peakDb: real(),
  score: integer(),
  recordingCount: integer().notNull(),
  asleepSec: real(),
  wokeSec: real(),
  roomDb: real(),
  undecidedVoices: integer().notNull(),
  isNap: flag(),
  leftOut: flag(),
  isDamaged: flag(),
});

/** Clip folders that may hold files which no recording refers to. */
export const untidyFolders = sqliteTable('untidy_folders', {
  id: integer().primaryKey(),
  recordingId: text().notNull(),
});

export const factors = sqliteTable('factors', {
  id: text().primaryKey(),
  name: text().notNull(),
  icon: text().notNull(),
  order: integer('position').notNull(),
  hidden: flag(),
  builtIn: flag(),
  everyNight: flag(),
});

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  json: text().notNull(),
});

export const trials = sqliteTable('trials', {
  id: text().primaryKey(),
  json: text().notNull(),
});
