export type SqlValue = string | number | null;

export interface Sql {
  /** Runs one statement and returns its rows. */
  execute<Row>(statement: string, params?: SqlValue[]): Row[];
}

export interface CopySql extends Sql {
  /** The same, off the JavaScript thread. */
  executeAsync<Row>(statement: string): Promise<Row[]>;
}

export interface DatabaseAccess {
  openDatabase(): Promise<Sql>;
  /** Frees the file to be replaced. The connection throws from then on. Safe when it is closed. */
  closeDatabase(): Promise<void>;
  /** Copies the open database, as it stands, to a new file whose folder exists. */
  copyDatabase(path: string): Promise<void>;
  /** Opens such a copy for as long as the work takes. */
  withDatabaseCopy<Result>(path: string, work: (sql: CopySql) => Promise<Result>): Promise<Result>;
}
