import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './test/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/setup.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    // It fetches the whole app for each new device. Tests of offline work allow it.
    serviceWorkers: 'block',
  },
});
