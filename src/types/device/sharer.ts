export interface Sharer {
  /** Resolves when the sheet is cancelled too. */
  share(path: string, mimeType: string): Promise<void>;
}
