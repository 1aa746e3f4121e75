import { systemClock } from '../domain/time/timestamps';
import type { Device } from '../types';
import { archives } from './archives';
import { databaseAccess } from './database';
import { info } from './deviceInfo';
import { filePicker } from './filePicker';
import { files } from './files';
import { locator } from './locator';
import { microphone } from './microphone';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { player } from './player';
import { printer } from './printer';
import { sharer } from './sharer';

export { DateWheel } from './DateWheel';
export { bindNotificationEvents } from './notificationEvents';

export const device: Device = {
  microphone,
  notifier,
  locator,
  permissions,
  files,
  archives,
  filePicker,
  player,
  printer,
  sharer,
  clock: systemClock,
  info,
  ...databaseAccess,
};
