import initSqlJs from 'sql.js';
import { version } from '../../package.json';
import type { Device, Files } from '../../src/types';
import { createHeadlessMonitoring } from './headlessMonitoring';
import { createMemoryFiles } from './memoryFiles';
import { createSqlJsAccess } from './sqlJsAccess';
import { createZipArchives } from './zipArchives';

const nothing = async () => {};

const lacks = (part: string) => async () => {
  throw new Error(`A script has no ${part}.`);
};

/** A device for scripts. */
export function createHeadlessDevice(files: Files = createMemoryFiles()) {
  const { parts, feed } = createHeadlessMonitoring();

  const device: Device = {
    ...parts,
    locator: { locate: async () => null },
    permissions: { check: async () => true, request: async () => true, openSettings: nothing },
    files,
    archives: createZipArchives(files),
    filePicker: { pick: lacks('file picker'), save: lacks('file picker') },
    player: { play: lacks('speaker') },
    printer: { print: lacks('PDF printer') },
    sharer: { share: lacks('share sheet') },
    info: { model: 'Desktop', appVersion: version, locale: 'en-GB' },
    ...createSqlJsAccess(initSqlJs, files),
  };

  return { device, feed };
}
