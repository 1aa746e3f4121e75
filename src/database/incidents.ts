import { isMeasured } from '../domain/diary/incidents';
import { dayOf, epochMsOf, WEEK_MS } from '../domain/time/timestamps';
import type { Account, DateRange, Day, Incident, Span, Sql, SqlValue, Timestamp } from '../types';
import { type IncidentFilter, WEIGHTING, whereOf } from './incidentFilter';
import { INCIDENT_JSON } from './incidentJson';
import { IN_LIST, insertRow, type Stored, valuesOf } from './statements';

type Changes = Partial<Omit<Incident, 'id' | 'weighting'>>;

/** `wallMsOf(startedAt)`, to the second. */
const WALL_MS = 'unixepoch(substr(startedAt, 1, 19)) * 1000';

const placeOf = (startedAt: Timestamp) => ({
  day: dayOf(startedAt),
  epochMs: epochMsOf(startedAt),
});

export function createIncidentRepository(sql: Sql) {
  /** Raised by each write to a day's incidents, so that a list reads only that day again. */
  const writesByDay = new Map<Day, number>();
  const noteWrite = (day: Day) => writesByDay.set(day, (writesByDay.get(day) ?? 0) + 1);

  function select<Row>(columns: string, filter: IncidentFilter, clauses = '') {
    const { where, params } = whereOf(filter);
    return sql.execute<Row>(`SELECT ${columns} FROM incidents ${where} ${clauses}`, params);
  }

  /** Oldest first. */
  const all = (filter: IncidentFilter) =>
    select<{ json: string }>(`${INCIDENT_JSON} AS json`, filter, 'ORDER BY day, epochMs').map(
      ({ json }): Incident => JSON.parse(json),
    );

  function assign(assignments: string, values: SqlValue[], test: string, params: SqlValue[]) {
    sql
      .execute<{ day: Day }>(`SELECT DISTINCT day FROM incidents WHERE ${test}`, params)
      .forEach(({ day }) => noteWrite(day));
    sql.execute(`UPDATE incidents SET ${assignments} WHERE ${test}`, [...values, ...params]);
  }

  /** One statement, however many there are. */
  function updateAll(ids: string[], changes: Changes) {
    const place = changes.startedAt ? placeOf(changes.startedAt) : null;
    if (place) {
      noteWrite(place.day);
    }
    const columns = { ...changes, ...place };
    assign(
      Object.keys(columns)
        .map(name => `${name} = ?`)
        .join(', '),
      valuesOf(columns),
      `id ${IN_LIST}`,
      [JSON.stringify(ids)],
    );
  }

  return {
    insert({ weighting: _ofItsSession, ...incident }: Incident) {
      noteWrite(dayOf(incident.startedAt));
      insertRow(sql, 'incidents', { ...incident, ...placeOf(incident.startedAt) });
    },

    update: (id: string, changes: Changes) => updateAll([id], changes),
    updateAll,

    find: (id: string): Incident | undefined => all({ pickedIds: [id], setAside: 'too' })[0],
    all,

    /** Oldest first, with those that are set aside. */
    ofSession: (sessionId: string) => all({ sessionId, setAside: 'too' }).filter(isMeasured),

    count: (filter: IncidentFilter) =>
      select<{ count: number }>('count(*) AS count', filter)[0].count,

    /** Oldest first, as one value, which crosses from SQLite far faster than a row for each. */
    ids: (filter: IncidentFilter): string[] =>
      JSON.parse(
        select<{ ids: string }>('json_group_array(id ORDER BY epochMs) AS ids', filter)[0].ids,
      ),

    /** The same for each noise type. The commonest comes first. */
    idsByType: (filter: IncidentFilter) =>
      select<Pick<Incident, 'noiseType'> & { ids: string }>(
        'noiseType, json_group_array(id) AS ids',
        filter,
        'GROUP BY noiseType ORDER BY count(*) DESC',
      ).map(({ noiseType, ids }) => ({ noiseType, ids: JSON.parse(ids) as string[] })),

    weightings: (filter: IncidentFilter) =>
      select<Pick<Incident, 'weighting'>>(`DISTINCT ${WEIGHTING} AS weighting`, filter).flatMap(
        ({ weighting }) => weighting ?? [],
      ),

    /** The days on which any began, newest first. A day's `version` changes when its incidents do. */
    days: (filter: IncidentFilter) =>
      select<{ day: Day; count: number }>(
        'day, count(*) AS count',
        filter,
        'GROUP BY day ORDER BY day DESC',
      ).map(({ day, count }) => ({ day, version: `${count}/${writesByDay.get(day) ?? 0}` })),

    /** From the day on which the first incident began to the day on which the last ended. */
    extent(): DateRange | null {
      // Apart, each of these reads one end of an index. Together they would read every row.
      const dayBy = (expression: string, filter: IncidentFilter = {}) =>
        select<{ found: Day | null }>(`${expression} AS found`, filter)[0].found;
      const [from, last] = [dayBy('min(day)'), dayBy('max(day)')];
      const to = last && dayBy('max(max(day, substr(endedAt, 1, 10)))', { day: last });
      return from && to ? { from, to } : null;
    },

    /** Each account that these incidents have, with those that share it. */
    accounts: (ids: string[]): (Account & { ids: string[] })[] =>
      select<Stored<Account> & { ids: string }>(
        'effects, room, witness, json_group_array(id) AS ids',
        { pickedIds: ids, setAside: 'too' },
        'GROUP BY effects, room, witness',
      ).map(row => ({ ...row, effects: JSON.parse(row.effects), ids: JSON.parse(row.ids) })),

    /** The room and the witness of the latest incidents that have one. */
    lastAccount() {
      const latest = (column: string) =>
        `(SELECT ${column} FROM incidents WHERE ${column} != '' ORDER BY day DESC, epochMs DESC)`;
      return sql.execute<Omit<Account, 'effects'>>(
        `SELECT ${latest('room')} AS room, ifnull(${latest('witness')}, '') AS witness`,
      )[0];
    },

    /** Marks those that began in these spans of the week as in quiet hours, and no others. */
    markQuiet(spansOfWeek: Span[]) {
      const isInSpan = ['false', ...spansOfWeek.map(() => 'ms >= ? AND ms < ?')].join(' OR ');
      assign(
        'inQuietHours = NOT inQuietHours',
        [],
        `inQuietHours != (SELECT ${isInSpan} FROM (SELECT ${WALL_MS} % ${WEEK_MS} AS ms))`,
        spansOfWeek.flatMap(({ startMs, endMs }) => [startMs, endMs]),
      );
    },

    clampClips: (sessionId: string, audioMs: number) =>
      assign(
        'clipStartMs = min(clipStartMs, ?), clipEndMs = ?',
        [audioMs, audioMs],
        'sessionId = ? AND clipEndMs > ?',
        [sessionId, audioMs],
      ),

    remove(ids: string[]) {
      sql.execute(`DELETE FROM incidents WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
    },
  };
}
