import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './harness/chromium';

// Workers inherit this value, and concurrent runs get separate directories.
process.env.E2E_RUN_DIRECTORY ??= path.resolve(__dirname, `../build/e2e/${process.pid}`);

export default defineConfig({
  globalSetup: './harness/servePreview.ts',
  outputDir: path.join(process.env.E2E_RUN_DIRECTORY, 'results'),
  preserveOutput: 'failures-only',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 3,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: '.', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
