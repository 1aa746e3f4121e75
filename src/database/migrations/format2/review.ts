export const REVIEW_STEPS = [
  `CREATE TABLE soundNotes (
    sessionSerial INTEGER NOT NULL REFERENCES sessions (serial) ON DELETE CASCADE,
    startMs INTEGER NOT NULL,
    kind TEXT NOT NULL,
    levels TEXT NOT NULL,
    flatDb REAL NOT NULL,
    clipped INTEGER NOT NULL,
    spectrum TEXT,
    PRIMARY KEY (sessionSerial, startMs, kind)
  ) WITHOUT ROWID`,
  // A session has a row here from its first sound until its audio is freed.
  `CREATE TABLE reviews (
    sessionId TEXT NOT NULL PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    finished INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID`,
  `CREATE TABLE soundGroups (
    id TEXT NOT NULL PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES reviews (sessionId) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    answer TEXT,
    suggestion TEXT,
    summary TEXT NOT NULL,
    soundKeys TEXT NOT NULL
  )`,
  'CREATE INDEX soundGroupsBySession ON soundGroups (sessionId)',
  `CREATE TABLE findings (
    sessionId TEXT NOT NULL REFERENCES reviews (sessionId) ON DELETE CASCADE,
    incidentId TEXT NOT NULL,
    parts TEXT NOT NULL,
    PRIMARY KEY (sessionId, incidentId)
  ) WITHOUT ROWID`,
  `CREATE TABLE deletedSpans (
    sessionId TEXT NOT NULL REFERENCES reviews (sessionId) ON DELETE CASCADE,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    PRIMARY KEY (sessionId, startMs, endMs)
  ) WITHOUT ROWID`,
  `CREATE TABLE knownSounds (
    serial INTEGER PRIMARY KEY,
    groupId TEXT NOT NULL,
    answer TEXT NOT NULL,
    print TEXT NOT NULL
  )`,
];
