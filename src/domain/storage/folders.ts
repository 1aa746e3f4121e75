export const FOLDERS = {
  audio: 'audio',
  exports: 'exports',
  /** Shared clips. On a phone this lies in the system's cache. */
  temporary: 'temporary',
} as const;
