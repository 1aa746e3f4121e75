import fs from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { folders, isAndroid, projectFile } from '../system';

const ROOTS = { files: folders.documents, cache: folders.caches };
const providerPaths = projectFile('android/app/src/main/res/xml/share_download_paths.xml');
const provided = [...providerPaths.matchAll(/<(\w+)-path .* path="(.+)"/g)].map(
  ([, root, path]) => `${ROOTS[root]}/${path}`,
);

/** Android fails silently on a file that its provider does not reach. */
const isReachable = path => !isAndroid || provided.some(folder => path.startsWith(folder));

let received = {};

/** The bytes that the other app got last, by file name. */
export const sharedFiles = () => received;

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),

  async open({ url, urls = [url] }) {
    const paths = urls.map(each => fileURLToPath(each)).filter(isReachable);
    received = Object.fromEntries(paths.map(path => [basename(path), fs.readFileSync(path)]));
    return { success: true, message: 'mail' };
  },
};
