import { CachesDirectoryPath, DocumentDirectoryPath } from 'react-native-fs';
import { FOLDERS } from '../domain/storage/folders';

/**
 * Holds the database, audio and exports, inside the documents directory.
 * Android's share_download_paths.xml names it too.
 */
export const APP_FOLDER = 'earwitness';
export const APP_FOLDER_PATH = `${DocumentDirectoryPath}/${APP_FOLDER}`;

export function absolutePathOf(path: string): string {
  const [folder] = path.split('/');
  return `${folder === FOLDERS.temporary ? CachesDirectoryPath : APP_FOLDER_PATH}/${path}`;
}
