import { shiftDay } from '../../domain/time/timestamps';
import type { DateRange, Span, Sql } from '../../types';
import { IN_LIST } from '../statements';

const ENDED = "reviews JOIN sessions ON id = sessionId AND state != 'recording'";

export const createReviewRepository = (sql: Sql) => ({
  insert(sessionId: string) {
    sql.execute('INSERT OR IGNORE INTO reviews (sessionId) VALUES (?)', [sessionId]);
  },

  /** Null while it records, when nothing stood out, and once its audio is freed. */
  stateOf: (sessionId: string): 'waiting' | 'finished' | null =>
    sql.execute<{ review: 'waiting' | 'finished' }>(
      `SELECT iif(finished, 'finished', 'waiting') AS review FROM ${ENDED} WHERE id = ?`,
      [sessionId],
    )[0]?.review ?? null,

  /** The ids of the sessions that wait for review, oldest first: all, or those that touch a range. */
  waiting: (range?: DateRange) =>
    sql
      .execute<{ id: string }>(
        `SELECT id FROM ${ENDED} WHERE NOT finished
         ${range ? 'AND endedAt >= ? AND startedAt < ?' : ''} ORDER BY serial`,
        range && [range.from, shiftDay(range.to, 1)],
      )
      .map(({ id }) => id),

  setFinished(sessionId: string, finished: boolean) {
    sql.execute('UPDATE reviews SET finished = ? WHERE sessionId = ?', [
      Number(finished),
      sessionId,
    ]);
  },

  /**
   * Call it before incidents are deleted, so that no answer logs their sounds again. What a review
   * had set aside is passed over: the neighbours' sounds in it are incidents of their own. So is a
   * mark by hand that no answer has named, since deleting it only takes the mark back.
   */
  noteDeletion(incidentIds: string[]) {
    sql.execute(
      `INSERT OR IGNORE INTO deletedSpans
       SELECT sessionId, startMs, endMs FROM incidents JOIN reviews USING (sessionId)
       WHERE id ${IN_LIST} AND NOT (setAside AND judgedBy IS 'review')
         AND (origin = 'threshold' OR (origin = 'markedByHand' AND namedBy IS 'review'))`,
      [JSON.stringify(incidentIds)],
    );
  },

  deletedSpans: (sessionId: string) =>
    sql.execute<Span>('SELECT startMs, endMs FROM deletedSpans WHERE sessionId = ?', [sessionId]),

  /** Its groups, findings and deleted spans go with it. */
  remove(sessionId: string) {
    sql.execute('DELETE FROM reviews WHERE sessionId = ?', [sessionId]);
  },
});
