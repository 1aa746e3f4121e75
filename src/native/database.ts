import { mkdir } from 'react-native-fs';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import type { Sql, SqlValue } from '../types';
import { APP_FOLDER, APP_FOLDER_PATH } from './paths';

const FILE_NAME = 'earwitness.sqlite';

/** A reload of the JavaScript leaves the native connection open, and `open` would throw. */
function closeLeftoverConnection() {
  try {
    NitroSQLite.native.close(FILE_NAME);
  } catch {
    // There was none.
  }
}

export async function openDatabase(): Promise<Sql> {
  await mkdir(APP_FOLDER_PATH, { NSURLIsExcludedFromBackupKey: true });
  closeLeftoverConnection();
  const connection = open({ name: FILE_NAME, location: APP_FOLDER });
  // Android may give SQLite no folder for the temporary files of VACUUM and large sorts.
  connection.execute('PRAGMA temp_store = MEMORY');

  return {
    execute: <Row>(statement: string, params?: SqlValue[]) =>
      connection.execute(statement, params).rows._array as Row[],
  };
}
