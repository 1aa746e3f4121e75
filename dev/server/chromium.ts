import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';
import { chromium } from '@playwright/test';
import type { PrintJob } from '../../src/types';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const POINTS_PER_INCH = 72;

export const QUIET_NETWORK_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export function findChromium({ CHROMIUM, PATH = '' } = process.env) {
  const found = (CHROMIUM ? [CHROMIUM] : COMMANDS)
    .flatMap(command => PATH.split(delimiter).map(folder => resolve(folder, command)))
    .find(existsSync);
  if (!found) {
    throw new Error(
      `Chromium was not found ${CHROMIUM ? `at ${CHROMIUM}` : 'on PATH'}. ` +
        'Install it, or set CHROMIUM to the path of Chromium or Chrome.',
    );
  }
  return found;
}

export async function printPdf({ html, widthPt, heightPt }: PrintJob) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: QUIET_NETWORK_FLAGS,
  });
  try {
    const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
    await page.setContent(html);
    return await page.pdf({
      width: `${widthPt / POINTS_PER_INCH}in`,
      height: `${heightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
