import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import { exitWith } from '../emulator/setupProblem.js';
import { chromiumOptions } from './support/chromium.js';

export default defineConfig({
  globalSetup: join(import.meta.dirname, 'support/globalSetup.js'),
  fullyParallel: true,
  // More than two cores suggest, because tests spend much of their time on real timeouts.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: await Promise.resolve().then(chromiumOptions).catch(exitWith),
  },
});
