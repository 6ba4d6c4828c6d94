import { defineConfig } from '@playwright/test';

// The root configuration needs Chromium and starts a stack that this test does not use.
export default defineConfig({
  testMatch: '*.test.ts',
  outputDir: '../../test-results/faults',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 15 * 60_000,
});
