const UNCHANGED = `id, sessionId, startedAt, endedAt, day, epochMs, startMs, endMs, clipStartMs,
  clipEndMs, peakDb, peakMs, avgDb, bursts, loudMs, inQuietHours, lat, lon, accuracyM, note,
  createdAt, updatedAt`;

export const INCIDENT_STEPS = [
  `CREATE TABLE newIncidents (
    id TEXT NOT NULL PRIMARY KEY,
    origin TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT NOT NULL,
    clockChangedAt TEXT,
    day TEXT NOT NULL,
    epochMs INTEGER NOT NULL,
    sessionId TEXT REFERENCES sessions (id) ON DELETE CASCADE,
    startMs INTEGER,
    endMs INTEGER,
    clipStartMs INTEGER,
    clipEndMs INTEGER,
    peakDb REAL,
    clipped INTEGER,
    peakMs INTEGER,
    avgDb REAL,
    bursts INTEGER,
    loudMs INTEGER,
    inQuietHours INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    accuracyM REAL,
    noiseType TEXT,
    namedBy TEXT,
    setAside INTEGER NOT NULL DEFAULT 0,
    judgedBy TEXT,
    effects TEXT NOT NULL DEFAULT '[]',
    room TEXT,
    witness TEXT NOT NULL DEFAULT '',
    note TEXT NOT NULL CHECK (length(note) <= 500),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK ((origin = 'written') = (sessionId IS NULL))
  )`,
  // Format 1 began every incident as "other", so that type is taken as not yet named.
  `INSERT INTO newIncidents (${UNCHANGED}, origin, clipped, noiseType, namedBy)
   SELECT ${UNCHANGED}, iif(markedByHand, 'markedByHand', 'threshold'), 0,
     nullif(noiseType, 'other'), iif(noiseType = 'other', NULL, 'resident')
   FROM incidents ORDER BY rowid`,
  'DROP TABLE incidents',
  'ALTER TABLE newIncidents RENAME TO incidents',
  'CREATE INDEX incidentsByDay ON incidents (day, epochMs, setAside)',
  'CREATE INDEX incidentsBySession ON incidents (sessionId, day, epochMs)',
  // Format 1 did not note overloads. A read above a full-scale sine, at −3 dBFS, can only be one.
  `UPDATE incidents SET clipped = peakDb >
     (SELECT 97 + micCorrectionDb + calibrationOffsetDb FROM sessions WHERE id = sessionId)`,
];
