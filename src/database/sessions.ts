import { shiftDay } from '../domain/time/timestamps';
import type { DateRange, Session, Sql, SqlValue } from '../types';
import { insertRow, type Stored, updateRow } from './statements';

export interface CountedSession extends Session {
  incidentCount: number;
}

export function createSessionRepository(sql: Sql) {
  const select = (clauses: string, params?: SqlValue[]): CountedSession[] =>
    sql
      .execute<Stored<CountedSession>>(
        `SELECT id, startedAt, endedAt, durationMs, audioUri, audioBytes, clipsOnly, state,
           endReason, thresholdDb, minDurationSec, calibrationOffsetDb, micCorrectionDb, weighting,
           offsetSource, repeatedBursts, silences, clockMarks, peakDb, avgDb, backgroundDb,
           (SELECT count(*) FROM incidents WHERE sessionId = sessions.id AND NOT setAside)
             AS incidentCount
         FROM sessions ${clauses}`,
        params,
      )
      .map(row => ({
        ...row,
        clipsOnly: !!row.clipsOnly,
        repeatedBursts: !!row.repeatedBursts,
        silences: JSON.parse(row.silences),
        clockMarks: JSON.parse(row.clockMarks),
      }));

  return {
    insert: (session: Session) => insertRow(sql, 'sessions', { ...session }),

    update: (id: string, changes: Partial<Session>) => updateRow(sql, 'sessions', id, changes),

    find: (id: string): CountedSession | undefined => select('WHERE id = ?', [id])[0],

    findRecording: (): Session | undefined => select("WHERE state = 'recording'")[0],

    newest: (limit: number) => select('ORDER BY serial DESC LIMIT ?', [limit]),

    /** Oldest first. No session lasts a day, so one that reaches in began the day before. */
    touching: ({ from, to }: DateRange) =>
      select(
        `WHERE startedAt >= ? AND startedAt < ? AND (endedAt IS NULL OR endedAt >= ?)
         ORDER BY startedAt`,
        [shiftDay(from, -1), shiftDay(to, 1), from],
      ),

    totals: () =>
      sql.execute<{ count: number; bytes: number }>(
        'SELECT count(*) AS count, total(audioBytes) AS bytes FROM sessions',
      )[0],

    /** Its samples, incidents and notices go with it. */
    remove(id: string) {
      sql.execute('DELETE FROM sessions WHERE id = ?', [id]);
    },
  };
}
