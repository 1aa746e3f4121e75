import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import type { Archives, OnProgress } from '../types';
import { absolutePathOf } from './paths';

/** The library's own abort signal rejects while it is still writing, too early to clear up. */
async function withProgress(onProgress: OnProgress, work: () => Promise<unknown>) {
  let reasonToStop: unknown;
  const subscription = subscribe(({ progress }) => {
    try {
      onProgress(progress);
    } catch (error) {
      reasonToStop = error;
      cancel();
    }
  });
  try {
    await work();
  } catch (error) {
    reasonToStop ??= error;
  }
  subscription.remove();
  if (reasonToStop) {
    throw reasonToStop;
  }
}

export const archives: Archives = {
  // iOS can cancel a list of paths, but not a folder.
  zip: (folder, path, onProgress) =>
    withProgress(onProgress, () =>
      zip([absolutePathOf(folder)], absolutePathOf(path), NO_COMPRESSION),
    ),

  async entries(archive) {
    const contents = await listContents(absolutePathOf(archive)).catch(() => null);
    return contents && contents.map(({ path, size }) => ({ path, bytes: size }));
  },

  unzip: (path, folder, onProgress, entries) =>
    withProgress(onProgress, () =>
      unzip(absolutePathOf(path), absolutePathOf(folder), { entries }),
    ),
};
