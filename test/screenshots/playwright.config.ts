import { defineConfig } from '@playwright/test';

import e2eConfig from '../e2e/playwright.config';

export default defineConfig(e2eConfig, {
  outputDir: '../../test-results/screenshots',
  timeout: 600_000,
});
