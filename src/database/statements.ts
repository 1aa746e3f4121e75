import type { Sql, SqlValue } from '../types';

type Columns = Record<string, SqlValue | boolean | unknown[]>;

type StoredValue<Value> = Value extends boolean ? number : Value extends unknown[] ? string : Value;

/** A record as SQLite holds it: booleans as numbers, and lists as JSON. */
export type Stored<T> = {
  [Key in keyof T]: StoredValue<T[Key]>;
};

/** Matches any number of ids, bound as one JSON array. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Takes a session's id. The largest tables are keyed by its serial, which is shorter. */
export const SERIAL_OF_SESSION = '(SELECT serial FROM sessions WHERE id = ?)';

export const valuesOf = (columns: Columns) =>
  Object.values(columns).map(value => {
    if (Array.isArray(value)) {
      return JSON.stringify(value);
    }
    return typeof value === 'boolean' ? Number(value) : value;
  });

export function insertRow(sql: Sql, table: string, columns: Columns) {
  const names = Object.keys(columns);
  sql.execute(
    `INSERT INTO ${table} (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})`,
    valuesOf(columns),
  );
}

export function updateRow(sql: Sql, table: string, id: string, columns: Columns) {
  const assignments = Object.keys(columns).map(name => `${name} = ?`);
  sql.execute(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...valuesOf(columns),
    id,
  ]);
}

export function inTransaction(sql: Sql, work: () => void) {
  sql.execute('BEGIN');
  try {
    work();
    sql.execute('COMMIT');
  } catch (error) {
    try {
      sql.execute('ROLLBACK');
    } catch {
      // SQLite has rolled back by itself after a full disk.
    }
    throw error;
  }
}
