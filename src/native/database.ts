import { mkdir } from 'react-native-fs';
import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';
import { DATABASE_FILE, fileNameOf, parentFolderOf } from '../domain/storage/folders';
import type { DatabaseAccess, Sql, SqlValue } from '../types';
import { absolutePathOf, APP_FOLDER, APP_FOLDER_PATH } from './paths';

/** The library knows a connection by its file's name alone, so no two may share one. */
function connect(path: string) {
  const name = fileNameOf(path);
  try {
    // A reload of the JavaScript leaves the native connection open, and `open` would throw.
    NitroSQLite.native.close(name);
  } catch {
    // There was none.
  }
  const connection = open({ name, location: parentFolderOf(`${APP_FOLDER}/${path}`) });
  // Android may give SQLite no folder for the temporary files of VACUUM and large sorts.
  connection.execute('PRAGMA temp_store = MEMORY');
  return connection;
}

const sqlOn = (connection: () => NitroSQLiteConnection): Sql => ({
  execute: <Row>(statement: string, params?: SqlValue[]) =>
    connection().execute(statement, params).rows._array as Row[],
});

let current: NitroSQLiteConnection | null = null;

export const databaseAccess: DatabaseAccess = {
  async openDatabase() {
    await mkdir(APP_FOLDER_PATH, { NSURLIsExcludedFromBackupKey: true });
    const connection = (current = connect(DATABASE_FILE));
    return sqlOn(() => {
      // A closed connection would reach whichever file has its name now.
      if (connection !== current) {
        throw new Error('The database is closed.');
      }
      return connection;
    });
  },

  async closeDatabase() {
    current?.close();
    current = null;
  },

  async copyDatabase(path) {
    // On the app's own connection, a session could store no level until the copy was done.
    const copier = connect(`${path}.copier`);
    try {
      copier.attach(DATABASE_FILE, 'source', APP_FOLDER);
      await copier.executeAsync('VACUUM source INTO ?', [absolutePathOf(path)]);
    } finally {
      copier.delete();
    }
  },

  async withDatabaseCopy(path, work) {
    const connection = connect(path);
    try {
      return await work({
        ...sqlOn(() => connection),
        executeAsync: async <Row>(statement: string) =>
          (await connection.executeAsync(statement)).rows._array as Row[],
      });
    } finally {
      connection.close();
    }
  },
};
