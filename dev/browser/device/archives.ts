import type { Archives } from '../../../src/types';
import type { Store } from './store';

/** The dev server does the work in one call, so progress comes only at its end. */
export const createArchives = ({ remote }: Store): Archives => ({
  entries: remote('entries'),

  async zip(folder, path, onProgress) {
    await remote('zip')(folder, path);
    onProgress(1);
  },

  async unzip(path, folder, onProgress, only) {
    await remote('unzip')(path, folder, undefined, only);
    onProgress(1);
  },
});
