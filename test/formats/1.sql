BEGIN TRANSACTION;
CREATE TABLE exports (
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
    );
INSERT INTO "exports" VALUES(1,'90cda709-aca4-4cda-aaf1-86df86fb0204','csv','exports/90cda709-aca4-4cda-aaf1-86df86fb0204/noise-incidents-2027-01-01-to-2027-01-07.csv',219,'2027-01-01','2027-01-07','2027-01-07T23:30:06.000+01:00',NULL,'["8d225c48-ef27-45be-947b-15624b9c4495"]');
CREATE TABLE incidents (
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
    );
INSERT INTO "incidents" VALUES('8d225c48-ef27-45be-947b-15624b9c4495','ca927b1a-ece9-473b-beb0-59f70163b15d','2027-01-07T23:30:01.000+01:00','2027-01-07T23:30:04.000+01:00','2027-01-07',1799361001000,1000,4000,0,6000,70.0,1000,70.0,1,3000,0,1,52.52,-13.405,12.0,'dog','Woke us both','2027-01-07T23:30:03.000+01:00','2027-01-07T23:30:06.000+01:00');
CREATE TABLE levelSamples (
      sessionSerial INTEGER NOT NULL REFERENCES sessions (serial) ON DELETE CASCADE,
      t INTEGER NOT NULL,
      tenthsDb INTEGER NOT NULL,
      PRIMARY KEY (sessionSerial, t)
    ) WITHOUT ROWID;
INSERT INTO "levelSamples" VALUES(1,0,350);
INSERT INTO "levelSamples" VALUES(1,1000,700);
INSERT INTO "levelSamples" VALUES(1,2000,700);
INSERT INTO "levelSamples" VALUES(1,3000,700);
INSERT INTO "levelSamples" VALUES(1,4000,350);
INSERT INTO "levelSamples" VALUES(1,5000,350);
CREATE TABLE looseFiles (path TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TABLE notices (
      kind TEXT NOT NULL PRIMARY KEY,
      sessionId TEXT REFERENCES sessions (id) ON DELETE CASCADE,
      at TEXT NOT NULL
    );
INSERT INTO "notices" VALUES('killed','ca927b1a-ece9-473b-beb0-59f70163b15d','2027-01-07T23:30:06.000+01:00');
CREATE TABLE profile (field TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;
INSERT INTO "profile" VALUES('country','"DE"');
INSERT INTO "profile" VALUES('fullName','"Zoë Größe"');
CREATE TABLE sessions (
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
    );
INSERT INTO "sessions" VALUES(1,'ca927b1a-ece9-473b-beb0-59f70163b15d','2027-01-07T23:30:00.000+01:00','2027-01-07T23:30:06.000+01:00',6000,'audio/ca927b1a-ece9-473b-beb0-59f70163b15d.wav',192044,0,'interrupted','killed',60.0,2,0.0,0.0,'flat',0,'[]',70.0,67.0,35.0);
CREATE TABLE settings (field TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;
INSERT INTO "settings" VALUES('disclaimerAccepted','true');
INSERT INTO "settings" VALUES('locationEnabled','true');
INSERT INTO "settings" VALUES('thresholdDb','60');
CREATE UNIQUE INDEX oneRecordingSession ON sessions (state) WHERE state = 'recording';
CREATE INDEX sessionsByStart ON sessions (startedAt);
CREATE INDEX incidentsByDay ON incidents (day, epochMs);
CREATE INDEX incidentsBySession ON incidents (sessionId, day, epochMs);
COMMIT;
PRAGMA user_version = 1;
