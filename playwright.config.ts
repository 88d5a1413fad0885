import { defineConfig } from '@playwright/test';

import { PHONE, launchOptions } from './e2e/support/browser';

const port = Number(process.env.E2E_PORT ?? 4173);
const build = process.env.E2E_BUILD ?? 'dist';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // A test spends much of its time waiting for frames.
  workers: '100%',
  forbidOnly: !!process.env.CI,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'line',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: PHONE,
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions,
    // Only the tests of offline use pay for copying the app into the browser.
    serviceWorkers: 'block',
  },
  webServer: { command: `npx sirv ${build} --host 127.0.0.1 --port ${port} --quiet`, port },
});
