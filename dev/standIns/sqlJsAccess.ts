import { Buffer } from 'buffer';
import type { SqlJsStatic } from 'sql.js';
import { DATABASE_FILE } from '../../src/domain/storage/folders';
import type { DatabaseAccess, Files } from '../../src/types';
import { appendBlocks, blocksOf } from './fileBlocks';
import { connectSqlJs, type SqlJsConnection } from './sqlJs';

/**
 * sql.js works in memory, so a copy is read whole from its file, and written back whole.
 * The app's own database is never written back, unless `openOwn` sees to that.
 */
export function createSqlJsAccess(
  loadSqlJs: () => Promise<SqlJsStatic>,
  files: Files,
  openOwn?: () => Promise<SqlJsConnection>,
): DatabaseAccess {
  let current: { connection: SqlJsConnection } | null = null;

  async function load(path: string) {
    const blocks = [];
    for await (const block of blocksOf(files, path, 0, (await files.size(path)) ?? 0)) {
      blocks.push(block);
    }
    return new (await loadSqlJs()).Database(Buffer.concat(blocks));
  }

  return {
    async openDatabase() {
      const connection = openOwn ? await openOwn() : connectSqlJs(await load(DATABASE_FILE));
      const opening = (current = { connection });
      return {
        execute(statement, params) {
          if (opening !== current) {
            throw new Error('The database is closed.');
          }
          return connection.execute(statement, params);
        },
      };
    },

    async closeDatabase() {
      current = null;
    },

    copyDatabase: async path => appendBlocks(files, path, current!.connection.snapshot()),

    async withDatabaseCopy(path, work) {
      const database = await load(path);
      try {
        const { execute } = connectSqlJs(database);
        const result = await work({ execute, executeAsync: async statement => execute(statement) });
        await files.remove(path);
        await appendBlocks(files, path, database.export());
        return result;
      } finally {
        database.close();
      }
    },
  };
}
