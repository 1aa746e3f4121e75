import type { LevelSample, Span, Sql } from '../types';
import { SERIAL_OF_SESSION } from './statements';

export const createSampleRepository = (sql: Sql) => ({
  insert(sessionId: string, { t, db }: LevelSample) {
    sql.execute(`INSERT INTO levelSamples VALUES (${SERIAL_OF_SESSION}, ?, ?)`, [
      sessionId,
      t,
      Math.round(db * 10),
    ]);
  },

  /** The loudest sample of each bucket, at its own time, so that thinning loses no peak. */
  maxima: (sessionId: string, { startMs, endMs }: Span, bucketMs: number) =>
    sql.execute<LevelSample>(
      // The phone binds every number as a float, and the bucket needs a whole division.
      `SELECT t, max(tenthsDb) / 10.0 AS db FROM levelSamples
       WHERE sessionSerial = ${SERIAL_OF_SESSION} AND t > ? AND t < ?
       GROUP BY t / CAST(? AS INTEGER) ORDER BY t`,
      [sessionId, startMs - 1000, endMs, bucketMs],
    ),
});
