import type { Sql } from '../../types';
import { inTransaction } from '../statements';
import { FORMAT_1 } from './format1';
import { FORMAT_2 } from './format2';
import type { MigrationStep } from './step';

/** Each takes the format before it to its own. A released one never changes. */
const MIGRATIONS: MigrationStep[][] = [FORMAT_1, FORMAT_2];

export const DATABASE_FORMAT = MIGRATIONS.length;

function checkForeignKeys(sql: Sql) {
  const [broken] = sql.execute<{ table: string }>('PRAGMA foreign_key_check');
  if (broken) {
    throw new Error(`The records could not be upgraded: ${broken.table} would lose its links.`);
  }
}

export function migrate(sql: Sql, migrations = MIGRATIONS) {
  const [{ user_version: version }] = sql.execute<{ user_version: number }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new Error('This data was saved by a newer version of Earwitness. Update the app.');
  }
  // With them on, dropping a table to rebuild it deletes every row that refers to it.
  sql.execute('PRAGMA foreign_keys = OFF');
  migrations.slice(version).forEach((steps, index) =>
    inTransaction(sql, () => {
      steps.forEach(step => (typeof step === 'string' ? sql.execute(step) : step(sql)));
      checkForeignKeys(sql);
      sql.execute(`PRAGMA user_version = ${version + index + 1}`);
    }),
  );
  sql.execute('PRAGMA foreign_keys = ON');
}
