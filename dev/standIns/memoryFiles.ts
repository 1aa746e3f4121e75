import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import { FOLDERS } from '../../src/domain/storage/folders';
import type { Files } from '../../src/types';

interface MemoryFiles extends Files {
  bytesOf(path: string): Buffer;
  appendBytes(path: string, bytes: Uint8Array): void;
  paths(): string[];
}

const isWithin = (path: string, parent: string) => `${path}/`.startsWith(`${parent}/`);

/** Files in memory, as strict as the phone's about missing folders and reads past the end. */
export function createMemoryFiles(): MemoryFiles {
  const pieces = new Map<string, Buffer[]>();
  const folders = new Set(['.']);
  const modifiedAtMs = new Map<string, number>();
  const paths = () => [...pieces.keys()];
  const exists = (path: string) => pieces.has(path) || folders.has(path);
  const sizeOf = (path: string) =>
    pieces.get(path)?.reduce((sum, { length }) => sum + length, 0) ?? null;

  function bytesOf(path: string) {
    const file = pieces.get(path);
    if (!file) {
      throw new Error(`No such file: ${path}`);
    }
    const whole = file.length === 1 ? file[0] : Buffer.concat(file);
    pieces.set(path, [whole]);
    return whole;
  }

  function assertFolderOf(path: string) {
    if (!folders.has(posix.dirname(path))) {
      throw new Error(`No such folder: ${posix.dirname(path)}`);
    }
  }

  function assertNew(path: string) {
    assertFolderOf(path);
    if (exists(path)) {
      throw new Error(`It exists already: ${path}`);
    }
  }

  function appendBytes(path: string, bytes: Uint8Array) {
    assertFolderOf(path);
    modifiedAtMs.set(path, Date.now());
    const file = pieces.get(path) ?? [];
    file.push(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    pieces.set(path, file);
  }

  async function remove(path: string) {
    for (const known of [pieces, folders]) {
      [...known.keys()]
        .filter(other => isWithin(other, path))
        .forEach(other => known.delete(other));
    }
  }

  return {
    bytesOf,
    appendBytes,
    paths,
    remove,
    async makeFolder(path) {
      for (let folder = path; folder !== '.'; folder = posix.dirname(folder)) {
        folders.add(folder);
      }
    },
    exists: async path => exists(path),
    size: async path => sizeOf(path),
    list: async folder =>
      paths()
        .filter(path => isWithin(path, folder))
        .map(path => ({ path, bytes: sizeOf(path)!, modifiedAtMs: modifiedAtMs.get(path)! })),
    async read(path, position, length) {
      const bytes = bytesOf(path);
      if (length <= 0 || position + length > bytes.length) {
        throw new Error(`The range lies outside ${path}`);
      }
      return bytes.toString('base64', position, position + length);
    },
    async overwriteStart(path, base64) {
      const start = Buffer.from(base64, 'base64');
      pieces.set(path, [start, bytesOf(path).subarray(start.length)]);
    },
    append: async (path, base64) => appendBytes(path, Buffer.from(base64, 'base64')),
    async writeText(path, text) {
      pieces.delete(path);
      appendBytes(path, Buffer.from(text));
    },
    readText: async path => bytesOf(path).toString(),
    sha256: async path => createHash('sha256').update(bytesOf(path)).digest('hex'),
    async copy(from, to) {
      assertNew(to);
      appendBytes(to, bytesOf(from));
    },
    async move(from, to) {
      assertNew(to);
      if (!exists(from)) {
        throw new Error(`No such file or folder: ${from}`);
      }
      const moved = (path: string) => to + path.slice(from.length);
      [...folders].filter(path => isWithin(path, from)).forEach(path => folders.add(moved(path)));
      paths()
        .filter(path => isWithin(path, from))
        .forEach(path => appendBytes(moved(path), bytesOf(path)));
      await remove(from);
    },
    clearTemporary: () => remove(FOLDERS.temporary),
    freeBytes: async () => 64e9,
  };
}
