import { createDatabase, type Database } from '../../database';
import { isDiskFull } from '../../database/errors';
import { isIntact } from '../../database/storage';
import { isAudioOrExport, RECORDS_FILE } from '../../domain/backup/layout';
import { BackupRefusal } from '../../domain/backup/refusals';
import { settingsOfThisPhone } from '../../domain/backup/settings';
import { exportFolderOf, FOLDERS, parentFolderOf } from '../../domain/storage/folders';
import type { CopySql, Device, Settings } from '../../types';
import { type Jobs, progressBetween } from '../storage/jobs';
import { emptyStaging, staged } from './staging';
import { inspectBackup, type InspectedBackup, unpackBackup } from './unpack';

const PICKED = `${FOLDERS.temporary}/restore/picked.zip`;

/** The app around a restore, which may have no database that opens. */
interface Host {
  jobs(): Jobs;
  settings(): Settings | undefined;
  /** Throws while a session is running. */
  assertIdle(): void;
  /** Starts the app afresh on what is in the staging folder. */
  switchToStaged(): Promise<void>;
}

function assertSafePaths({ storage }: Database) {
  const paths = storage.pathsInRows().flatMap(({ id, path }) => [path, exportFolderOf(id)]);
  if (!paths.every(isAudioOrExport)) {
    throw new BackupRefusal('unsafePath');
  }
}

/** Migrates and checks the unpacked records, and drops what was only true of the other phone. */
async function prepareRecords(sql: CopySql, ownSettings: Partial<Settings>) {
  try {
    if (!(await isIntact(sql))) {
      throw new BackupRefusal('altered');
    }
    const database = createDatabase(sql);
    assertSafePaths(database);
    database.transaction(() => {
      database.settings.save(ownSettings);
      database.looseFiles.all().forEach(database.looseFiles.forget);
      database.notices.newestFirst().forEach(({ kind }) => database.notices.remove(kind));
    });
    database.checkpoint();
  } catch (error) {
    throw error instanceof BackupRefusal || isDiskFull(error)
      ? error
      : new BackupRefusal('altered');
  }
}

/** Replaces all data. Nothing changes until the new data has been unpacked and checked. */
export function createRestore(device: Device, host: Host) {
  const { files } = device;

  /** What cannot be removed now goes at the next launch. */
  const clearUp = () => Promise.allSettled([files.remove(PICKED), files.remove(FOLDERS.staging)]);

  return {
    /** Asks for a file, and says what it holds. Null when the resident cancels. */
    async choose() {
      const picked = await device.filePicker.pick();
      if (!picked) {
        return null;
      }
      return host.jobs().run('restore', async (onProgress, ensureRoom) => {
        try {
          await clearUp();
          // Once for the copy, and once unpacked.
          await ensureRoom(2 * (picked.bytes ?? 0));
          await files.makeFolder(parentFolderOf(PICKED));
          await picked.copyTo(PICKED);
          const backup = await inspectBackup(device, PICKED, progressBetween(onProgress, 0.9, 1));
          await ensureRoom(backup.bytes);
          return backup;
        } catch (error) {
          await clearUp();
          throw error;
        }
      });
    },

    discardChosen: clearUp,

    /** True once the app runs on the chosen backup, and null when that was cancelled. */
    replaceWithChosen: (backup: InspectedBackup) =>
      host.jobs().run('restore', async (onProgress, ensureRoom) => {
        try {
          host.assertIdle();
          await ensureRoom(backup.bytes);
          await unpackBackup(device, PICKED, progressBetween(onProgress, 0, 0.9));
          const own = settingsOfThisPhone(host.settings(), backup.isSameModel);
          await device.withDatabaseCopy(staged(RECORDS_FILE), sql => prepareRecords(sql, own));
          onProgress(1);
          await host.switchToStaged();
          return true;
        } finally {
          await clearUp();
        }
      }),

    /** Erases everything without reading it, for a database too damaged to delete from. */
    replaceWithNothing: () =>
      host.jobs().runDeletion(async () => {
        await emptyStaging(files);
        await files.writeText(staged(RECORDS_FILE), '');
        await host.switchToStaged();
      }),
  };
}
