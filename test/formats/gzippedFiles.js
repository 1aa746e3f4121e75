import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { gunzipSync } from 'node:zlib';

export const readGzipped = path => gunzipSync(readFileSync(join(__dirname, path)));

/** The bytes of each gzipped file in a folder here, by its path. */
export const gzippedFilesIn = folder =>
  Object.fromEntries(
    readdirSync(join(__dirname, folder), { recursive: true })
      .filter(name => name.endsWith('.gz'))
      .map(name => [name.replaceAll(sep, '/').replace('.gz', ''), readGzipped(join(folder, name))]),
  );
