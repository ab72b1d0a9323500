const { defineConfig } = require('@playwright/test');

const {
  findChromium,
  SOFTWARE_WEBGL_ARGUMENTS,
} = require('./e2e/support/chromium');

module.exports = defineConfig({
  outputDir: 'artifacts/test-results',
  // Software WebGL occupies two cores by itself.
  workers: 1,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: SOFTWARE_WEBGL_ARGUMENTS,
    },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testMatch: '**/*.spec.js',
      testIgnore: '**/e2e/screenshots/**',
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
