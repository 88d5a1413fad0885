import { defineConfig } from '@playwright/test';

import { PHONE, launchOptions } from './e2e/support/browser';
import { findLightChromium } from './scripts/find-chromium.cjs';

const port = Number(process.env.E2E_PORT ?? 4173);
const build = process.env.E2E_BUILD ?? 'dist';
// Where there is no GPU, Chromium would emulate one, slowly.
const args = [...(launchOptions.args ?? []), '--disable-gpu'];
const lightBrowser = {
  executablePath: findLightChromium(),
  args: [...args, '--use-fake-ui-for-media-stream'],
};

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
  // The light browser always allows the camera and the microphone, so a test of their refusal needs the whole one.
  projects: [
    { name: 'light', grepInvert: /@refusal/, use: { launchOptions: lightBrowser } },
    {
      name: 'whole',
      grep: /@refusal/,
      use: { channel: 'chromium', launchOptions: { ...launchOptions, args } },
    },
  ],
  webServer: { command: `npx sirv ${build} --host 127.0.0.1 --port ${port} --quiet`, port },
});
