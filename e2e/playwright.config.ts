import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'output/results',
  globalSetup: './support/global-setup.ts',
  // Each test has a server and a database of its own.
  fullyParallel: true,
  workers: Number(process.env.TEST_WORKERS ?? 1),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    ignoreHTTPSErrors: true,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM,
  },
});
