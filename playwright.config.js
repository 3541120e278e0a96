import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const chromiumOnPath = process.env.PATH.split(delimiter)
  .map(folder => join(folder, 'chromium'))
  .find(file => existsSync(file));

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, since only a failing journey ever waits this long.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: {
      // With neither, Playwright uses its own build.
      executablePath: process.env.CHROMIUM_PATH || chromiumOnPath,
    },
  },
});
