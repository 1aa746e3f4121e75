import fs from 'node:fs';
import { fakeFs } from '../../native/fakeFs';
import { folders, isAndroid, sendsEvents } from '../system';

const [FILE, DIRECTORY] = isAndroid ? [0, 1] : ['NSFileTypeRegular', 'NSFileTypeDirectory'];

function statOf(path) {
  const stat = fs.statSync(path);
  const type = stat.isDirectory() ? DIRECTORY : FILE;
  return { type, size: stat.size, mtime: stat.mtimeMs / 1000 };
}

/** Android replaces a file that is in the way, and iOS refuses. */
const transferWith = transfer => async (from, to) => {
  if (!isAndroid && fs.existsSync(to)) throw new Error(`An item with that name exists: ${to}`);
  transfer(from, to);
};

export const RNFSManager = {
  ...sendsEvents,
  RNFSDocumentDirectoryPath: folders.documents,
  RNFSCachesDirectoryPath: folders.caches,
  RNFSTemporaryDirectoryPath: folders.temporary,
  RNFSFileTypeRegular: FILE,
  RNFSFileTypeDirectory: DIRECTORY,

  exists: fakeFs.exists,
  hash: fakeFs.hash,
  stat: async path => statOf(path),
  mkdir: async path => fs.mkdirSync(path, { recursive: true }),
  unlink: async path => fs.rmSync(path, { recursive: true }),
  moveFile: transferWith(fs.renameSync),
  copyFile: transferWith(fs.copyFileSync),
  readFile: async path => fs.readFileSync(path, 'base64'),
  writeFile: async (path, base64) => fs.writeFileSync(path, base64, 'base64'),
  appendFile: async (path, base64) => fs.appendFileSync(path, base64, 'base64'),
  getFSInfo: async () => ({ freeSpace: 64e9 }),

  readDir: async folder =>
    fs.readdirSync(folder).map(name => {
      const path = `${folder}/${name}`;
      return { name, path, ...statOf(path) };
    }),

  async read(path, length, position) {
    const bytes = fs.readFileSync(path);
    if (isAndroid && position >= bytes.length) throw new Error(`Read past the end of ${path}`);
    const readsAll = !isAndroid && length === 0;
    return bytes.toString('base64', position, readsAll ? bytes.length : position + length);
  },

  async write(path, base64, position) {
    const file = fs.openSync(path, fs.existsSync(path) ? 'r+' : 'w');
    fs.writeSync(file, base64, position, 'base64');
    fs.closeSync(file);
  },
};
