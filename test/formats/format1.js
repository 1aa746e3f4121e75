import { readdirSync, readFileSync } from 'node:fs';
import { join, posix, sep } from 'node:path';
import { gunzipSync } from 'node:zlib';

/*
 * Version 1.0.0 made this store and its exports, so none of it may ever be edited. Its sessions:
 * across midnight, with a hand mark; across the end of summer time, clips only; A-weighted, with
 * bursts; ended by a call; and still recording. Each file is gzipped.
 */
const FOLDER = join(__dirname, '1');

export const FORMAT_1_FILES = Object.fromEntries(
  readdirSync(FOLDER, { recursive: true })
    .filter(name => name.endsWith('.gz'))
    .map(name => [
      name.replaceAll(sep, '/').replace('.gz', ''),
      gunzipSync(readFileSync(join(FOLDER, name))),
    ]),
);

export async function installFormat1(phone) {
  const dump = readFileSync(join(FOLDER, 'records.sql'), 'utf8');
  dump
    .trim()
    .split(';\n')
    .forEach(statement => phone.sql.execute(statement));
  for (const [path, bytes] of Object.entries(FORMAT_1_FILES)) {
    await phone.files.makeFolder(posix.dirname(path));
    phone.files.appendBytes(path, bytes);
  }
}
