const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./scripts/findChromium');
const { PREVIEW_PORT } = require('./scripts/previewPort');

const isCi = Boolean(process.env.CI);
const baseURL = `http://localhost:${PREVIEW_PORT}`;

// Datasets are built in Node and shown in the browser, so both need the same zone.
process.env.TZ = 'America/New_York';

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: isCi,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: process.env.TZ,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'npm run build:preview && npm run serve:preview',
    url: baseURL,
    reuseExistingServer: !isCi,
    timeout: 600_000,
  },
});
