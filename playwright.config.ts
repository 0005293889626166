import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/exportDevWebApp.ts',
  // Concurrent runs would delete each other's output in a shared directory.
  outputDir: `test-results/${(process.env.TEST_RUN_ID ??= String(process.pid))}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...CONTEXT_OPTIONS, launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000, screenshot: 'only-on-failure' }
});
