import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';

export const sandbox = fs.mkdtempSync(`${os.tmpdir()}/earwitness-`);
afterAll(() => fs.rmSync(sandbox, { recursive: true }));

/** react-native-fs on a real folder. Like the library, it rejects a missing path. */
export const fakeFs = {
  DocumentDirectoryPath: `${sandbox}/documents`,
  CachesDirectoryPath: `${sandbox}/caches`,
  TemporaryDirectoryPath: `${sandbox}/tmp`,
  exists: async path => fs.existsSync(path),
  mkdir: path => fs.promises.mkdir(path, { recursive: true }),
  stat: fs.promises.stat,
  readdir: fs.promises.readdir,
  readDir: async folder =>
    fs.readdirSync(folder, { withFileTypes: true }).map(entry => ({
      name: entry.name,
      path: `${folder}/${entry.name}`,
      size: fs.statSync(`${folder}/${entry.name}`).size,
      mtime: fs.statSync(`${folder}/${entry.name}`).mtime,
      isDirectory: () => entry.isDirectory(),
    })),
  read: async (path, length, position, encoding) =>
    fs.readFileSync(path).toString(encoding, position, position + length),
  async write(path, contents, position, encoding) {
    const file = await fs.promises.open(path, 'r+');
    await file.write(contents, position, encoding);
    await file.close();
  },
  appendFile: fs.promises.appendFile,
  writeFile: fs.promises.writeFile,
  readFile: fs.promises.readFile,
  hash: async (path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  copyFile: (from, to) => fs.promises.copyFile(from, to, fs.constants.COPYFILE_EXCL),
  moveFile: fs.promises.rename,
  unlink: path => fs.promises.rm(path, { recursive: true }),
  getFSInfo: jest.fn(),
};

beforeEach(() => {
  fs.rmSync(sandbox, { recursive: true });
  fs.mkdirSync(fakeFs.TemporaryDirectoryPath, { recursive: true });
});

export const filesInSandbox = () =>
  fs
    .readdirSync(sandbox, { recursive: true })
    .filter(path => fs.statSync(`${sandbox}/${path}`).isFile())
    .sort();
