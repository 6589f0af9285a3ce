import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e/journeys',
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  // A journey that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: { actionTimeout: 30_000, screenshot: 'only-on-failure', launchOptions: getChromiumLaunchOptions() },
});
