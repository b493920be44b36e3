import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { findChromium } from './support/findChromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/e2e',
  globalSetup: path.join(import.meta.dirname, 'support/serveWebBuild.ts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    // A page launched offline has no local address, so calling the test backend needs permission.
    permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
