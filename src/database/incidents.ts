import { dayOf, epochMsOf } from '../domain/time/timestamps';
import type { DateRange, Day, Incident, Sql, SqlValue } from '../types';
import { IN_LIST, insertRow, type Stored, updateRow } from './statements';

export interface IncidentFilter {
  range?: DateRange;
  sessionId?: string;
  /** Those that are set aside are left out unless this asks for them. */
  setAside?: 'only' | 'too';
}

type OwnFields = Omit<Incident, 'weighting'>;

const SOURCE = 'incidents i LEFT JOIN sessions s ON s.id = i.sessionId';
const COLUMNS = `i.id, origin, i.startedAt, i.endedAt, clockChangedAt, sessionId, startMs, endMs,
  clipStartMs, clipEndMs, i.peakDb, i.clipped, peakMs, i.avgDb, bursts, loudMs, inQuietHours, lat, lon,
  accuracyM, noiseType, namedBy, setAside, judgedBy, effects, room, witness, note, createdAt,
  updatedAt, weighting`;

function whereOf({ range, sessionId, setAside }: IncidentFilter) {
  const tests = Object.entries({
    'day >= ?': range?.from,
    'day <= ?': range?.to,
    'sessionId = ?': sessionId,
    'setAside = ?': setAside === 'too' ? undefined : Number(setAside === 'only'),
  }).filter((test): test is [string, string | number] => test[1] !== undefined);
  return {
    where: `WHERE ${tests.map(([test]) => test).join(' AND ') || 'true'}`,
    params: tests.map(([, value]) => value),
  };
}

export function createIncidentRepository(sql: Sql) {
  const select = (clauses: string, params: SqlValue[]) =>
    sql.execute<Stored<Incident>>(`SELECT ${COLUMNS} FROM ${SOURCE} ${clauses}`, params).map(
      row =>
        ({
          ...row,
          clipped: row.clipped === null ? null : !!row.clipped,
          inQuietHours: !!row.inQuietHours,
          setAside: !!row.setAside,
          effects: JSON.parse(row.effects),
        }) as Incident,
    );

  function summarise<Row>(columns: string, filter: IncidentFilter, clauses = '') {
    const { where, params } = whereOf(filter);
    return sql.execute<Row>(`SELECT ${columns} FROM ${SOURCE} ${where} ${clauses}`, params);
  }

  return {
    insert: ({ weighting: _ofItsSession, ...incident }: Incident) =>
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
      summarise<Pick<Incident, 'id' | 'startedAt'>>('i.id, i.startedAt', filter),

    /** The days of the first and the last incident. */
    extent(): DateRange | null {
      const [{ from, to }] = sql.execute<Record<keyof DateRange, Day | null>>(
        `SELECT (SELECT min(day) FROM incidents WHERE NOT setAside) AS "from",
           (SELECT max(day) FROM incidents WHERE NOT setAside) AS "to"`,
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
