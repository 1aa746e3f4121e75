import type { Sql } from '../types';

/**
 * Paths that no row owns: half made, or replaced but not yet removed. Recovery removes these and
 * nothing else, so it can never mistake evidence for a leftover.
 */
export const createLooseFileRepository = (sql: Sql) => ({
  add(path: string) {
    sql.execute('REPLACE INTO looseFiles VALUES (?)', [path]);
  },

  all: () => sql.execute<{ path: string }>('SELECT path FROM looseFiles').map(row => row.path),

  forget(path: string) {
    sql.execute('DELETE FROM looseFiles WHERE path = ?', [path]);
  },
});
