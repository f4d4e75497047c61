import type { SqlConnection } from '@/types/adapters';
import { momentIn, zoneShiftsDuring } from '@/utils/bedroomClock';
import { endOf } from '@/utils/spans';

import { unpackVersion1 } from '../packing/version1';

const FACT_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  started_at TEXT NOT NULL,
  ended_at TEXT,
  utc_offset_min INTEGER NOT NULL,
  clock_shifts TEXT NOT NULL DEFAULT '[]',
  night_date TEXT NOT NULL,
  delay_min INTEGER NOT NULL,
  sensitivity TEXT NOT NULL,
  detector_version INTEGER NOT NULL DEFAULT 1,
  level_offset_db REAL,
  nudges_on INTEGER NOT NULL DEFAULT 0,
  state TEXT NOT NULL,
  listened_min INTEGER NOT NULL,
  factor_ids TEXT NOT NULL,
  note TEXT NOT NULL`;
const OLD_FACTS = `id, started_at, ended_at, utc_offset_min, night_date, delay_min, sensitivity, state,
  listened_min, factor_ids, note`;
const OLD_TOTALS = 'snore_min, snore_pct, mean_db, peak_db, score';

/** Version 1 did not note summer time beginning or ending in a night. */
async function findClockShifts(connection: SqlConnection): Promise<void> {
  const rows = await connection.query(
    'SELECT id, started_at, ended_at, utc_offset_min FROM nights',
    [],
  );
  for (const [id, startedAt, endedAt, utcOffsetMin] of rows as [string, string, string, number][]) {
    const elapsedSec = (Date.parse(endedAt) - Date.parse(startedAt)) / 1000;
    const shifts = zoneShiftsDuring({ startedAt, utcOffsetMin }, elapsedSec);
    for (const table of shifts.length > 0 ? ['recordings', 'nights'] : []) {
      const values = [JSON.stringify(shifts), id];
      await connection.query(`UPDATE ${table} SET clock_shifts = ? WHERE id = ?`, values);
    }
  }
}

async function dateOldestClips(connection: SqlConnection): Promise<void> {
  const rows = await connection.query(
    `SELECT id, started_at, packed FROM recordings JOIN recording_details ON id = recording_id
      WHERE clip_bytes > 0`,
    [],
  );
  for (const [id, startedAt, packed] of rows as [string, string, Uint8Array][]) {
    const values = [momentIn({ startedAt }, endOfFirstClip(packed)).toISOString(), id];
    await connection.query('UPDATE recordings SET oldest_clip_at = ? WHERE id = ?', values);
  }
}

function endOfFirstClip(packed: Uint8Array): number {
  try {
    return endOf(unpackVersion1(packed.subarray(1)).clips[0]!);
  } catch {
    // A damaged night must not keep the others from opening.
    return 0;
  }
}

/** Version 1 did not note when tags were planned, so they are taken for this evening's. */
async function datePlannedTags(connection: SqlConnection, now: Date): Promise<void> {
  await connection.query(
    `INSERT INTO settings
      SELECT 'plannedTags', json_object('plannedAt', ?, 'on', json(json), 'off', json_array())
      FROM settings WHERE key = 'plannedFactorIds' AND json_valid(json) AND json != '[]'`,
    [now.toISOString()],
  );
}

export const VERSION_2 = [
  'ALTER TABLE nights RENAME TO old_nights',
  `CREATE TABLE recordings (${FACT_COLUMNS},
    night_id TEXT NOT NULL,
    corrections TEXT NOT NULL DEFAULT '{}',
    clip_bytes INTEGER NOT NULL,
    oldest_clip_at TEXT,
    unread INTEGER NOT NULL
  )`,
  `INSERT INTO recordings (${OLD_FACTS}, night_id, clip_bytes, unread)
    SELECT ${OLD_FACTS}, id, clip_bytes, unread FROM old_nights`,
  `CREATE TABLE nights (${FACT_COLUMNS},
    snore_min REAL NOT NULL,
    snore_pct REAL NOT NULL,
    mean_db REAL,
    peak_db REAL,
    score INTEGER,
    recording_count INTEGER NOT NULL DEFAULT 1,
    asleep_sec REAL,
    woke_sec REAL,
    room_db REAL,
    undecided_voices INTEGER NOT NULL DEFAULT 0,
    is_nap INTEGER NOT NULL DEFAULT 0,
    left_out INTEGER NOT NULL DEFAULT 0,
    is_damaged INTEGER NOT NULL DEFAULT 0
  )`,
  `INSERT INTO nights (${OLD_FACTS}, ${OLD_TOTALS})
    SELECT ${OLD_FACTS}, ${OLD_TOTALS} FROM old_nights WHERE ended_at IS NOT NULL`,
  `CREATE TABLE recording_details (
    recording_id TEXT PRIMARY KEY NOT NULL REFERENCES recordings (id) ON DELETE CASCADE,
    packed BLOB NOT NULL
  )`,
  `INSERT INTO recording_details SELECT night_id, CAST(x'01' || packed AS BLOB) FROM night_sounds`,
  'DROP TABLE night_sounds',
  'DROP TABLE old_nights',
  'CREATE UNIQUE INDEX one_active_recording ON recordings (ended_at IS NULL) WHERE ended_at IS NULL',
  'CREATE INDEX recordings_by_night ON recordings (night_id)',
  'CREATE INDEX recordings_by_start ON recordings (started_at)',
  'CREATE INDEX recordings_with_clips ON recordings (oldest_clip_at, clip_bytes) WHERE clip_bytes > 0',
  `CREATE INDEX corrected_recordings ON recordings (json_extract(corrections, '$.changedAt'))
    WHERE clip_bytes > 0 AND corrections <> '{}' AND json_valid(corrections)`,
  'CREATE INDEX unread_recordings ON recordings (started_at) WHERE unread',
  'CREATE INDEX nights_by_start ON nights (started_at)',
  'CREATE INDEX nights_by_date ON nights (night_date)',
  `CREATE INDEX nights_by_kind ON nights (factor_ids, state, is_nap, left_out, sensitivity,
    detector_version, level_offset_db, nudges_on, started_at, score)`,
  'CREATE INDEX damaged_nights ON nights (started_at) WHERE is_damaged',
  'ALTER TABLE untidy_folders RENAME COLUMN night_id TO recording_id',
  'ALTER TABLE factors ADD COLUMN every_night INTEGER NOT NULL DEFAULT 0',
  'CREATE TABLE trials (id TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)',
  findClockShifts,
  dateOldestClips,
  datePlannedTags,
  `DELETE FROM settings WHERE key = 'plannedFactorIds'`,
];
