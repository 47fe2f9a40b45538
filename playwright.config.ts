import {defineConfig} from '@playwright/test';

// Workers inherit the variable. Playwright empties its output directory, so concurrent runs cannot share one.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/previewBuild.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 20_000},
  use: {actionTimeout: 20_000, screenshot: 'only-on-failure'},
});
