import initSqlJs from 'sql.js';
import { version } from '../../package.json';
import type { Device } from '../../src/types';
import { createHeadlessMonitoring } from './headlessMonitoring';
import { createMemoryFiles } from './memoryFiles';
import { connectSqlJs } from './sqlJs';

const nothing = async () => {};

const lacks = (part: string) => async () => {
  throw new Error(`A script has no ${part}.`);
};

/** A device for scripts. */
export function createHeadlessDevice() {
  const { parts, feed } = createHeadlessMonitoring();

  const device: Device = {
    ...parts,
    locator: { locate: async () => null },
    permissions: { check: async () => true, request: async () => true, openSettings: nothing },
    files: createMemoryFiles(),
    player: { play: lacks('speaker') },
    printer: { print: lacks('PDF printer') },
    sharer: { share: lacks('share sheet') },
    info: { model: 'Desktop', appVersion: version, locale: 'en-GB' },
    openDatabase: async () => connectSqlJs(new (await initSqlJs()).Database()),
  };

  return { device, feed };
}
