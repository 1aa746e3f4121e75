import { posix } from 'node:path';
import { FOLDERS } from '../../src/domain/storage/folders';
import type { Files } from '../../src/types';

interface MemoryFiles extends Files {
  bytesOf(path: string): Buffer;
  appendBytes(path: string, bytes: Uint8Array): void;
  paths(): string[];
}

/** Files in memory, as strict as the phone's about missing folders and reads past the end. */
export function createMemoryFiles(): MemoryFiles {
  const pieces = new Map<string, Buffer[]>();
  const folders = new Set<string>();

  function bytesOf(path: string) {
    const file = pieces.get(path);
    if (!file) {
      throw new Error(`No such file: ${path}`);
    }
    const whole = file.length === 1 ? file[0] : Buffer.concat(file);
    pieces.set(path, [whole]);
    return whole;
  }

  function appendBytes(path: string, bytes: Uint8Array) {
    if (!folders.has(posix.dirname(path))) {
      throw new Error(`No such folder: ${posix.dirname(path)}`);
    }
    const file = pieces.get(path) ?? [];
    file.push(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    pieces.set(path, file);
  }

  async function remove(path: string) {
    for (const known of [pieces, folders]) {
      [...known.keys()]
        .filter(other => `${other}/`.startsWith(`${path}/`))
        .forEach(other => known.delete(other));
    }
  }

  return {
    bytesOf,
    appendBytes,
    paths: () => [...pieces.keys()],
    remove,
    async makeFolder(path) {
      for (let folder = path; folder !== '.'; folder = posix.dirname(folder)) {
        folders.add(folder);
      }
    },
    size: async path => (pieces.has(path) ? bytesOf(path).length : null),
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
    clearTemporary: () => remove(FOLDERS.temporary),
    freeBytes: async () => 64e9,
  };
}
