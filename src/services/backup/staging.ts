import { type Checksum, CHECKSUMS_FILE } from '../../domain/storage/checksums';
import { FOLDERS } from '../../domain/storage/folders';
import type { Files, OnProgress } from '../../types';

/** Where a file of a backup lies while the backup is made or checked. */
export const staged = (path: string) => `${FOLDERS.staging}/${path}`;

export async function emptyStaging(files: Files) {
  await files.remove(FOLDERS.staging);
  await files.makeFolder(staged(FOLDERS.audio));
  await files.makeFolder(staged(FOLDERS.exports));
}

export async function checksumsOfStaging(files: Files, onProgress: OnProgress) {
  const paths = (await files.list(FOLDERS.staging))
    .map(({ path }) => path.slice(staged('').length))
    .filter(path => path !== CHECKSUMS_FILE);
  const checksums: Checksum[] = [];
  for (const path of paths.sort()) {
    checksums.push({ path, sha256: await files.sha256(staged(path)) });
    onProgress(checksums.length / paths.length);
  }
  return checksums;
}
