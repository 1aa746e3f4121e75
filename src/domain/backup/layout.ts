import type { ArchiveEntry, Timestamp } from '../../types';
import { CHECKSUMS_FILE } from '../storage/checksums';
import { FOLDERS } from '../storage/folders';
import { dayOf } from '../time/timestamps';
import { BackupRefusal } from './refusals';

export const MANIFEST_FILE = 'backup.json';
export const RECORDS_FILE = 'records.sqlite';

/** The manifest and the checksums are read whole. A checksum takes about 120 bytes. */
const MAX_TEXT_BYTES = 10e6;

export const backupFileName = (createdAt: Timestamp) => `earwitness-backup-${dayOf(createdAt)}.zip`;

const leavesItsFolder = (path: string) => /^\/|^\w:|\\|(^|\/)\.\.?(\/|$)/.test(path);

export const isAudioOrExport = (path: string) =>
  !leavesItsFolder(path) && new RegExp(`^(${FOLDERS.audio}|${FOLDERS.exports})/[^/]`).test(path);

const hasText = (entries: ArchiveEntry[], name: string) =>
  entries.some(({ path, bytes }) => path === name && bytes < MAX_TEXT_BYTES);

/** The checks that a backup of any version must pass before its manifest is read. */
export function assertSafeToInspect(entries: ArchiveEntry[]) {
  if (entries.some(({ path }) => leavesItsFolder(path))) {
    throw new BackupRefusal('unsafePath');
  }
  if (!hasText(entries, MANIFEST_FILE)) {
    throw new BackupRefusal('notABackup');
  }
}

export function assertBackupLayout(entries: ArchiveEntry[]) {
  const others = entries
    .map(({ path }) => path)
    .filter(path => !path.endsWith('/') && !isAudioOrExport(path));
  const expected = [MANIFEST_FILE, RECORDS_FILE, CHECKSUMS_FILE];
  if (others.sort().join() !== expected.sort().join() || !hasText(entries, CHECKSUMS_FILE)) {
    throw new BackupRefusal('altered');
  }
}
