import { version } from '../../../package.json';
import { systemClock } from '../../../src/domain/time/timestamps';
import type { Device, Files } from '../../../src/types';
import { clockIn } from '../../sample/places';
import { usePhone } from '../phoneState';
import { createArchives } from './archives';
import { createDatabaseAccess } from './database';
import { createFilePicker } from './filePicker';
import { locator } from './locator';
import { createMicrophone } from './microphone';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { createPlayer } from './player';
import { createSharer } from './sharer';
import { sampleCountry, type Store } from './store';

export function createBrowserDevice(store: Store) {
  const { remote } = store;
  const files: Files = {
    makeFolder: remote('makeFolder'),
    exists: remote('exists'),
    size: remote('size'),
    read: remote('read'),
    overwriteStart: remote('overwriteStart'),
    append: remote('append'),
    writeText: remote('writeText'),
    list: remote('list'),
    readText: remote('readText'),
    sha256: remote('sha256'),
    copy: remote('copy'),
    move: remote('move'),
    remove: remote('remove'),
    clearTemporary: remote('clearTemporary'),
    freeBytes: async () => usePhone.getState().freeBytes ?? remote('freeBytes')(),
  };

  return {
    microphone: createMicrophone(files),
    notifier,
    locator,
    permissions,
    files,
    archives: createArchives(store),
    filePicker: createFilePicker(store),
    player: createPlayer(store),
    printer: { print: remote('print') },
    sharer: createSharer(store),
    clock: sampleCountry ? clockIn(sampleCountry, systemClock) : systemClock,
    info: { model: 'Web browser', appVersion: version, locale: navigator.language },
    ...createDatabaseAccess(store, files),
  } satisfies Device;
}
