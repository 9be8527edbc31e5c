import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `sirv dist/preview --single --dev --quiet --port ${port}`,
    port,
  },
});
