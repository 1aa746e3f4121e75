import type { Sql } from '../../types';
import { inTransaction } from '../statements';

/** Step n takes format version n to n + 1. A released step never changes. */
const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE profile (field TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID',
    'CREATE TABLE settings (field TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID',
    `CREATE TABLE sessions (
      serial INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      startedAt TEXT NOT NULL,
      endedAt TEXT,
      durationMs INTEGER NOT NULL,
      audioUri TEXT NOT NULL,
      audioBytes INTEGER NOT NULL,
      clipsOnly INTEGER NOT NULL,
      state TEXT NOT NULL CHECK (state IN ('recording', 'saved', 'interrupted')),
      endReason TEXT,
      thresholdDb REAL NOT NULL,
      minDurationSec INTEGER NOT NULL,
      calibrationOffsetDb REAL NOT NULL,
      micCorrectionDb REAL NOT NULL,
      weighting TEXT NOT NULL,
      repeatedBursts INTEGER NOT NULL,
      silences TEXT NOT NULL,
      peakDb REAL,
      avgDb REAL,
      backgroundDb REAL
    )`,
    "CREATE UNIQUE INDEX oneRecordingSession ON sessions (state) WHERE state = 'recording'",
    'CREATE INDEX sessionsByStart ON sessions (startedAt)',
    // Keyed by the session's serial: a year of samples keyed by its uuid takes over 1 GB.
    `CREATE TABLE levelSamples (
      sessionSerial INTEGER NOT NULL REFERENCES sessions (serial) ON DELETE CASCADE,
      t INTEGER NOT NULL,
      tenthsDb INTEGER NOT NULL,
      PRIMARY KEY (sessionSerial, t)
    ) WITHOUT ROWID`,
    `CREATE TABLE incidents (
      id TEXT NOT NULL PRIMARY KEY,
      sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
      startedAt TEXT NOT NULL,
      endedAt TEXT NOT NULL,
      day TEXT NOT NULL,
      epochMs INTEGER NOT NULL,
      startMs INTEGER NOT NULL,
      endMs INTEGER NOT NULL,
      clipStartMs INTEGER NOT NULL,
      clipEndMs INTEGER NOT NULL,
      peakDb REAL NOT NULL,
      peakMs INTEGER NOT NULL,
      avgDb REAL NOT NULL,
      bursts INTEGER NOT NULL,
      loudMs INTEGER NOT NULL,
      markedByHand INTEGER NOT NULL,
      inQuietHours INTEGER NOT NULL,
      lat REAL,
      lon REAL,
      accuracyM REAL,
      noiseType TEXT NOT NULL,
      note TEXT NOT NULL CHECK (length(note) <= 500),
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    'CREATE INDEX incidentsByDay ON incidents (day, epochMs)',
    'CREATE INDEX incidentsBySession ON incidents (sessionId, day, epochMs)',
    `CREATE TABLE exports (
      serial INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      kind TEXT NOT NULL,
      fileUri TEXT NOT NULL,
      fileBytes INTEGER NOT NULL,
      rangeFrom TEXT NOT NULL,
      rangeTo TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      recipientName TEXT,
      incidentIds TEXT NOT NULL
    )`,
    `CREATE TABLE notices (
      kind TEXT NOT NULL PRIMARY KEY,
      sessionId TEXT REFERENCES sessions (id) ON DELETE CASCADE,
      at TEXT NOT NULL
    )`,
    'CREATE TABLE looseFiles (path TEXT PRIMARY KEY) WITHOUT ROWID',
  ],
];

export function migrate(sql: Sql, migrations = MIGRATIONS) {
  const [{ user_version: version }] = sql.execute<{ user_version: number }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new Error('This data was saved by a newer version of Earwitness. Update the app.');
  }
  migrations.slice(version).forEach((statements, index) =>
    inTransaction(sql, () => {
      statements.forEach(statement => sql.execute(statement));
      sql.execute(`PRAGMA user_version = ${version + index + 1}`);
    }),
  );
}
