import type { PrintJob } from './documents';
import type { ColorScheme } from './records';

export type CaptureFault = 'interrupted' | 'write_failed' | 'read_failed';

export interface Capture {
  /** Where the WAV is written in place; null meters without a file. Its folder exists. */
  wavPath: string | null;
  /** Base64 of 16 kHz mono 16-bit PCM: the file's audio from its first sample, and nothing else. */
  onChunk(base64: string): void;
  /** May repeat. The caller still has to stop. */
  onFault(fault: CaptureFault): void;
}

/** The caller makes one call at a time. */
export interface Microphone {
  /** Added to dBFS so that the level formula gives a nominal sound pressure level. */
  correctionDb: number;
  /** Rejects when the microphone is busy. */
  start(capture: Capture): Promise<void>;
  /** Resolves after the last chunk, with the file closed. Safe when idle. */
  stop(): Promise<void>;
}

export interface Message {
  title: string;
  body: string;
}

export interface OngoingMessage extends Message {
  startedAtMs: number;
  /** Whether the foreground service may ask for location. Fixed for the session. */
  withLocation: boolean;
}

export type NotificationAction = 'stop' | 'openIncidents' | 'openMeter';

/** Refused notifications are not an error. */
export interface Notifier {
  /** Starts or updates the foreground service. Its button gives `stop`, and a tap `openMeter`. */
  showOngoing(message: OngoingMessage): Promise<void>;
  /** Also clears one that an earlier process left. */
  clearOngoing(): Promise<void>;
  /** A tap gives `openIncidents`. */
  showAlert(message: Message, withSound: boolean): Promise<void>;
  /** Silent. A tap gives `openMeter`. */
  showNotice(message: Message): Promise<void>;
}

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number;
}

export interface Locator {
  /** Null on any failure. The timeout is a request: the answer may come later. */
  locate(timeoutMs: number): Promise<LocationFix | null>;
}

export type PermissionKind = 'microphone' | 'notifications' | 'location';

export interface Permissions {
  check(kind: PermissionKind): Promise<boolean>;
  request(kind: PermissionKind): Promise<boolean>;
  openSettings(): Promise<void>;
}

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

export interface PlayingSound {
  positionMs(): Promise<number>;
  /** Stops for good. Safe to call twice. */
  release(): void;
}

export interface Player {
  /** Rejects when the file cannot be played. `onEnd` reports an end that `release` did not cause. */
  play(path: string, fromMs: number, onEnd: () => void): Promise<PlayingSound>;
}

export interface PdfPrinter {
  /** Resolves once a whole PDF is at `path`, whose folder exists. One job at a time. */
  print(job: PrintJob, path: string): Promise<void>;
}

export interface Sharer {
  /** Resolves when the sheet is cancelled too. */
  share(path: string, mimeType: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface Sql {
  /** Runs one statement and returns its rows. */
  execute<Row>(statement: string, params?: SqlValue[]): Row[];
}

export interface Clock {
  now(): number;
  /** Minutes ahead of UTC at that moment, in the phone's present time zone. */
  utcOffsetMinutes(epochMs: number): number;
}

export interface DeviceInfo {
  model: string;
  appVersion: string;
  /** BCP 47, such as `en-GB`. */
  locale: string;
}

/** Everything that the app needs from the phone. Each entry point builds one and hands it in. */
export interface Device {
  microphone: Microphone;
  notifier: Notifier;
  locator: Locator;
  permissions: Permissions;
  files: Files;
  player: Player;
  printer: PdfPrinter;
  sharer: Sharer;
  clock: Clock;
  info: DeviceInfo;
  openDatabase(): Promise<Sql>;
}

/** The inline date or time wheel, which is handed in as a component. */
export interface DateWheelProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  maximum?: Date;
  colorScheme: ColorScheme;
  onChange(value: Date): void;
}
