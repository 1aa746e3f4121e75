import initSqlJs from 'sql.js';
import { version } from '../../package.json';
import { systemClock } from '../../src/domain/time/timestamps';
import type { Capture, Device } from '../../src/types';
import { createMemoryFiles } from './memoryFiles';
import { connectSqlJs } from './sqlJs';

const nothing = async () => {};

const lacks = (part: string) => async () => {
  throw new Error(`A script has no ${part}.`);
};

/** A device for scripts. Its microphone hears the chunks passed to `feed`, and keeps no audio. */
export function createHeadlessDevice() {
  let capture: Capture | null = null;

  const device: Device = {
    microphone: {
      correctionDb: 0,
      async start(next) {
        capture = next;
      },
      async stop() {
        capture = null;
      },
    },
    notifier: {
      showOngoing: nothing,
      clearOngoing: nothing,
      showAlert: nothing,
      showNotice: nothing,
    },
    locator: { locate: async () => null },
    permissions: { check: async () => true, request: async () => true, openSettings: nothing },
    files: createMemoryFiles(),
    player: { play: lacks('speaker') },
    printer: { print: lacks('PDF printer') },
    sharer: { share: lacks('share sheet') },
    clock: systemClock,
    info: { model: 'Desktop', appVersion: version, locale: 'en-GB' },
    openDatabase: async () => connectSqlJs(new (await initSqlJs()).Database()),
  };

  return { device, feed: (base64: string) => capture?.onChunk(base64) };
}
