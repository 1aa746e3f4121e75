export type SqlValue = string | number | null;

export interface Sql {
  /** Runs one statement and returns its rows. */
  execute<Row>(statement: string, params?: SqlValue[]): Row[];
}
