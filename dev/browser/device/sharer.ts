import type { Sharer } from '../../../src/types';
import { usePhone } from '../phoneState';
import type { Store } from './store';

export const createSharer = (store: Store): Sharer => ({
  async share(path, mimeType) {
    const bytes = await store.remote('size')(path);
    if (bytes === null) {
      throw new Error(`There is no file at ${path}.`);
    }
    usePhone.getState().sharedFile?.close();
    return new Promise(resolve => {
      function close() {
        usePhone.setState({ sharedFile: null });
        resolve();
      }
      const name = path.slice(path.lastIndexOf('/') + 1);
      usePhone.setState({ sharedFile: { name, url: store.urlOf(path), mimeType, bytes, close } });
    });
  },
});
