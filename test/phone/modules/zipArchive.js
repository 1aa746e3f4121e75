import fs from 'node:fs';
import { dirname } from 'node:path';
import { pack, unpack } from '../../fakes/archives';
import { isAndroid, sendEvent, sendsEvents } from '../system';

const entriesIn = archive => Object.entries(unpack(fs.readFileSync(archive)));
const isFolder = name => name.endsWith('/');
const report = (progress, filePath) => sendEvent('zipArchiveProgressEvent', { progress, filePath });

/** A listed folder loses its own name. Android lists each folder in it, and iOS the empty ones. */
const entriesUnder = folder =>
  fs.readdirSync(folder, { recursive: true }).flatMap(name => {
    const path = `${folder}/${name}`;
    if (fs.statSync(path).isFile()) return [[name, fs.readFileSync(path)]];
    return isAndroid || fs.readdirSync(path).length === 0 ? [[`${name}/`, '']] : [];
  });

export const RNZipArchive = {
  ...sendsEvents,

  async zipFiles(folders, archive) {
    report(0, archive);
    // Android adds to an archive that is there already.
    const kept = isAndroid && fs.existsSync(archive) ? entriesIn(archive) : [];
    const entries = [...kept, ...folders.flatMap(entriesUnder)];
    fs.writeFileSync(archive, pack(Object.fromEntries(entries)));
    report(1, archive);
  },

  listContents: async archive =>
    entriesIn(archive).map(([path, bytes]) => ({ path, size: bytes.length })),

  async unzip(archive, folder, _charset, only) {
    report(0, archive);
    for (const [name, bytes] of entriesIn(archive)) {
      const path = `${folder}/${name}`;
      // Android makes no folder that has no file in it.
      if (only ? !only.includes(name) : isAndroid && isFolder(name)) continue;
      fs.mkdirSync(isFolder(name) ? path : dirname(path), { recursive: true });
      if (!isFolder(name)) fs.writeFileSync(path, bytes);
    }
    report(1, archive);
  },
};
