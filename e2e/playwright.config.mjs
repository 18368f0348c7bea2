import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const SCREENSHOT_WIDTHS = [360, 430];

function findChromium() {
  return process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(directory, name),
      ),
    )
    .find(existsSync);
}

export default defineConfig({
  globalSetup: './support/servePreview.mjs',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Number(process.env.E2E_WORKERS ?? 2),
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    // Differs from the event's zone, so that every test covers the conversion.
    timezoneId: 'America/Los_Angeles',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: './tests',
      use: { viewport: { width: 390, height: 844 } },
    },
    ...SCREENSHOT_WIDTHS.map(width => ({
      name: `screenshots-${width}`,
      testDir: './screenshots',
      use: {
        viewport: { width, height: Math.round(width * 2.16) },
        deviceScaleFactor: 1.5,
      },
    })),
  ],
});
