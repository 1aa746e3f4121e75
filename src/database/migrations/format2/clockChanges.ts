import { clamp } from '../../../domain/numbers/clamp';
import {
  dayOf,
  epochMsOf,
  HOUR_MS,
  offsetMsOf,
  shiftTime,
  wallMsOf,
} from '../../../domain/time/timestamps';
import type { Period, Sql } from '../../../types';

/** When that day's change fell, by the rule of Europe, North America or Australia. */
function changeWithin({ startedAt, endedAt }: Period) {
  const [before, after] = [offsetMsOf(startedAt), offsetMsOf(endedAt)];
  const standard = Math.min(before, after);
  const isEurope = standard >= 0 && standard <= 2 * HOUR_MS;
  const intoDayMs = isEurope ? HOUR_MS : 2 * HOUR_MS - (standard < 0 ? before : standard);
  const endMs = epochMsOf(endedAt);
  const changeMs = clamp(wallMsOf(dayOf(endedAt)) + intoDayMs, epochMsOf(startedAt) + 1, endMs);
  return shiftTime(endedAt, changeMs - endMs);
}

/** Format 1 shows a change to or from summer time only in the offsets of a row's two ends. */
export function storeClockChanges(sql: Sql) {
  const spanningAChange = (table: string) =>
    sql.execute<Period & { id: string }>(
      `SELECT id, startedAt, endedAt FROM ${table} WHERE substr(startedAt, -6) != substr(endedAt, -6)`,
    );
  for (const incident of spanningAChange('incidents')) {
    sql.execute('UPDATE incidents SET clockChangedAt = ? WHERE id = ?', [
      changeWithin(incident),
      incident.id,
    ]);
  }
  for (const session of spanningAChange('sessions')) {
    const at = changeWithin(session);
    sql.execute('INSERT INTO clockMarks SELECT serial, ?, ? FROM sessions WHERE id = ?', [
      epochMsOf(at) - epochMsOf(session.startedAt),
      at,
      session.id,
    ]);
  }
}
