import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { DATABASE_FILE, DATABASE_FILES, FOLDERS } from '../../src/domain/storage/folders';
import { DATABASE_ON_DISK } from './protocol';

export class Refusal extends Error {
  status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

/** Any site open in the same browser can send requests to loopback. */
export function assertOwnPage({ headers, socket }: IncomingMessage) {
  const { host = '', origin = `http://${host}`, 'sec-fetch-site': site = 'none' } = headers;
  const isLoopback =
    /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/.test(host) &&
    /^(::1|(::ffff:)?127\.0\.0\.1)$/.test(socket.remoteAddress ?? '');
  if (!isLoopback || origin !== `http://${host}` || (site !== 'none' && site !== 'same-origin')) {
    throw new Refusal(403, 'Only the dev page on this computer may use its data.');
  }
}

export function storeFolder(dataFolder: string, store: string) {
  if (!/^\w[\w.-]{0,99}$/.test(store)) {
    throw new Refusal(400, 'A store name takes letters, digits, dots, dashes and underscores.');
  }
  return join(dataFolder, store);
}

export function fileInStore(folder: string, path: string) {
  if (DATABASE_FILES.includes(path)) {
    return join(folder, path.replace(DATABASE_FILE, DATABASE_ON_DISK));
  }
  const parts = path.split('/');
  const isAppFolder = Object.values<string>(FOLDERS).includes(parts[0]);
  if (!isAppFolder || parts.includes('..') || /[\\\0]/.test(path)) {
    throw new Refusal(400, `This path is outside the app's folders: ${path}`);
  }
  return join(folder, ...parts);
}
