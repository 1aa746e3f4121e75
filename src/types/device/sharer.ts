export interface Sharer {
  /** Opens one sheet for a file, or for several. Resolves when the sheet is cancelled too. */
  share(paths: string | string[], mimeType: string): Promise<void>;
}
