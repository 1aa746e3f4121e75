export const SESSION_STEPS = [
  "ALTER TABLE sessions ADD clockMarks TEXT NOT NULL DEFAULT '[]'",
  "ALTER TABLE sessions ADD offsetSource TEXT NOT NULL DEFAULT 'unrecorded'",
  `UPDATE settings SET field = 'offsetSource', json = iif(json = 'true', '"unrecorded"', '"none"')
   WHERE field = 'calibrated'`,
];
