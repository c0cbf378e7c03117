import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/findBrowser.js';

const PORT = 4173;

// The tests drive the web build in dist/, or the running app that APP_URL names.
export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL ?? `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    locale: 'en-GB',
    viewport: { width: 360, height: 720 },
    serviceWorkers: 'block',
    launchOptions: launchOptions(),
  },
  webServer: process.env.APP_URL ? undefined : { command: `node bin/serve.js --port ${PORT}`, port: PORT },
});
