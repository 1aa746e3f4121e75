import { v4 as uuid } from 'uuid';
import type { Profile, Settings, Sql } from '../types';
import { createCaseRepositories } from './case';
import { announceCommits } from './commits';
import { createExportRepository } from './exports';
import { createFieldRepository } from './fields';
import { createIncidentRepository } from './incidents';
import { createSampleRepository } from './levelSamples';
import { createLooseFileRepository } from './looseFiles';
import { migrate } from './migrations';
import { createNoticeRepository } from './notices';
import { createReviewRepositories } from './review';
import { createSessionRepository } from './sessions';
import { createStorageRepository } from './storage';

export function createDatabase(sql: Sql) {
  // With these two a commit survives a kill, without a flush to storage every second.
  sql.execute('PRAGMA journal_mode = WAL');
  sql.execute('PRAGMA synchronous = NORMAL');
  sql.execute('PRAGMA secure_delete = ON');
  migrate(sql);
  const { sql: announcing, ...commits } = announceCommits(sql);

  /** Moves the log into the database file, where it outlasts a power cut too. */
  function checkpoint() {
    sql.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  }

  return {
    profile: createFieldRepository<Profile>(sql, 'profile'),
    settings: createFieldRepository<Settings>(sql, 'settings'),
    sessions: createSessionRepository(announcing),
    samples: createSampleRepository(announcing),
    incidents: createIncidentRepository(announcing),
    exports: createExportRepository(announcing),
    ...createCaseRepositories(announcing),
    ...createReviewRepositories(announcing),
    storage: createStorageRepository(sql),
    notices: createNoticeRepository(sql),
    looseFiles: createLooseFileRepository(sql),

    ...commits,
    checkpoint,

    newId(): string {
      // Hermes has no crypto.
      const [{ bytes }] = sql.execute<{ bytes: ArrayBuffer }>('SELECT randomblob(16) AS bytes');
      return uuid({ random: new Uint8Array(bytes) });
    },

    removeAllRecords() {
      const tables = sql.execute<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'looseFiles'",
      );
      tables.forEach(({ name }) => announcing.execute(`DELETE FROM ${name}`));
    },

    /** Gives back freed pages and empties the log, where deleted rows would linger. */
    compact() {
      sql.execute('VACUUM');
      checkpoint();
    },
  };
}

export type Database = ReturnType<typeof createDatabase>;
