import { test as baseTest, expect, type Page } from '@playwright/test';

import { formatQuery, type DevOptions } from '../../dev/options';
import { PHONES, setSafeAreaInsets } from './phones';

/** A Friday. The page's clock starts here and then runs; `page.clock` can move it. */
const START_TIME = '2027-01-08T09:41:00Z';
const LOCAL_HOSTNAMES = ['localhost', '127.0.0.1'];
const APP_LOAD_TIMEOUT_MS = 90_000;

const isExternalUrl = (url: URL) => !LOCAL_HOSTNAMES.includes(url.hostname);

/** Fails on an uncaught error, a console error, or a request that leaves localhost. */
export const test = baseTest.extend<{ expectedError: RegExp | null }>({
  expectedError: [null, { option: true }],

  page: async ({ page, expectedError }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await page.route(isExternalUrl, (route) => {
      errors.push(`Request to ${route.request().url()}`);
      return route.abort();
    });
    page.on('websocket', (socket) => {
      if (isExternalUrl(new URL(socket.url()))) errors.push(`WebSocket to ${socket.url()}`);
    });
    await page.clock.install({ time: START_TIME });
    await setSafeAreaInsets(page, PHONES[0].insets);

    await runTest(page);

    expect(errors.filter((error) => !expectedError?.test(error))).toEqual([]);
  },
});

/** Opens `route` in the dev entry. Onboarding is skipped unless `options` says otherwise. */
export async function openApp(page: Page, route = '/', options: Partial<DevOptions> = {}) {
  const separator = route.includes('?') ? '&' : '?';
  await page.goto(route + separator + formatQuery({ onboarding: 'skip', ...options }));
  await page.locator('[role="heading"]:visible').first().waitFor({ timeout: APP_LOAD_TIMEOUT_MS });
}
