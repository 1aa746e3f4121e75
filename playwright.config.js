import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromium, QUIET_NETWORK_FLAGS } from './dev/server/chromium';

const port = process.env.EARWITNESS_TEST_PORT || '5183';
const baseURL = `http://127.0.0.1:${port}`;

// Each worker loads this file again, and inherits the folder.
if (!process.env.TEST_WORKER_INDEX) {
  const dataFolder = mkdtempSync(join(tmpdir(), 'earwitness-'));
  process.env.EARWITNESS_DATA = dataFolder;
  process.once('exit', () => rmSync(dataFolder, { recursive: true, force: true }));
}

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  // Audio runs in real time, and drops out when browsers compete for two cores.
  workers: 1,
  // The first page waits for Vite to bundle the libraries.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 900, height: 884 },
    screenshot: 'only-on-failure',
    permissions: ['microphone', 'geolocation'],
    geolocation: { latitude: 30.2672, longitude: -97.7431, accuracy: 12 },
    launchOptions: {
      executablePath: findChromium(),
      args: [...QUIET_NETWORK_FLAGS, '--use-fake-device-for-media-stream'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    timeout: 120_000,
  },
});
