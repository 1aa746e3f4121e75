PRAGMA user_version = 1;
CREATE TABLE profile (field TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE settings (field TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;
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
CREATE UNIQUE INDEX oneRecordingSession ON sessions (state) WHERE state = 'recording';
CREATE INDEX sessionsByStart ON sessions (startedAt);
CREATE TABLE levelSamples (
      sessionSerial INTEGER NOT NULL REFERENCES sessions (serial) ON DELETE CASCADE,
      t INTEGER NOT NULL,
      tenthsDb INTEGER NOT NULL,
      PRIMARY KEY (sessionSerial, t)
    ) WITHOUT ROWID;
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
CREATE INDEX incidentsByDay ON incidents (day, epochMs);
CREATE INDEX incidentsBySession ON incidents (sessionId, day, epochMs);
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
CREATE TABLE notices (
      kind TEXT NOT NULL PRIMARY KEY,
      sessionId TEXT REFERENCES sessions (id) ON DELETE CASCADE,
      at TEXT NOT NULL
    );
CREATE TABLE looseFiles (path TEXT PRIMARY KEY) WITHOUT ROWID;
INSERT INTO profile VALUES
  ('address', '"Weserstraße 12\n12047 Berlin"'),
  ('country', '"DE"'),
  ('fullName', '"Zoë Größe"'),
  ('recipientAddress', '"Kantstraße 8\n10623 Berlin"'),
  ('recipientName', '"Hausverwaltung Lindner"'),
  ('unit', '"3. OG links"');
INSERT INTO settings VALUES
  ('calibrated', 'true'),
  ('calibrationOffsetDb', '-2.5'),
  ('disclaimerAccepted', 'true'),
  ('locationEnabled', 'false'),
  ('quietHours', '[{"weekday":0,"start":"22:00","end":"06:00"},{"weekday":1,"start":"22:00","end":"06:00"},{"weekday":2,"start":"22:00","end":"06:00"},{"weekday":3,"start":"22:00","end":"06:00"},{"weekday":4,"start":"22:00","end":"06:00"},{"weekday":5,"start":"22:00","end":"06:00"},{"weekday":6,"start":"22:00","end":"06:00"}]'),
  ('repeatedBursts', 'true'),
  ('thresholdDb', '60'),
  ('weighting', '"flat"');
INSERT INTO sessions VALUES
  (1, '15578c2e-f096-405e-9b16-181a170474bf', '2026-10-23T23:59:52.000+02:00', '2026-10-24T00:00:28.500+02:00', 36500, 'audio/15578c2e-f096-405e-9b16-181a170474bf.wav', 1168044, 0, 'saved', 'stopped', 60.0, 2, 0.0, 0.0, 'flat', 0, '[]', 70.0, 61.0, 35.0),
  (2, 'd554fae7-7a86-4275-9e7f-b6ebc42f6244', '2026-10-25T02:59:48.000+02:00', '2026-10-25T02:00:27.250+01:00', 39250, 'audio/dc242600-405a-4d37-ab2b-c7a213f481c8.wav', 648044, 1, 'saved', 'stopped', 60.0, 2, 0.0, 0.0, 'flat', 0, '[]', 72.0, 64.2, 35.0),
  (3, 'a605900f-66b5-48c8-a0e5-1e504bbf3359', '2026-10-26T14:10:00.000+01:00', '2026-10-26T14:10:31.500+01:00', 31500, 'audio/a605900f-66b5-48c8-a0e5-1e504bbf3359.wav', 1008044, 0, 'saved', 'stopped', 60.0, 2, -2.5, 0.0, 'A', 1, '[]', 78.5, 65.2, 32.5),
  (4, '6100389c-34a0-4904-9dce-400103da2a95', '2026-10-27T23:00:00.000+01:00', '2026-10-27T23:00:02.000+01:00', 2000, 'audio/6100389c-34a0-4904-9dce-400103da2a95.wav', 64044, 0, 'interrupted', 'call', 60.0, 2, -2.5, 0.0, 'flat', 1, '[]', 32.5, 32.5, 32.5),
  (5, 'bc873125-f52d-457a-a111-9365aee892a4', '2026-10-27T23:30:00.000+01:00', NULL, 6000, 'audio/bc873125-f52d-457a-a111-9365aee892a4.wav', 192000, 0, 'recording', NULL, 60.0, 2, -2.5, 0.0, 'flat', 1, '[]', 67.5, 66.7, 32.5);
INSERT INTO levelSamples VALUES
  (1, 0, 350), (1, 1000, 350), (1, 2000, 350), (1, 3000, 350), (1, 4000, 350), (1, 5000, 700),
  (1, 6000, 700), (1, 7000, 700), (1, 8000, 700), (1, 9000, 700), (1, 10000, 350), (1, 11000, 350),
  (1, 12000, 350), (1, 13000, 350), (1, 14000, 350), (1, 15000, 350), (1, 16000, 480), (1, 17000, 480),
  (1, 18000, 480), (1, 19000, 480), (1, 20000, 480), (1, 21000, 480), (1, 22000, 480), (1, 23000, 480),
  (1, 24000, 480), (1, 25000, 480), (1, 26000, 480), (1, 27000, 480), (1, 28000, 480), (1, 29000, 350),
  (1, 30000, 350), (1, 31000, 350), (1, 32000, 350), (1, 33000, 350), (1, 34000, 350), (1, 35000, 350),
  (1, 36000, 350), (2, 0, 350), (2, 1000, 350), (2, 2000, 350), (2, 3000, 350), (2, 4000, 350),
  (2, 5000, 350), (2, 6000, 350), (2, 7000, 350), (2, 8000, 350), (2, 9000, 720), (2, 10000, 720),
  (2, 11000, 720), (2, 12000, 720), (2, 13000, 720), (2, 14000, 720), (2, 15000, 350), (2, 16000, 350),
  (2, 17000, 350), (2, 18000, 350), (2, 19000, 350), (2, 20000, 350), (2, 21000, 350), (2, 22000, 350),
  (2, 23000, 350), (2, 24000, 350), (2, 25000, 350), (2, 26000, 350), (2, 27000, 350), (2, 28000, 350),
  (2, 29000, 660), (2, 30000, 660), (2, 31000, 660), (2, 32000, 350), (2, 33000, 350), (2, 34000, 350),
  (2, 35000, 350), (2, 36000, 350), (2, 37000, 350), (2, 38000, 350), (2, 39000, 350), (3, 0, 325),
  (3, 1000, 325), (3, 2000, 325), (3, 3000, 325), (3, 4000, 755), (3, 5000, 725), (3, 6000, 406),
  (3, 7000, 785), (3, 8000, 745), (3, 9000, 423), (3, 10000, 745), (3, 11000, 325), (3, 12000, 325),
  (3, 13000, 325), (3, 14000, 325), (3, 15000, 325), (3, 16000, 325), (3, 17000, 325), (3, 18000, 325),
  (3, 19000, 325), (3, 20000, 325), (3, 21000, 325), (3, 22000, 665), (3, 23000, 665), (3, 24000, 665),
  (3, 25000, 665), (3, 26000, 325), (3, 27000, 325), (3, 28000, 325), (3, 29000, 325), (3, 30000, 325),
  (3, 31000, 325), (4, 0, 325), (4, 1000, 325), (5, 0, 325), (5, 1000, 675), (5, 2000, 675),
  (5, 3000, 675), (5, 4000, 675), (5, 5000, 675);
INSERT INTO incidents VALUES
  ('e7fc37d4-f233-40a0-9a76-5fbb72a7882f', '15578c2e-f096-405e-9b16-181a170474bf', '2026-10-23T23:59:57.000+02:00', '2026-10-24T00:00:01.500+02:00', '2026-10-23', 1792792797000, 5000, 9500, 2000, 12500, 70.0, 5000, 70.0, 1, 4500, 0, 1, 52.52, -13.405, 12.0, 'dog', 'Woke us both, "again"
Łódź 🐕', '2026-10-23T23:59:59.000+02:00', '2026-10-26T14:10:31.500+01:00'),
  ('bfe3ee15-ad13-4f64-9f76-8bfb3d34696c', '15578c2e-f096-405e-9b16-181a170474bf', '2026-10-24T00:00:01.500+02:00', '2026-10-24T00:00:08.500+02:00', '2026-10-24', 1792792801500, 9500, 16500, 6500, 19500, 35.0, 9500, 35.0, 0, 0, 1, 1, 52.52, -13.405, 12.0, 'other', '', '2026-10-24T00:00:08.500+02:00', '2026-10-24T00:00:08.500+02:00'),
  ('9586861a-e0ad-455b-bd66-b3c51b6bde0d', 'd554fae7-7a86-4275-9e7f-b6ebc42f6244', '2026-10-25T02:59:57.000+02:00', '2026-10-25T02:00:03.000+01:00', '2026-10-25', 1792889997000, 9000, 15000, 0, 12000, 72.0, 9000, 72.0, 1, 6000, 0, 1, 52.52, -13.405, 12.0, 'music', '', '2026-10-25T02:59:59.000+02:00', '2026-10-26T14:10:31.500+01:00'),
  ('525054fb-08aa-4d73-bb1d-ab128f00186c', 'd554fae7-7a86-4275-9e7f-b6ebc42f6244', '2026-10-25T02:00:17.000+01:00', '2026-10-25T02:00:19.250+01:00', '2026-10-25', 1792890017000, 29000, 31250, 12000, 20250, 66.0, 29000, 66.0, 1, 2250, 0, 1, 52.52, -13.405, 12.0, 'other', '=1+1; loud', '2026-10-25T02:00:19.000+01:00', '2026-10-26T14:10:31.500+01:00'),
  ('a50db871-986b-4f8c-9745-352621260586', 'a605900f-66b5-48c8-a0e5-1e504bbf3359', '2026-10-26T14:10:04.000+01:00', '2026-10-26T14:10:10.500+01:00', '2026-10-26', 1793020204000, 4000, 10500, 1000, 13500, 78.5, 7000, 71.4, 5, 2500, 0, 0, NULL, NULL, NULL, 'banging', '', '2026-10-26T14:10:07.250+01:00', '2026-10-26T14:10:31.500+01:00'),
  ('bddd189c-1e09-4b5f-9a93-fbf1507ef56a', 'a605900f-66b5-48c8-a0e5-1e504bbf3359', '2026-10-26T14:10:22.500+01:00', '2026-10-26T14:10:25.500+01:00', '2026-10-26', 1793020222500, 22500, 25500, 19500, 28500, 66.5, 22500, 66.5, 1, 3000, 0, 0, NULL, NULL, NULL, 'other', '', '2026-10-26T14:10:24.500+01:00', '2026-10-26T14:10:25.500+01:00'),
  ('94f6f89e-50e4-49fa-bd86-bce1c0a36319', 'bc873125-f52d-457a-a111-9365aee892a4', '2026-10-27T23:30:01.000+01:00', '2026-10-27T23:30:06.000+01:00', '2026-10-27', 1793140201000, 1000, 6000, 0, 9000, 67.5, 1000, 67.5, 1, 5000, 0, 1, NULL, NULL, NULL, 'other', '', '2026-10-27T23:30:03.000+01:00', '2026-10-27T23:30:06.000+01:00');
INSERT INTO exports VALUES
  (1, '3e1a63e3-c98a-43f3-aa18-d3366fecdc15', 'csv', 'exports/3e1a63e3-c98a-43f3-aa18-d3366fecdc15/noise-incidents-2026-10-20-to-2026-10-26.csv', 644, '2026-10-20', '2026-10-26', '2026-10-26T14:10:31.500+01:00', NULL, '["e7fc37d4-f233-40a0-9a76-5fbb72a7882f","bfe3ee15-ad13-4f64-9f76-8bfb3d34696c","9586861a-e0ad-455b-bd66-b3c51b6bde0d","525054fb-08aa-4d73-bb1d-ab128f00186c"]'),
  (2, '6309728e-abe1-4819-8665-63986134183d', 'csv', 'exports/6309728e-abe1-4819-8665-63986134183d/noise-incidents-dBA-2026-10-20-to-2026-10-26.csv', 319, '2026-10-20', '2026-10-26', '2026-10-26T14:10:31.500+01:00', NULL, '["a50db871-986b-4f8c-9745-352621260586","bddd189c-1e09-4b5f-9a93-fbf1507ef56a"]'),
  (3, '2472bdf7-e180-4f81-8c90-52249d439bee', 'pdfReport', 'exports/2472bdf7-e180-4f81-8c90-52249d439bee/noise-report-2026-10-20-to-2026-10-26.pdf', 40017, '2026-10-20', '2026-10-26', '2026-10-26T14:10:31.501+01:00', NULL, '["e7fc37d4-f233-40a0-9a76-5fbb72a7882f","bfe3ee15-ad13-4f64-9f76-8bfb3d34696c","9586861a-e0ad-455b-bd66-b3c51b6bde0d","525054fb-08aa-4d73-bb1d-ab128f00186c"]');
INSERT INTO notices VALUES
  ('call', '6100389c-34a0-4904-9dce-400103da2a95', '2026-10-27T23:00:02.000+01:00');
