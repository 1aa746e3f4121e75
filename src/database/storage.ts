import type { RecordCounts } from '../domain/backup/manifest';
import type { CopySql, Session, Sql, Timestamp } from '../types';

type SessionFile = Pick<Session, 'id' | 'startedAt' | 'state' | 'audioUri' | 'audioBytes'>;

/** Questions about the stored data as a whole. */
export const createStorageRepository = (sql: Sql) => ({
  /** Without the session that is running, which no backup holds. */
  counts: () =>
    sql.execute<RecordCounts>(
      `SELECT (SELECT count(*) FROM sessions WHERE state != 'recording') AS sessions,
         (SELECT count(*) FROM exports) AS exports,
         count(*) AS incidents, min(day) AS firstDay, max(day) AS lastDay
       FROM incidents
       WHERE sessionId IS NULL OR sessionId IS NOT (SELECT id FROM sessions WHERE state = 'recording')`,
    )[0],

  /** Largest first. */
  sessionFiles: () =>
    sql.execute<SessionFile>(
      'SELECT id, startedAt, state, audioUri, audioBytes FROM sessions ORDER BY audioBytes DESC',
    ),

  /** When the oldest incident was logged, of those logged since that time. */
  firstLoggedSince: (since: Timestamp | null): Timestamp | undefined =>
    sql.execute<{ createdAt: Timestamp }>(
      `SELECT createdAt FROM incidents WHERE julianday(createdAt) > ifnull(julianday(?), 0)
       ORDER BY createdAt LIMIT 1`,
      [since],
    )[0]?.createdAt,

  /** Every path that a row holds. By our convention, such a column's name ends in Uri. */
  pathsInRows: () =>
    sql
      .execute<{ table: string; column: string }>(
        `SELECT t.name AS "table", c.name AS "column"
         FROM sqlite_schema t, pragma_table_info(t.name) c
         WHERE t.type = 'table' AND c.name GLOB '*Uri'`,
      )
      .flatMap(({ table, column }) =>
        sql.execute<{ id: string; path: string }>(
          `SELECT id, "${column}" AS path FROM "${table}" WHERE path IS NOT NULL`,
        ),
      ),

  databaseSize: () =>
    sql.execute<{ usedBytes: number; unusedBytes: number }>(
      `SELECT (page_count - freelist_count) * page_size AS usedBytes,
         freelist_count * page_size AS unusedBytes
       FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
    )[0],

  /** Outside a transaction. */
  enforceForeignKeys(isOn: boolean) {
    sql.execute(`PRAGMA foreign_keys = ${isOn ? 'ON' : 'OFF'}`);
  },
});

/** It reads the whole file, which takes seconds after a year. */
export async function isIntact(copy: CopySql) {
  const [{ quick_check }] = await copy.executeAsync<{ quick_check: string }>(
    'PRAGMA quick_check(1)',
  );
  return quick_check === 'ok';
}
