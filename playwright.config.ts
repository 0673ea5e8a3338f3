import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const EXPORT_PORT = 4173;
// PREVIEW_URL points the tests at a preview that is already running, instead of a new export.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
    actionTimeout: 30_000,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screens', testDir: 'e2e/screens', testMatch: '*.tour.ts' },
    { name: 'timings', testDir: 'e2e/timings', testMatch: '*.timing.ts', timeout: 900_000 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:preview && serve dev/dist --listen tcp://localhost:${EXPORT_PORT} --no-request-logging --no-clipboard`,
        env: { NO_UPDATE_CHECK: '1' },
        port: EXPORT_PORT,
        timeout: 900_000,
      },
});
