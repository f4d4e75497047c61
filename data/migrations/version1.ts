export const VERSION_1 = [
  `CREATE TABLE nights (
      id TEXT PRIMARY KEY NOT NULL,
      started_at TEXT NOT NULL,
      ended_at TEXT,
      utc_offset_min INTEGER NOT NULL,
      night_date TEXT NOT NULL,
      delay_min INTEGER NOT NULL,
      sensitivity TEXT NOT NULL,
      state TEXT NOT NULL,
      listened_min INTEGER NOT NULL,
      snore_min REAL NOT NULL,
      snore_pct REAL NOT NULL,
      mean_db REAL,
      peak_db REAL,
      score INTEGER,
      factor_ids TEXT NOT NULL,
      note TEXT NOT NULL,
      clip_bytes INTEGER NOT NULL,
      unread INTEGER NOT NULL
    )`,
  'CREATE UNIQUE INDEX one_active_night ON nights (ended_at IS NULL) WHERE ended_at IS NULL',
  'CREATE INDEX nights_by_start ON nights (started_at)',
  'CREATE INDEX nights_by_date ON nights (night_date, score)',
  'CREATE INDEX nights_by_factors ON nights (state, factor_ids, score)',
  'CREATE INDEX nights_with_clips ON nights (started_at, clip_bytes) WHERE clip_bytes > 0',
  'CREATE INDEX unread_nights ON nights (started_at) WHERE unread',
  `CREATE TABLE night_sounds (
      night_id TEXT PRIMARY KEY NOT NULL REFERENCES nights (id) ON DELETE CASCADE,
      packed BLOB NOT NULL
    )`,
  'CREATE TABLE untidy_folders (id INTEGER PRIMARY KEY, night_id TEXT NOT NULL)',
  `CREATE TABLE factors (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      icon TEXT NOT NULL,
      position INTEGER NOT NULL,
      hidden INTEGER NOT NULL,
      built_in INTEGER NOT NULL
    )`,
  'CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)',
];
