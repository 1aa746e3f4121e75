import { closeSync, ftruncateSync, mkdirSync, openSync, readFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from './guards';
import { DATABASE_ON_DISK, type DatabasePatch } from './protocol';

/** Blocks from two pages would corrupt a file, so it belongs to the page that opened it last. */
const owners = new Map<string, Pick<DatabasePatch, 'writer' | 'revision'>>();

export function claimDatabase(folder: string, writer: string) {
  mkdirSync(folder, { recursive: true });
  owners.set(folder, { writer, revision: 0 });
  return readFileSync(join(folder, DATABASE_ON_DISK), { flag: 'a+' });
}

/** Synchronous, so that no page can open a half-patched file. */
export function patchDatabase(folder: string, patch: DatabasePatch) {
  const owner = owners.get(folder);
  if (!owner || owner.writer !== patch.writer || owner.revision >= patch.revision) {
    throw new Refusal(409, 'This data is now open in another tab.');
  }
  owner.revision = patch.revision;
  const file = openSync(join(folder, DATABASE_ON_DISK), 'r+');
  try {
    patch.blocks.forEach(({ position, base64 }) => writeSync(file, base64, position, 'base64'));
    ftruncateSync(file, patch.fileBytes);
  } finally {
    closeSync(file);
  }
}
