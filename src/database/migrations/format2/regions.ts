/**
 * Format 1 had one region for England and Wales. Their ombudsmen differ, and the record does not
 * say which nation it was, so the resident is asked again.
 */
export const REGION_STEPS = [
  `UPDATE profile SET json = 'null' WHERE field = 'region' AND json = '"EAW"'`,
];
