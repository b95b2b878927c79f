import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/support/chromium';

export default defineConfig({
  globalSetup: './test/e2e/support/global-setup.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'test/e2e/journeys' },
    { name: 'screenshots', testDir: 'test/e2e/screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
});
