import type { Database, Statement } from 'sql.js';
import type { Sql, SqlValue } from '../../src/types';

export interface SqlJsConnection extends Sql {
  /** The database file as it stands. Call it between transactions. */
  snapshot(): Uint8Array;
}

/** Real SQLite, compiled to WebAssembly, for the page, the scripts and the tests. */
export function connectSqlJs(database: Database): SqlJsConnection {
  const prepared = new Map<string, Statement>();
  const connectionPragmas = new Map<string, string>();

  function prepare(text: string) {
    if (/;\s*(?!END$)\S/.test(text.replace(/'[^']*'/g, ''))) {
      throw new Error(`The phone's SQLite would silently skip the second statement: ${text}`);
    }
    // A pragma takes effect when it is prepared, so it is never reused.
    const statement = (!text.startsWith('PRAGMA') && prepared.get(text)) || database.prepare(text);
    prepared.set(text, statement);
    return statement;
  }

  return {
    execute<Row>(text: string, params: SqlValue[] = []) {
      const pragma = /^PRAGMA (foreign_keys|secure_delete) =/.exec(text);
      if (pragma) {
        connectionPragmas.set(pragma[1], text);
      }
      const statement = prepare(text);
      const rows: Row[] = [];
      try {
        statement.bind(params);
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
      } finally {
        statement.reset();
      }
      return rows;
    },

    snapshot() {
      // Exporting reopens the connection, which drops its statements and pragmas.
      const bytes = database.export();
      prepared.clear();
      connectionPragmas.forEach(pragma => database.run(pragma));
      return bytes;
    },
  };
}
