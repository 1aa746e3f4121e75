import { dayOf, epochMsOf } from '../domain/time/timestamps';
import type { DateRange, Day, Incident, Sql, SqlValue, Weighting } from '../types';
import { IN_LIST, insertRow, type Stored, updateRow } from './statements';

export interface IncidentFilter {
  range?: DateRange;
  sessionId?: string;
  weighting?: Weighting;
}

interface DayTotal {
  day: Day;
  count: number;
  totalMs: number;
}

type OwnFields = Omit<Incident, 'weighting'>;

// CROSS JOIN keeps incidents as the outer loop, so that their indexes give the order.
const SOURCE = 'incidents i CROSS JOIN sessions s ON s.id = i.sessionId';

function whereOf({ range, sessionId, weighting }: IncidentFilter) {
  const tests = Object.entries({
    'day >= ?': range?.from,
    'day <= ?': range?.to,
    'sessionId = ?': sessionId,
    'weighting = ?': weighting,
  }).filter((test): test is [string, string] => test[1] !== undefined);
  return {
    where: `WHERE ${tests.map(([test]) => test).join(' AND ') || 'true'}`,
    params: tests.map(([, value]) => value),
  };
}

export function createIncidentRepository(sql: Sql) {
  const select = (clauses: string, params: SqlValue[]): Incident[] =>
    sql
      .execute<Stored<Incident>>(
        `SELECT i.id, sessionId, i.startedAt, i.endedAt, startMs, endMs, clipStartMs, clipEndMs,
           i.peakDb, peakMs, i.avgDb, bursts, loudMs, markedByHand, inQuietHours, lat, lon,
           accuracyM, noiseType, note, createdAt, updatedAt, weighting
         FROM ${SOURCE} ${clauses}`,
        params,
      )
      .map(row => ({ ...row, markedByHand: !!row.markedByHand, inQuietHours: !!row.inQuietHours }));

  function summarise<Row>(columns: string, filter: IncidentFilter, clauses = '') {
    const { where, params } = whereOf(filter);
    return sql.execute<Row>(`SELECT ${columns} FROM ${SOURCE} ${where} ${clauses}`, params);
  }

  return {
    insert: (incident: OwnFields) =>
      insertRow(sql, 'incidents', {
        ...incident,
        day: dayOf(incident.startedAt),
        epochMs: epochMsOf(incident.startedAt),
      }),

    update: (id: string, changes: Partial<Omit<OwnFields, 'startedAt'>>) =>
      updateRow(sql, 'incidents', id, changes),

    find: (id: string): Incident | undefined => select('WHERE i.id = ?', [id])[0],

    newest(filter: IncidentFilter, limit: number) {
      const { where, params } = whereOf(filter);
      return select(`${where} ORDER BY day DESC, epochMs DESC LIMIT ?`, [...params, limit]);
    },

    /** Oldest first. */
    all(filter: IncidentFilter) {
      const { where, params } = whereOf(filter);
      return select(`${where} ORDER BY day, epochMs`, params);
    },

    starts: (filter: IncidentFilter) =>
      summarise<Pick<Incident, 'id' | 'startedAt' | 'weighting'>>(
        'i.id, i.startedAt, weighting',
        filter,
      ),

    dayTotals: (filter: IncidentFilter) =>
      summarise<DayTotal>(
        'day, count(*) AS count, 1000 * sum(round((endMs - startMs) / 1000.0)) AS totalMs',
        filter,
        'GROUP BY day ORDER BY day DESC',
      ),

    /** The days of the first and the last incident. */
    extent(): DateRange | null {
      const [{ from, to }] = sql.execute<Record<keyof DateRange, Day | null>>(
        `SELECT (SELECT min(day) FROM incidents) AS "from", (SELECT max(day) FROM incidents) AS "to"`,
      );
      return from && to ? { from, to } : null;
    },

    /** Marks these incidents as in quiet hours, and all others as outside them. */
    markQuiet(ids: string[]) {
      sql.execute(`UPDATE incidents SET inQuietHours = id ${IN_LIST}`, [JSON.stringify(ids)]);
    },

    clampClips(sessionId: string, audioMs: number) {
      sql.execute(
        `UPDATE incidents SET clipStartMs = min(clipStartMs, ?), clipEndMs = ?
         WHERE sessionId = ? AND clipEndMs > ?`,
        [audioMs, audioMs, sessionId, audioMs],
      );
    },

    remove(ids: string[]) {
      sql.execute(`DELETE FROM incidents WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
    },
  };
}
