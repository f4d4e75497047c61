import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE_CONTEXT } from './tools/browser/chromium';

// Each run has its own folder, so that runs side by side keep their failures' screenshots.
process.env.E2E_RUN ??= String(process.pid);

const { reducedMotion, ...phone } = PHONE_CONTEXT;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: `test-results/${process.env.E2E_RUN}`,
  globalSetup: './tools/browser/webBuild.ts',
  fullyParallel: true,
  workers: process.env.APP_URL ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...phone,
    contextOptions: { reducedMotion },
    baseURL: process.env.APP_URL,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
});
