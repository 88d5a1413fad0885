import { defineConfig } from '@playwright/test';

import { PHONE, launchOptions } from './e2e/support/browser';
import { findLightChromium } from './scripts/find-chromium.cjs';

const port = Number(process.env.E2E_PORT ?? 4173);
const build = process.env.E2E_BUILD ?? 'dist';
// Where there is no GPU, Chromium would emulate one, slowly.
const withoutGpu = { ...launchOptions, args: [...(launchOptions.args ?? []), '--disable-gpu'] };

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
    // Only the tests of offline use pay for copying the app into the browser.
    serviceWorkers: 'block',
  },
  // A test that uses the camera or the microphone is tagged, since it needs the whole browser.
  projects: [
    { name: 'devices', grep: /@devices/, use: { channel: 'chromium', launchOptions: withoutGpu } },
    {
      name: 'light',
      grepInvert: /@devices/,
      use: { launchOptions: { ...withoutGpu, executablePath: findLightChromium() } },
    },
  ],
  webServer: { command: `npx sirv ${build} --host 127.0.0.1 --port ${port} --quiet`, port },
});
