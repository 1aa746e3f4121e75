export const FOLDERS = {
  audio: 'audio',
  exports: 'exports',
  /** Copies for playing and sharing. On a phone this lies in the system's cache. */
  temporary: 'temporary',
  /** A backup while it is gathered, or unpacked and checked. */
  staging: 'staging',
  /** Checked data that is to take the place of the present data. */
  replacement: 'replacement',
} as const;

/** Holds the file of an export, or the case's copy of a sent letter. */
export const exportFolderOf = (id: string) => `${FOLDERS.exports}/${id}`;

export const DATABASE_FILE = 'earwitness.sqlite';

/** SQLite keeps the latest commits, and an index of them, beside the database. */
export const DATABASE_FILES = [`${DATABASE_FILE}-wal`, `${DATABASE_FILE}-shm`, DATABASE_FILE];

export const fileNameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

export const parentFolderOf = (path: string) => path.slice(0, path.lastIndexOf('/'));
