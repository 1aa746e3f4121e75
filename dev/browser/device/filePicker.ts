import { fileNameOf } from '../../../src/domain/storage/folders';
import type { FilePicker } from '../../../src/types';
import type { Store } from './store';

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

/** The browser's own dialog picks a file, and a saved one is a download. */
export const createFilePicker = (store: Store): FilePicker => ({
  async pick() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    return {
      bytes: file.size,
      async copyTo(path) {
        const response = await fetch(store.urlOf(path), { method: 'PUT', body: file });
        if (!response.ok) {
          throw new Error(await response.text());
        }
      },
    };
  },

  async save(path) {
    // The app removes its own file as soon as this resolves.
    const href = URL.createObjectURL(await (await fetch(store.urlOf(path))).blob());
    Object.assign(document.createElement('a'), { href, download: fileNameOf(path) }).click();
    URL.revokeObjectURL(href);
    return true;
  },
});
