import { defineConfig } from '@playwright/test';

import { VIEWPORTS } from './e2e/support/device';
import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: '50%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The app must work without any host except its own server.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: Number(process.env.SCALE ?? 1) },
    },
    {
      name: 'upgrade-fixture',
      testDir: 'e2e/upgrade',
      testMatch: '*.fixture.ts',
      timeout: 600_000,
    },
    {
      name: 'benchmarks',
      testDir: 'benchmarks',
      testMatch: '*.benchmark.ts',
      timeout: 600_000,
      workers: 1,
    },
  ],
});
