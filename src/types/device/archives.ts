import type { OnProgress } from './files';

export interface ArchiveEntry {
  /** As the archive spells it, so not to be trusted. A folder's ends in a slash. */
  path: string;
  /** Once unpacked. */
  bytes: number;
}

/** ZIP files, one call at a time. After a failure the caller removes what was written. */
export interface Archives {
  /** Packs all that is in a folder, uncompressed, into a new file whose own folder exists. */
  zip(folder: string, path: string, onProgress: OnProgress): Promise<void>;
  /** Null when the file is not a whole ZIP file. */
  entries(path: string): Promise<ArchiveEntry[] | null>;
  /** Unpacks every entry, or `only` these. It makes the folder. */
  unzip(path: string, folder: string, onProgress: OnProgress, only?: string[]): Promise<void>;
}
