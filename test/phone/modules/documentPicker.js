import fs from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { folders, isAndroid } from '../system';

const PROVIDER = 'content://downloads';

const pathOf = uri =>
  uri.startsWith(PROVIDER) ? uri.replace(PROVIDER, folders.downloads) : fileURLToPath(uri);

let uriBeingSaved;

/** Android first asks where to save, and copies in a second call. */
const android = {
  async saveDocument({ sourceUris, fileName }) {
    [uriBeingSaved] = sourceUris;
    return { uri: `${PROVIDER}/${fileName}` };
  },

  async writeDocuments({ uri }) {
    fs.copyFileSync(pathOf(uriBeingSaved), pathOf(uri));
    return [{ uri, error: null }];
  },
};

const ios = {
  async writeDocuments({ sourceUris: [uri], copy }) {
    const to = `${folders.downloads}/${basename(pathOf(uri))}`;
    (copy ? fs.copyFileSync : fs.renameSync)(pathOf(uri), to);
    return [{ uri: pathToFileURL(to).href, error: null }];
  },
};

/** The resident saves to Downloads, and picks the first file there. */
export const RNDocumentPicker = {
  ...(isAndroid ? android : ios),

  async pick() {
    const [name] = fs.readdirSync(folders.downloads);
    const path = `${folders.downloads}/${name}`;
    const picked = { name, size: fs.statSync(path).size, type: 'application/zip' };
    if (isAndroid) return [{ ...picked, uri: `${PROVIDER}/${name}` }];
    // iOS hands over a copy, which `keepLocalCopy` then moves.
    fs.copyFileSync(path, `${folders.temporary}/${name}`);
    return [{ ...picked, uri: pathToFileURL(`${folders.temporary}/${name}`).href }];
  },

  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    const to = `${fs.mkdtempSync(`${folders.caches}/`)}/${fileName}`;
    (isAndroid ? fs.copyFileSync : fs.renameSync)(pathOf(uri), to);
    return [{ status: 'success', localUri: pathToFileURL(to).href }];
  },
};
