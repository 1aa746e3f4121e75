import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { moveFile, unlink } from 'react-native-fs';
import { fileNameOf, parentFolderOf } from '../domain/storage/folders';
import type { FilePicker } from '../types';
import { absolutePathOf } from './paths';

function nullIfCancelled(error: unknown) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function copyPicked(uri: string, path: string) {
  // By this ending, `clearTemporary` finds a copy that a kill left in the cache.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.zip' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`The file could not be read. ${copy.copyError}`);
  }
  const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
  await moveFile(copyPath, absolutePathOf(path)).finally(() => unlink(parentFolderOf(copyPath)));
}

export const filePicker: FilePicker = {
  async pick() {
    // Any type, since mail and cloud apps disagree about a ZIP file's.
    const picked = await pick().catch(nullIfCancelled);
    return picked && { bytes: picked[0].size, copyTo: path => copyPicked(picked[0].uri, path) };
  },

  async save(path, mimeType) {
    const saved = await saveDocuments({
      sourceUris: [encodeURI(`file://${absolutePathOf(path)}`)],
      fileName: fileNameOf(path),
      mimeType,
      copy: true,
    }).catch(nullIfCancelled);
    if (saved?.[0].error) {
      throw new Error(`The file could not be saved there. ${saved[0].error}`);
    }
    return saved !== null;
  },
};
