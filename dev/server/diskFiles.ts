import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import {
  appendFile,
  copyFile,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  statfs,
  writeFile,
} from 'node:fs/promises';
import { sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { FOLDERS } from '../../src/domain/storage/folders';
import type { Files } from '../../src/types';
import { fileInStore, Refusal } from './guards';

export function createDiskFiles(folder: string): Files {
  const onDisk = (path: string) => fileInStore(folder, path);
  const size = async (path: string) =>
    statSync(onDisk(path), { throwIfNoEntry: false })?.size ?? null;
  const remove = (path: string) => rm(onDisk(path), { recursive: true, force: true });

  return {
    size,
    remove,
    exists: async path => existsSync(onDisk(path)),
    async makeFolder(path) {
      await mkdir(onDisk(path), { recursive: true });
    },
    async list(parent) {
      const names = existsSync(onDisk(parent))
        ? await readdir(onDisk(parent), { recursive: true })
        : [];
      return names.flatMap(name => {
        const path = [parent, ...name.split(sep)].join('/');
        const stats = statSync(onDisk(path));
        return stats.isFile() ? { path, bytes: stats.size, modifiedAtMs: Number(stats.mtime) } : [];
      });
    },
    async read(path, position, length) {
      if (!(position >= 0 && length > 0 && position + length <= ((await size(path)) ?? 0))) {
        throw new Refusal(416, `${length} bytes at ${position} are not inside ${path}.`);
      }
      const file = await open(onDisk(path));
      const bytes = Buffer.alloc(length);
      await file.read(bytes, 0, length, position).finally(() => file.close());
      return bytes.toString('base64');
    },
    overwriteStart: (path, base64) =>
      writeFile(onDisk(path), base64, { encoding: 'base64', flag: 'r+' }),
    append: (path, base64) => appendFile(onDisk(path), base64, 'base64'),
    writeText: (path, text) => writeFile(onDisk(path), text),
    readText: path => readFile(onDisk(path), 'utf8'),
    async sha256(path) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(onDisk(path)), hash);
      return hash.digest('hex');
    },
    copy: (from, to) => copyFile(onDisk(from), onDisk(to)),
    move: (from, to) => rename(onDisk(from), onDisk(to)),
    clearTemporary: () => remove(FOLDERS.temporary),
    freeBytes: () =>
      statfs(folder).then(
        ({ bavail, bsize }) => bavail * bsize,
        () => null,
      ),
  };
}
