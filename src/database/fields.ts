import type { Sql } from '../types';

/** A single record kept as a row for each field, so that a field never set keeps its default. */
export const createFieldRepository = <T extends object>(
  sql: Sql,
  table: 'profile' | 'settings' | 'caseMarks',
) => ({
  load(defaults: T): T {
    const rows = sql.execute<{ field: string; json: string }>(`SELECT field, json FROM ${table}`);
    return {
      ...defaults,
      ...Object.fromEntries(rows.map(({ field, json }) => [field, JSON.parse(json)])),
    };
  },

  save(changes: Partial<T>) {
    for (const [field, value] of Object.entries(changes)) {
      sql.execute(`REPLACE INTO ${table} VALUES (?, ?)`, [field, JSON.stringify(value)]);
    }
  },
});
