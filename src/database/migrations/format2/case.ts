const CONTACT_COLUMNS = `role TEXT NOT NULL, name TEXT NOT NULL, address TEXT NOT NULL,
  reference TEXT NOT NULL`;

export const CASE_STEPS = [
  `CREATE TABLE contacts (${CONTACT_COLUMNS}, PRIMARY KEY (role)) WITHOUT ROWID`,
  `CREATE TABLE caseEvents (
      serial INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      kind TEXT NOT NULL,
      day TEXT NOT NULL,
      ${CONTACT_COLUMNS},
      note TEXT NOT NULL,
      stage TEXT,
      delivery TEXT,
      datedOn TEXT,
      replyBy TEXT,
      fileUri TEXT,
      incidentCount INTEGER
    )`,
  'CREATE TABLE caseMarks (field TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID',
  `CREATE TABLE unsentLetters (
      id TEXT NOT NULL PRIMARY KEY REFERENCES exports (id) ON DELETE CASCADE,
      ${CONTACT_COLUMNS},
      stage TEXT NOT NULL,
      datedOn TEXT NOT NULL,
      replyBy TEXT,
      fileUri TEXT NOT NULL,
      incidentCount INTEGER NOT NULL,
      UNIQUE (role, stage) ON CONFLICT REPLACE
    )`,
  `CREATE TABLE drafts (
      role TEXT NOT NULL,
      stage TEXT NOT NULL,
      language TEXT NOT NULL,
      original TEXT NOT NULL,
      edited TEXT NOT NULL,
      wasSent INTEGER NOT NULL,
      PRIMARY KEY (role, stage, language)
    )`,
  // The profile's recipient is the contact last written to. In the US, format 1 ignored this field.
  `DELETE FROM profile WHERE field = 'addressee'
     AND (SELECT json FROM profile WHERE field = 'country') = '"US"'`,
];
