import { defineConfig } from '@playwright/test';

import { chromiumPath } from '../../dev/stack/chromium';
import { scratch } from '../../dev/stack/paths';
import { LOOPBACK, testPorts } from '../../dev/stack/ports';

export default defineConfig({
  globalSetup: './globalSetup.ts',
  outputDir: scratch('e2e-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${LOOPBACK}:${testPorts().app}`,
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Warsaw',
    locale: 'pl-PL',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
