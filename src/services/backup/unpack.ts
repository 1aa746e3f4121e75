import { DATABASE_FORMAT } from '../../database/migrations';
import { assertBackupLayout, assertSafeToInspect, MANIFEST_FILE } from '../../domain/backup/layout';
import { parseManifest } from '../../domain/backup/manifest';
import { BackupRefusal } from '../../domain/backup/refusals';
import { CHECKSUMS_FILE, formatChecksums } from '../../domain/storage/checksums';
import { FOLDERS } from '../../domain/storage/folders';
import { assertRoom, totalBytesOf } from '../../domain/storage/freeSpace';
import type { Device, Files, OnProgress } from '../../types';
import { progressBetween } from '../storage/jobs';
import { checksumsOfStaging, emptyStaging, staged } from './staging';

const ZIP_SIGNATURE = 'PK\x03\x04';

async function beginsAsZip(files: Files, path: string) {
  const { length } = ZIP_SIGNATURE;
  const bytes = (await files.size(path)) ?? 0;
  return bytes >= length && atob(await files.read(path, 0, length)) === ZIP_SIGNATURE;
}

async function unzipToStaging(
  { archives, files }: Device,
  path: string,
  onProgress: OnProgress,
  only?: string[],
) {
  await emptyStaging(files);
  try {
    await archives.unzip(path, FOLDERS.staging, onProgress, only);
  } catch {
    // The libraries' errors do not tell a bad file from a cancelled job or a full disk. These do.
    onProgress(0);
    assertRoom({ bytes: 0, freeBytes: (await files.freeBytes()) ?? Infinity }, false);
    throw new BackupRefusal('altered');
  }
}

/** What a backup holds, from its list of files and its manifest alone. */
export async function inspectBackup(device: Device, path: string, onProgress: OnProgress) {
  const { archives, files } = device;
  const entries = await archives.entries(path);
  if (!entries) {
    throw new BackupRefusal((await beginsAsZip(files, path)) ? 'cutShort' : 'notABackup');
  }
  assertSafeToInspect(entries);
  await unzipToStaging(device, path, onProgress, [MANIFEST_FILE]);
  const manifest = parseManifest(await files.readText(staged(MANIFEST_FILE)), DATABASE_FORMAT);
  assertBackupLayout(entries);
  return {
    ...manifest,
    bytes: totalBytesOf(entries),
    isSameModel: manifest.phoneModel === device.info.model,
  };
}

export type InspectedBackup = Awaited<ReturnType<typeof inspectBackup>>;

/** Unpacks a backup beside the present data, and checks that each file is as it was made. */
export async function unpackBackup(device: Device, path: string, onProgress: OnProgress) {
  const { files } = device;
  await unzipToStaging(device, path, progressBetween(onProgress, 0, 0.6));
  const checksums = await checksumsOfStaging(files, progressBetween(onProgress, 0.6, 1));
  if (formatChecksums(checksums) !== (await files.readText(staged(CHECKSUMS_FILE)))) {
    throw new BackupRefusal('altered');
  }
  for (const file of checksums) {
    // Adding nothing flushes the file, which must outlast a power cut once the old data is gone.
    await files.append(staged(file.path), '');
  }
}
