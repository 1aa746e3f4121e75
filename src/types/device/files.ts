/** Takes a fraction from 0 to 1. When it throws, the work stops and rejects with that error. */
export type OnProgress = (fraction: number) => void;

export interface ListedFile {
  path: string;
  bytes: number;
  modifiedAtMs: number;
}

/** Paths are relative to the app's folder: the database's files, or in one of `FOLDERS`. */
export interface Files {
  /** Makes the parents too. An existing folder is fine. */
  makeFolder(path: string): Promise<void>;
  /** A file or a folder. */
  exists(path: string): Promise<boolean>;
  /** Null when the file is missing. */
  size(path: string): Promise<number | null>;
  /** Every file in a folder and its subfolders. A missing folder has none. */
  list(folder: string): Promise<ListedFile[]>;
  /** Base64. The range is not empty and lies inside the file. */
  read(path: string, position: number, length: number): Promise<string>;
  /** Replaces the first bytes of an existing file and keeps the rest. */
  overwriteStart(path: string, base64: string): Promise<void>;
  /** Makes the file when it is missing. Once added to, the file outlasts a power cut. */
  append(path: string, base64: string): Promise<void>;
  /** UTF-8. */
  readText(path: string): Promise<string>;
  /** UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** In lower-case hex. */
  sha256(path: string): Promise<string>;
  /** A file, to a new path whose folder exists. */
  copy(from: string, to: string): Promise<void>;
  /** Renames a file or folder, in one step, to a new path whose folder exists. */
  move(from: string, to: string): Promise<void>;
  /** A file, or a folder with all in it. A missing path is fine. */
  remove(path: string): Promise<void>;
  /** Removes the temporary folder, and any copy that printing, sharing or picking left. */
  clearTemporary(): Promise<void>;
  /** Null when the system will not say. */
  freeBytes(): Promise<number | null>;
}
