import { shiftDay } from '../domain/time/timestamps';
import type { Day, NoiseType, Selection, SqlValue } from '../types';
import { IN_LIST } from './statements';

/** Screens and documents find their incidents through this one filter, so their counts agree. */
export interface IncidentFilter extends Partial<Selection> {
  /** The day on which they began. */
  day?: Day;
  sessionId?: string;
  /** Null finds those that are not named yet. */
  noiseType?: NoiseType | null;
  /** Those that are set aside are left out unless this asks for them. */
  setAside?: 'only' | 'too';
}

export const WEIGHTING = '(SELECT weighting FROM sessions WHERE sessions.id = sessionId)';

export function whereOf(filter: IncidentFilter) {
  const { range, weighting, pickedIds, day, sessionId, noiseType, setAside } = filter;
  const tests = ['true'];
  const params: SqlValue[] = [];
  function demand(test: string, ...values: SqlValue[]) {
    tests.push(test);
    params.push(...values);
  }

  if (range) {
    demand('day BETWEEN ? AND ?', shiftDay(range.from, -1), range.to);
    demand('(day >= ? OR substr(endedAt, 1, 23) > ?)', range.from, `${range.from}T00:00:00.000`);
  }
  if (weighting) {
    demand(`(sessionId IS NULL OR ${WEIGHTING} = ?)`, weighting);
  }
  if (pickedIds) {
    demand(`id ${IN_LIST}`, JSON.stringify(pickedIds));
  }
  if (day) {
    demand('day = ?', day);
  }
  if (sessionId) {
    demand('sessionId = ?', sessionId);
  }
  if (noiseType !== undefined) {
    demand('noiseType IS ?', noiseType);
  }
  if (setAside !== 'too') {
    demand('setAside = ?', Number(setAside === 'only'));
  }
  return { where: `WHERE ${tests.join(' AND ')}`, params };
}
