export const SESSION_STEPS = [
  // A session's row is rewritten every second, so the lists that grow all night have their own rows.
  `CREATE TABLE clockMarks (
    sessionSerial INTEGER NOT NULL REFERENCES sessions (serial) ON DELETE CASCADE,
    audioMs INTEGER NOT NULL,
    at TEXT NOT NULL,
    PRIMARY KEY (sessionSerial, audioMs)
  ) WITHOUT ROWID`,
  'CREATE INDEX clockMarksByTime ON clockMarks (at)',
  `CREATE TABLE silences (
    sessionSerial INTEGER NOT NULL REFERENCES sessions (serial) ON DELETE CASCADE,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    PRIMARY KEY (sessionSerial, startMs)
  ) WITHOUT ROWID`,
  `INSERT INTO silences
   SELECT serial, value ->> 'startMs', value ->> 'endMs' FROM sessions, json_each(sessions.silences)`,
  'ALTER TABLE sessions DROP silences',
  'ALTER TABLE sessions ADD clipped INTEGER NOT NULL DEFAULT 0',
  // Only an overload reads above a full-scale sine, at −3 dBFS.
  'UPDATE sessions SET clipped = 1 WHERE peakDb > 97 + micCorrectionDb + calibrationOffsetDb',
  'ALTER TABLE sessions ADD deletedCount INTEGER NOT NULL DEFAULT 0',
  `CREATE TRIGGER countDeletedIncidents AFTER DELETE ON incidents
   WHEN old.origin IN ('threshold', 'markedByHand')
   BEGIN UPDATE sessions SET deletedCount = deletedCount + 1 WHERE id = old.sessionId; END`,
  // Format 1 took the background from all reads. Where incidents fill most of them, it is theirs.
  `UPDATE sessions SET backgroundDb = NULL WHERE durationMs * 0.8 <
     (SELECT total(endMs - startMs) FROM incidents WHERE sessionId = sessions.id)`,
  // Format 1 took every interruption for a call.
  "UPDATE sessions SET endReason = 'microphoneTaken' WHERE endReason = 'call'",
  "UPDATE notices SET kind = 'microphoneTaken' WHERE kind = 'call'",
  'ALTER TABLE notices ADD resumedAt TEXT',
  "ALTER TABLE sessions ADD offsetSource TEXT NOT NULL DEFAULT 'unrecorded'",
  `UPDATE settings SET field = 'offsetSource', json = iif(json = 'true', '"unrecorded"', '"none"')
   WHERE field = 'calibrated'`,
];
