import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readsIn } from '../../dev/sample/levels';
import { wavOf } from '../../dev/sample/sounds';
import { setClock } from './clock';

const dataFolder = process.env.EARWITNESS_DATA;

/** The sample's nights depend on the weekday, so tests always meet it at the same moment. */
const SAMPLE_TIME = '2027-01-07T22:00Z';

const leavesLoopback = ({ protocol, hostname }) =>
  /^(http|ws)s?:$/.test(protocol) && hostname !== '127.0.0.1';

/** A store's real files. Paths are as the app gives them, such as `audio/ID.wav`. */
export function storeNamed(name) {
  const pathOf = path => join(dataFolder, name, path);
  return {
    name,
    pathOf,
    read: path => readFileSync(pathOf(path)),
    list: (prefix = '') =>
      readdirSync(pathOf(''), { recursive: true }).filter(
        path =>
          path.startsWith(prefix) && statSync(pathOf(path), { throwIfNoEntry: false })?.isFile(),
      ),
  };
}

export const test = base.extend({
  /** What Chromium's microphone hears, in a loop, from each time that it is opened. */
  microphoneSound: [[{ timbre: 'room', db: 35, seconds: 8 }], { option: true, scope: 'worker' }],

  launchOptions: async ({ launchOptions, microphoneSound }, provide) => {
    const wavPath = join(dataFolder, `microphone-${randomUUID()}.wav`);
    const reads = microphoneSound.flatMap(({ timbre = 'tone', db, seconds }) =>
      Array(readsIn(seconds)).fill({ timbre, db }),
    );
    writeFileSync(wavPath, wavOf(reads));
    await provide({
      ...launchOptions,
      args: [...launchOptions.args, `--use-file-for-fake-audio-capture=${wavPath}`],
    });
  },

  /** Fails the test unless it is empty at the end. A test that expects an entry takes it out. */
  problems: [
    async ({ context }, provide) => {
      const problems = [];
      context.on('weberror', webError => problems.push(`uncaught: ${webError.error().stack}`));
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          problems.push(`${message.type()}: ${message.text()}`);
        }
      });
      context.on('request', request => {
        if (leavesLoopback(new URL(request.url()))) {
          problems.push(`request: ${request.url()}`);
        }
      });
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  /** Loads the app on this test's own store, or on a fresh sample, and gives that store. */
  openApp: async ({ page }, provide) => {
    const ownStore = randomUUID();
    await provide(async ({ sample = false, refuse = [] } = {}) => {
      const refusals = refuse.map(kind => `&refuse=${kind}`).join('');
      if (sample) {
        await setClock(page, SAMPLE_TIME);
      }
      await page.goto(`/?${sample ? 'sample' : `store=${ownStore}`}${refusals}`);
      return storeNamed(await page.locator('html[data-store]').getAttribute('data-store'));
    });
  },

  app: ({ page }, provide) => provide(page.locator('#app')),
  panel: ({ page }, provide) => provide(page.getByRole('complementary', { name: 'Dev panel' })),
  shareSheet: ({ page }, provide) =>
    provide(page.getByRole('dialog', { name: 'Share', exact: true })),
});

export { expect };
