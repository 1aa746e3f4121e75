import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { homeSounds, times } from '../../dev/sample/homeSounds';
import { createDiskFiles } from '../../dev/server/diskFiles';
import { DATABASE_ON_DISK } from '../../dev/server/protocol';
import { createHeadlessDevice } from '../../dev/standIns/headlessDevice';
import { connectSqlJs } from '../../dev/standIns/sqlJs';
import { wavHeader } from '../../src/domain/audio/wav';
import { startRuntime } from '../../src/runtime';
import { expect, storeNamed, test } from './fixtures';
import { stepsIn } from './steps';

const MOST_GROUPS = 12;
const NIGHT = [
  30,
  ...times(40, 'snore', 3),
  ...times(400, 'bass'),
  30,
  ...times(12, 'bark', 6),
  ...times(6, 'bang', 9),
  'beep',
  30,
];
const ANSWERS = ['Ignore: ours or harmless', 'Music', 'Dog', 'Banging', 'Ignore: ours or harmless'];

/** Records two nights through the app's own services, faster than they would pass. */
async function storeWithTwoNights() {
  const store = storeNamed(randomUUID());
  mkdirSync(store.pathOf(''));
  const { device, feed } = createHeadlessDevice(createDiskFiles(store.pathOf('')));
  const sql = connectSqlJs(new (await initSqlJs()).Database());
  let daysAgo = 2;
  const clock = { ...device.clock, now: () => device.clock.now() - daysAgo * 24 * 3600_000 };
  const app = await startRuntime({ ...device, clock, openDatabase: async () => sql });
  app.preferences.saveSettings({ disclaimerAccepted: true });
  for (; daysAgo > 0; daysAgo -= 1) {
    const reads = homeSounds(NIGHT, daysAgo);
    await app.monitoring.start();
    reads.forEach(read => feed(read.toString('base64')));
    const wav = Buffer.concat([wavHeader(reads.length * reads[0].length), ...reads]);
    writeFileSync(store.pathOf(app.database.sessions.findRecording().audioUri), wav);
    await app.monitoring.stop();
  }
  writeFileSync(store.pathOf(DATABASE_ON_DISK), sql.snapshot());
  return store;
}

test('a first morning takes at most 20 taps, and a later one at most 5', async ({ page }) => {
  const { tap, tick, choose, flip, button } = stepsIn(page);
  await page.goto(`/?store=${(await storeWithTwoNights()).name}`);
  let taps = 0;
  await page.exposeFunction('countTap', () => (taps += 1));
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => window.countTap(), true),
  );

  await tap('Review');
  await tap(/^Play examples/);
  await expect(button(/examples/)).toHaveCount(ANSWERS.length);
  for (const [place, answer] of ANSWERS.entries()) {
    await expect(page.getByText(/^Examples, /)).toBeVisible();
    await tap(answer);
    await expect(button(/\. Change$/)).toHaveCount(place + 1);
  }
  await tap('Go on');
  await expect(page.getByText('3 disturbances')).toBeVisible();
  await tick('Woke me');
  await choose('Bedroom');
  await flip('Free it after every review');
  await tap(/^Done, and free/);
  await expect(page.getByText(/MB freed/)).toBeVisible();
  expect(taps + MOST_GROUPS - ANSWERS.length).toBe(19);

  taps = 0;
  await tap('Review');
  await tap(`Accept ${ANSWERS.length} suggestions and go on`);
  await expect(page.getByText('3 disturbances')).toBeVisible();
  await tick('Woke me');
  await tap('As last time: Bedroom');
  await tap(/^Done, and free/);
  await expect(button('Start monitoring')).toBeVisible();
  await expect(button('Review')).toBeHidden();
  expect(taps).toBe(5);
});
