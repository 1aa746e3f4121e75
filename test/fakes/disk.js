import initSqlJs from 'sql.js';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { connectSqlJs } from '../../dev/standIns/sqlJs';
import { createSqlJsAccess } from '../../dev/standIns/sqlJsAccess';
import { DATABASE_FILE } from '../../src/domain/storage/folders';

/**
 * A phone's files and database. The database stays open in memory, where tests read it as `sql`,
 * and is not among `files.paths()`. To the app it is a file that can be copied and replaced.
 */
export async function createFakeDisk() {
  const { Database } = await initSqlJs();
  const others = createMemoryFiles();
  let connection;

  const sql = {
    execute: (statement, params) => connection.execute(statement, params),
    snapshot: () => connection.snapshot(),
    replaceFile(bytes) {
      connection = connectSqlJs(new Database(Uint8Array.from(bytes)));
    },
  };
  sql.replaceFile([]);

  const files = {
    ...others,
    size: async path => (path === DATABASE_FILE ? sql.snapshot().length : others.size(path)),
    remove: async path => (path === DATABASE_FILE ? sql.replaceFile([]) : others.remove(path)),
    copy: async (from, to) =>
      from === DATABASE_FILE ? others.appendBytes(to, sql.snapshot()) : others.copy(from, to),
    async move(from, to) {
      if (to !== DATABASE_FILE) {
        return others.move(from, to);
      }
      sql.replaceFile(others.bytesOf(from));
      return others.remove(from);
    },
  };

  return { files, sql, databaseAccess: createSqlJsAccess(initSqlJs, files, async () => sql) };
}
