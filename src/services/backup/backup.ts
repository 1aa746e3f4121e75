import { createDatabase } from '../../database';
import { DATABASE_FORMAT } from '../../database/migrations';
import { backupFileName, MANIFEST_FILE, RECORDS_FILE } from '../../domain/backup/layout';
import { BACKUP_FORMAT, type Manifest } from '../../domain/backup/manifest';
import { CHECKSUMS_FILE, formatChecksums } from '../../domain/storage/checksums';
import { FOLDERS, parentFolderOf } from '../../domain/storage/folders';
import { totalBytesOf } from '../../domain/storage/freeSpace';
import { stamp } from '../../domain/time/timestamps';
import type { Files, OnProgress, Timestamp } from '../../types';
import { bytesOfClips, copyClips } from '../audio/clipsOnly';
import type { Core } from '../core';
import { createPreferences } from '../settings/preferences';
import { type Jobs, progressBetween } from '../storage/jobs';
import { checksumsOfStaging, emptyStaging, staged } from './staging';

const ARCHIVE_FOLDER = `${FOLDERS.temporary}/backup`;

/** The ended sessions whose audio is there, each with the size of its clips. */
async function sessionsWithAudio(core: Core) {
  const sessions = [];
  for (const { id, state, audioUri } of core.database.storage.sessionFiles()) {
    if (state !== 'recording' && (await core.device.files.exists(audioUri))) {
      sessions.push({ id, bytes: bytesOfClips(core, id) });
    }
  }
  return sessions;
}

async function planBackup(core: Core) {
  const { storage } = core.database;
  const files = [
    ...(await sessionsWithAudio(core)),
    ...(await core.device.files.list(FOLDERS.exports)),
  ];
  return {
    counts: storage.counts(),
    bytes: storage.databaseSize().usedBytes + totalBytesOf(files),
  };
}

export type BackupPlan = Awaited<ReturnType<typeof planBackup>>;

/** Keeps only the clips of each session, in a copy of the database. */
async function stageClips(copy: Core, onProgress: OnProgress) {
  const { database, device } = copy;
  const sessions = await sessionsWithAudio(copy);
  const totalBytes = totalBytesOf(sessions);
  let doneBytes = 0;
  for (const { id, bytes } of sessions) {
    const session = database.sessions.find(id)!;
    const step = progressBetween(
      onProgress,
      doneBytes / totalBytes,
      (doneBytes + bytes) / totalBytes,
    );
    const { audioUri, audioBytes, clipsOnly } = session;
    if (clipsOnly && audioBytes === bytes) {
      await device.files.copy(audioUri, staged(audioUri));
      step(1);
    } else {
      const { adopt } = await copyClips(copy, session, staged(audioUri), step);
      database.transaction(() => adopt(audioUri));
    }
    doneBytes += bytes;
  }
}

async function stageRecords(core: Core, createdAt: Timestamp, onProgress: OnProgress) {
  await core.device.copyDatabase(staged(RECORDS_FILE));
  return core.device.withDatabaseCopy(staged(RECORDS_FILE), async sql => {
    const database = createDatabase(sql);
    const running = database.sessions.findRecording();
    if (running) {
      database.sessions.remove(running.id);
    }
    database.settings.save({ lastBackupAt: createdAt });
    await stageClips({ ...core, database }, onProgress);
    database.checkpoint();
    return database.storage.counts();
  });
}

async function stageExports(files: Files, onProgress: OnProgress) {
  const exported = await files.list(FOLDERS.exports);
  for (const [index, { path }] of exported.entries()) {
    await files.makeFolder(parentFolderOf(staged(path)));
    await files.copy(path, staged(path));
    onProgress((index + 1) / exported.length);
  }
}

/** Writes a backup among the temporary files. */
export async function writeBackup(core: Core, onProgress: OnProgress) {
  const { files, archives, clock, info } = core.device;
  const createdAt = stamp(clock);
  await emptyStaging(files);
  const manifest: Manifest = {
    app: 'Earwitness',
    backupFormat: BACKUP_FORMAT,
    databaseFormat: DATABASE_FORMAT,
    appVersion: info.appVersion,
    phoneModel: info.model,
    createdAt,
    counts: await stageRecords(core, createdAt, progressBetween(onProgress, 0.05, 0.5)),
  };
  await stageExports(files, progressBetween(onProgress, 0.5, 0.55));
  await files.writeText(staged(MANIFEST_FILE), JSON.stringify(manifest, null, 2));
  const checksums = await checksumsOfStaging(files, progressBetween(onProgress, 0.55, 0.7));
  await files.writeText(staged(CHECKSUMS_FILE), formatChecksums(checksums));

  const path = `${ARCHIVE_FOLDER}/${backupFileName(createdAt)}`;
  await files.makeFolder(ARCHIVE_FOLDER);
  await archives.zip(FOLDERS.staging, path, progressBetween(onProgress, 0.7, 1));
  await files.remove(FOLDERS.staging);
  return { path, createdAt };
}

export function createBackup(core: Core, jobs: Jobs) {
  const { saveSettings } = createPreferences(core);
  const { files, filePicker } = core.device;

  /** What cannot be removed now goes at the next launch. */
  const clearUp = () =>
    Promise.allSettled([files.remove(FOLDERS.staging), files.remove(ARCHIVE_FOLDER)]);

  return {
    plan: () => planBackup(core),

    /** True once the file is where the resident chose. */
    save: () =>
      jobs.run('backup', async (onProgress, ensureRoom) => {
        await clearUp();
        // The archive lies first beside its parts, and then perhaps beside the saved copy.
        await ensureRoom(2 * (await planBackup(core)).bytes);
        try {
          const { path, createdAt } = await writeBackup(core, onProgress);
          const isSaved = await filePicker.save(path, 'application/zip');
          if (isSaved) {
            saveSettings({ lastBackupAt: createdAt });
          }
          return isSaved;
        } finally {
          await clearUp();
        }
      }),
  };
}
