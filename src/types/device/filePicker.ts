export interface PickedFile {
  /** Null when its source will not say. */
  bytes: number | null;
  /** To a new file among the app's own, whose folder exists. */
  copyTo(path: string): Promise<void>;
}

/** The system's own dialogs for files outside the app. */
export interface FilePicker {
  /** Null when it is cancelled. */
  pick(): Promise<PickedFile | null>;
  /** Saves a copy wherever the resident chooses. False when it is cancelled. */
  save(path: string, mimeType: string): Promise<boolean>;
}
