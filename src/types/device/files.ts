/** Takes a fraction from 0 to 1. When it throws, the work stops and rejects with that error. */
export type OnProgress = (fraction: number) => void;

/** Paths are relative to the app's folder, and start with one of `FOLDERS`. */
export interface Files {
  /** Makes the parents too. An existing folder is fine. */
  makeFolder(path: string): Promise<void>;
  /** Null when the file is missing. */
  size(path: string): Promise<number | null>;
  /** Base64. The range is not empty and lies inside the file. */
  read(path: string, position: number, length: number): Promise<string>;
  /** Replaces the first bytes of an existing file and keeps the rest. */
  overwriteStart(path: string, base64: string): Promise<void>;
  /** Makes the file when it is missing. Once added to, the file outlasts a power cut. */
  append(path: string, base64: string): Promise<void>;
  /** UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** A file, or a folder with all in it. A missing path is fine. */
  remove(path: string): Promise<void>;
  /** Removes the temporary folder, and any copy that printing or sharing left behind. */
  clearTemporary(): Promise<void>;
  /** Null when the system will not say. */
  freeBytes(): Promise<number | null>;
}
