import { getFreeDiskStorage } from 'react-native-device-info';
import * as fs from 'react-native-fs';
import { FOLDERS } from '../domain/storage/folders';
import type { Files } from '../types';
import { absolutePathOf } from './paths';

const EVIDENCE_FILE = /\.(pdf|csv|wav|zip)$/i;

/** Printing, sharing and picking leave copies among the system's own temporary files. */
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
  exists,
  makeFolder: path => fs.mkdir(absolutePathOf(path)),
  size: async path => ((await exists(path)) ? (await fs.stat(absolutePathOf(path))).size : null),
  read: (path, position, length) => fs.read(absolutePathOf(path), length, position, 'base64'),
  overwriteStart: (path, base64) => fs.write(absolutePathOf(path), base64, 0, 'base64'),
  append: (path, base64) => fs.appendFile(absolutePathOf(path), base64, 'base64'),
  // Async, because the library throws at once on text that it cannot encode.
  writeText: async (path, text) => fs.writeFile(absolutePathOf(path), text, 'utf8'),

  readText: path => fs.readFile(absolutePathOf(path), 'utf8'),
  sha256: path => fs.hash(absolutePathOf(path), 'sha256'),
  copy: (from, to) => fs.copyFile(absolutePathOf(from), absolutePathOf(to)),
  move: (from, to) => fs.moveFile(absolutePathOf(from), absolutePathOf(to)),

  async list(folder) {
    const entries = (await exists(folder)) ? await fs.readDir(absolutePathOf(folder)) : [];
    const listed = entries.map(entry => {
      const path = `${folder}/${entry.name}`;
      return entry.isDirectory()
        ? files.list(path)
        : { path, bytes: entry.size, modifiedAtMs: Number(entry.mtime) };
    });
    return (await Promise.all(listed)).flat();
  },

  async remove(path) {
    if (await exists(path)) await fs.unlink(absolutePathOf(path));
  },

  async clearTemporary() {
    await files.remove(FOLDERS.temporary);
    await removeEvidenceUnder(fs.TemporaryDirectoryPath);
    await removeEvidenceUnder(fs.CachesDirectoryPath);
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
