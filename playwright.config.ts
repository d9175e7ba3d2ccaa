import { defineConfig } from '@playwright/test';

import { regularDisplay } from './mobile/e2e/support/displays';
import { findChromium } from './mobile/e2e/support/findChromium';
import type { TestOptions } from './mobile/e2e/support/fixtures';

// Workers inherit the value. It keeps concurrent runs out of each other's output directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig<TestOptions>({
  testDir: 'mobile/e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './mobile/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: regularDisplay.viewport,
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    { name: 'e2e' },
    { name: 'timings', testMatch: '*.bench.ts' },
    {
      name: 'screenshots',
      testMatch: '*.states.spec.ts',
      use: { isSavingScreenshots: true, deviceScaleFactor: 2 },
    },
  ],
});
