import type { Sql, SqlValue } from '../types';

// The phone's library passes on SQLite's message, and not its code.
export const isDiskFull = (error: unknown) => /disk is full|disk I\/O error/.test(String(error));

export const isDamage = (error: unknown) =>
  /disk image is malformed|malformed database schema|not a database/.test(String(error));

/** Reports damage wherever it is met, also where the caller goes on without the answer. */
export const watchForDamage = (sql: Sql, onDamage: (error: Error) => void): Sql => ({
  execute<Row>(statement: string, params?: SqlValue[]) {
    try {
      return sql.execute<Row>(statement, params);
    } catch (error) {
      if (isDamage(error)) {
        onDamage(error as Error);
      }
      throw error;
    }
  },
});
