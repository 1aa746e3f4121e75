import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { expect, test } from './fixtures';
import { openWithSessions } from './ownStore';
import { textOfPdf } from './sharedFiles';
import { stepsIn } from './steps';

test.slow();

test('a week’s letter, report, CSV and twelve recordings reach one sheet in five taps', async ({
  page,
  shareSheet,
}) => {
  const { openTab, tap } = stepsIn(page);
  await openWithSessions(page, 14);
  await openTab('Reports');
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await tap('Make letter');
  await tap('Send evidence');
  await tap('Share 15 files');
  await expect(shareSheet).toBeVisible({ timeout: 120_000 });

  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(5);
  const names = await shareSheet.locator('strong').allTextContents();
  expect(names.map(name => extname(name))).toEqual([
    '.pdf',
    '.pdf',
    '.csv',
    ...Array(12).fill('.wav'),
  ]);
});

test('unzip and sha256sum accept the pack, and its report lists each checksum', async ({
  page,
  shareSheet,
}) => {
  const { openTab, tap, choose } = stepsIn(page);
  const store = await openWithSessions(page, 3);
  await openTab('Reports');
  await tap('Send evidence');
  await choose('Everything');
  await tap('Share one ZIP file');
  await expect(shareSheet).toBeVisible({ timeout: 120_000 });

  const cwd = test.info().outputPath('unpacked');
  const run = (command, ...args) => execFileSync(command, args, { cwd, encoding: 'utf8' });
  mkdirSync(cwd, { recursive: true });
  run('unzip', ...store.list('temporary').map(store.pathOf));
  expect(run('sha256sum', '-c', 'SHA256SUMS').trim().split('\n')).toHaveLength(5);

  const report = readdirSync(cwd).find(name => name.endsWith('.pdf'));
  const text = (await textOfPdf(readFileSync(join(cwd, report)))).replace(/\s/g, '');
  const recordings = readdirSync(join(cwd, 'recordings'));
  expect(recordings).toHaveLength(3);
  for (const name of recordings) {
    expect(text).toContain(name);
    expect(text).toContain(run('sha256sum', join('recordings', name)).slice(0, 64));
  }
});
