import type { DateRange, Incident, Sql } from '../../types';
import { WEIGHTING, whereOf } from '../incidentFilter';

const COLUMNS = { noiseType: 'noiseType', weighting: WEIGHTING };

/** Finds the noise type or the weighting that most incidents in a range have. */
export const createCommonestQuery =
  (sql: Sql) =>
  <Column extends keyof typeof COLUMNS>(column: Column, range: DateRange) => {
    const { where, params } = whereOf({ range });
    const rows = sql.execute<{ value: Incident[Column] }>(
      `SELECT ${COLUMNS[column]} AS value FROM incidents ${where} AND value NOT NULL
       GROUP BY value ORDER BY count(*) DESC LIMIT 1`,
      params,
    );
    return rows.at(0)?.value ?? null;
  };
