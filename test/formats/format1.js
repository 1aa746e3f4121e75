import { readFileSync } from 'node:fs';
import { join, posix } from 'node:path';
import { gzippedFilesIn } from './gzippedFiles';

/*
 * Version 1.0.0 made this store and its exports, so none of it may ever be edited. Its sessions:
 * across midnight, with a hand mark; across the end of summer time, clips only; A-weighted, with
 * bursts; ended by a call; and still recording. Each file is gzipped.
 */
export const FORMAT_1_FILES = gzippedFilesIn('1');

export async function installFormat1(phone) {
  const dump = readFileSync(join(__dirname, '1/records.sql'), 'utf8');
  dump
    .trim()
    .split(';\n')
    .forEach(statement => phone.sql.execute(statement));
  for (const [path, bytes] of Object.entries(FORMAT_1_FILES)) {
    await phone.files.makeFolder(posix.dirname(path));
    phone.files.appendBytes(path, bytes);
  }
}
