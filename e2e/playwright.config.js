import { defineConfig } from '@playwright/test';
import { chromiumPath } from './support/chromium.js';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: 'results',
  reporter: 'list',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  // A form waits only 1.5 s for the server, which a busy machine can miss. A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 390, height: 780 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
