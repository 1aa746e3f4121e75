import { fileNameOf } from '../../src/domain/storage/folders';

export function createFakeFilePicker(files) {
  const picker = {
    /** The bytes of the file that the resident will pick. With none, they cancel. */
    toPick: null,
    /** What has been saved outside the app. */
    saved: [],

    pick: async () =>
      picker.toPick && {
        bytes: picker.toPick.length,
        copyTo: path => files.append(path, picker.toPick.toString('base64')),
      },

    async save(path) {
      picker.saved.push({ name: fileNameOf(path), bytes: files.bytesOf(path) });
      return true;
    },
  };
  return picker;
}
