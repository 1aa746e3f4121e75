import { shiftDay } from '../domain/time/timestamps';
import type { ClockMark, DateRange, Session, Span, Sql, SqlValue } from '../types';
import { insertRow, SERIAL_OF_SESSION, type Stored, updateRow } from './statements';

export interface CountedSession extends Session {
  /** Without those that are set aside. */
  incidentCount: number;
  setAsideCount: number;
  /** Incidents that were logged while it ran, and have been deleted since. */
  deletedCount: number;
}

const INCIDENTS = 'SELECT count(*) FROM incidents WHERE sessionId = sessions.id';
const COLUMNS = `id, startedAt, endedAt, durationMs, audioUri, audioBytes, clipsOnly, state,
  endReason, thresholdDb, minDurationSec, calibrationOffsetDb, micCorrectionDb, weighting,
  offsetSource, repeatedBursts, peakDb, clipped, avgDb, backgroundDb, deletedCount,
  (${INCIDENTS} AND NOT setAside) AS incidentCount,
  (${INCIDENTS} AND setAside) AS setAsideCount,
  (SELECT json_group_array(json_object('startMs', startMs, 'endMs', endMs) ORDER BY startMs)
   FROM silences WHERE sessionSerial = serial) AS silences,
  (SELECT json_group_array(json_object('audioMs', audioMs, 'at', at) ORDER BY audioMs)
   FROM clockMarks WHERE sessionSerial = serial) AS clockMarks`;

export function createSessionRepository(sql: Sql) {
  const select = (clauses: string, params?: SqlValue[]): CountedSession[] =>
    sql
      .execute<Stored<CountedSession>>(`SELECT ${COLUMNS} FROM sessions ${clauses}`, params)
      .map(row => ({
        ...row,
        clipsOnly: !!row.clipsOnly,
        clipped: !!row.clipped,
        repeatedBursts: !!row.repeatedBursts,
        silences: JSON.parse(row.silences),
        clockMarks: JSON.parse(row.clockMarks),
      }));

  /** Adds a silence, or lengthens the one that starts there. */
  function saveSilence(id: string, { startMs, endMs }: Span) {
    sql.execute(`REPLACE INTO silences VALUES (${SERIAL_OF_SESSION}, ?, ?)`, [id, startMs, endMs]);
  }

  function addClockMark(id: string, { audioMs, at }: ClockMark) {
    sql.execute(`INSERT INTO clockMarks VALUES (${SERIAL_OF_SESSION}, ?, ?)`, [id, audioMs, at]);
  }

  return {
    insert({ silences, clockMarks, ...session }: Session) {
      insertRow(sql, 'sessions', session);
      silences.forEach(silence => saveSilence(session.id, silence));
      clockMarks.forEach(mark => addClockMark(session.id, mark));
    },

    update: (id: string, changes: Partial<Omit<Session, 'silences' | 'clockMarks'>>) =>
      updateRow(sql, 'sessions', id, changes),

    saveSilence,

    /** The marks from that audio time on give way to this one, or to none. */
    replaceClockMarks(id: string, audioMs: number, mark: ClockMark | null) {
      sql.execute(
        `DELETE FROM clockMarks WHERE sessionSerial = ${SERIAL_OF_SESSION} AND audioMs >= ?`,
        [id, audioMs],
      );
      if (mark) {
        addClockMark(id, mark);
      }
    },

    find: (id: string): CountedSession | undefined => select('WHERE id = ?', [id])[0],

    findRecording: (): Session | undefined => select("WHERE state = 'recording'")[0],

    newest: (limit: number, skipped = 0) =>
      select('ORDER BY serial DESC LIMIT ? OFFSET ?', [limit, skipped]),

    /**
     * Oldest first. No session lasts a day, so one that reaches in began the day before. Where the
     * clock or the time zone was changed, it may reach days that lie outside its own two ends.
     */
    touching({ from, to }: DateRange) {
      const [dayBefore, dayAfter] = [shiftDay(from, -1), shiftDay(to, 1)];
      return select(
        `WHERE (startedAt >= ? AND startedAt < ? AND (endedAt IS NULL OR max(startedAt, endedAt) >= ?))
           OR serial IN (SELECT sessionSerial FROM clockMarks WHERE at >= ? AND at < ?)
           OR id IN (SELECT sessionId FROM incidents WHERE day BETWEEN ? AND ?)
         ORDER BY startedAt`,
        [dayBefore, dayAfter, from, from, dayAfter, from, to],
      );
    },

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
