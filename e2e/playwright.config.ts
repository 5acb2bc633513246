import { defineConfig } from '@playwright/test';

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
    launchOptions: {
      executablePath: process.env.TEST_CHROMIUM ?? '/usr/bin/chromium',
      // Nothing but loopback can be reached, by name or by number.
      args: ['--no-proxy-server', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
});
