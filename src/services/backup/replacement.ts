import { RECORDS_FILE } from '../../domain/backup/layout';
import { DATABASE_FILE, DATABASE_FILES, FOLDERS } from '../../domain/storage/folders';
import type { Files } from '../../types';

const PARTS = [
  { name: FOLDERS.audio, to: FOLDERS.audio, replaces: [FOLDERS.audio] },
  { name: FOLDERS.exports, to: FOLDERS.exports, replaces: [FOLDERS.exports] },
  { name: RECORDS_FILE, to: DATABASE_FILE, replaces: DATABASE_FILES },
];

/** One rename decides a restore: a launch before it finds the old data, and after it the new. */
export async function commitReplacement(files: Files) {
  // An earlier one is still there only if no launch could finish it.
  await files.remove(FOLDERS.replacement);
  await files.move(FOLDERS.staging, FOLDERS.replacement);
}

/**
 * Puts a committed replacement in place, before the database opens. It needs no room, and after a
 * kill it goes on with the parts that have yet to move.
 */
export async function finishReplacement(files: Files) {
  for (const { name, to, replaces } of PARTS) {
    const from = `${FOLDERS.replacement}/${name}`;
    if (await files.exists(from)) {
      for (const path of replaces) {
        await files.remove(path);
      }
      await files.move(from, to);
    }
  }
  await files.remove(FOLDERS.replacement);
}
