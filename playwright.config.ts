import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { PHONES } from './e2e/support/phones';

const PORT = process.env.E2E_PORT ?? '8089';
const EXPORT_URL = `http://127.0.0.1:${PORT}`;
/** The URL of a running `npm run dev`. Without it, the dev entry is exported and served. */
const APP_URL = process.env.APP_URL;

const exportServer = {
  command: [
    'npx expo export dev --platform web',
    `npx esbuild --serve=127.0.0.1:${PORT} --servedir=dev/dist --serve-fallback=dev/dist/index.html --log-level=error`,
  ].join(' && '),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: EXPORT_URL,
  timeout: 600_000,
};

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  webServer: APP_URL ? undefined : exportServer,
  use: {
    baseURL: APP_URL ?? EXPORT_URL,
    viewport: PHONES[0].viewport,
    hasTouch: true,
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
