import type { ColorScheme } from '../settings';
import type { Archives } from './archives';
import type { Clock } from './clock';
import type { FilePicker } from './filePicker';
import type { Files } from './files';
import type { Locator } from './locator';
import type { Microphone } from './microphone';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { Player } from './player';
import type { PdfPrinter } from './printer';
import type { Sharer } from './sharer';
import type { DatabaseAccess } from './sql';

export type * from './archives';
export type * from './clock';
export type * from './filePicker';
export type * from './files';
export type * from './locator';
export type * from './microphone';
export type * from './notifier';
export type * from './permissions';
export type * from './player';
export type * from './printer';
export type * from './sharer';
export type * from './sql';

export interface DeviceInfo {
  model: string;
  appVersion: string;
  /** BCP 47, such as `en-GB`. */
  locale: string;
}

/** Everything that the app needs from the phone. Each entry point builds one and hands it in. */
export interface Device extends DatabaseAccess {
  microphone: Microphone;
  notifier: Notifier;
  locator: Locator;
  permissions: Permissions;
  files: Files;
  archives: Archives;
  filePicker: FilePicker;
  player: Player;
  printer: PdfPrinter;
  sharer: Sharer;
  clock: Clock;
  info: DeviceInfo;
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
