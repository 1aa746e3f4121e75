import { statSync } from 'node:fs';
import { appendFile, mkdir, open, rm, statfs, writeFile } from 'node:fs/promises';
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
    async makeFolder(path) {
      await mkdir(onDisk(path), { recursive: true });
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
    clearTemporary: () => remove(FOLDERS.temporary),
    freeBytes: () =>
      statfs(folder).then(
        ({ bavail, bsize }) => bavail * bsize,
        () => null,
      ),
  };
}
