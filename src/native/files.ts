import { getFreeDiskStorage } from 'react-native-device-info';
import * as fs from 'react-native-fs';
import { FOLDERS } from '../domain/storage/folders';
import type { Files } from '../types';
import { absolutePathOf } from './paths';

const EVIDENCE_FILE = /\.(pdf|csv|wav)$/i;

/** Printing and the share sheet leave copies among the system's own temporary files. */
async function removeEvidenceUnder(folder: string): Promise<void> {
  // The system may lock or remove a folder of its own at any time.
  const entries = await fs.readDir(folder).catch(() => []);
  for (const entry of entries) {
    if (entry.isDirectory()) await removeEvidenceUnder(entry.path);
    else if (EVIDENCE_FILE.test(entry.name)) await fs.unlink(entry.path);
  }
}

const exists = (path: string) => fs.exists(absolutePathOf(path));

export const files: Files = {
  makeFolder: path => fs.mkdir(absolutePathOf(path)),
  size: async path => ((await exists(path)) ? (await fs.stat(absolutePathOf(path))).size : null),
  read: (path, position, length) => fs.read(absolutePathOf(path), length, position, 'base64'),
  overwriteStart: (path, base64) => fs.write(absolutePathOf(path), base64, 0, 'base64'),
  append: (path, base64) => fs.appendFile(absolutePathOf(path), base64, 'base64'),
  // Async, because the library throws at once on text that it cannot encode.
  writeText: async (path, text) => fs.writeFile(absolutePathOf(path), text, 'utf8'),

  async remove(path) {
    if (await exists(path)) await fs.unlink(absolutePathOf(path));
  },

  async clearTemporary() {
    await files.remove(FOLDERS.temporary);
    await removeEvidenceUnder(fs.TemporaryDirectoryPath);
  },

  async freeBytes() {
    // Either source can overstate, and device-info answers −1 or 0 when it fails.
    const [fileSystem, deviceInfo] = await Promise.all([
      fs.getFSInfo().catch(() => null),
      getFreeDiskStorage().catch(() => 0),
    ]);
    const bytes = Math.min(
      fileSystem?.freeSpace ?? Infinity,
      deviceInfo > 0 ? deviceInfo : Infinity,
    );
    return Number.isFinite(bytes) ? bytes : null;
  },
};
