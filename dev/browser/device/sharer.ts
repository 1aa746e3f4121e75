import { create } from 'zustand';
import { fileNameOf } from '../../../src/domain/storage/folders';
import type { Sharer } from '../../../src/types';
import type { Store } from './store';

export interface SharedFile {
  name: string;
  url: string;
  bytes: number;
}

export interface Sharing {
  files: SharedFile[];
  close(): void;
}

/** What the share sheet holds, while it is open. */
export const useSharing = create<Sharing | null>(() => null);

export function createSharer(store: Store): Sharer {
  async function describe(path: string) {
    const bytes = await store.remote('size')(path);
    if (bytes === null) {
      throw new Error(`There is no file at ${path}.`);
    }
    return { name: fileNameOf(path), url: store.urlOf(path), bytes };
  }

  return {
    async share(paths) {
      const files = await Promise.all([paths].flat().map(describe));
      useSharing.getState()?.close();
      return new Promise(resolve => {
        function close() {
          useSharing.setState(null);
          resolve();
        }
        useSharing.setState({ files, close });
      });
    },
  };
}
