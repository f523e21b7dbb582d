import type { Page } from '@playwright/test';

import { defineScreenshot, dragElement, getButton, longPressElement, startTouch } from '../support';

const route = '/history';
const ACCESS_MESSAGE = 'Allow health access to see runs';
const READ_FAILED_MESSAGE = 'Couldn’t read your runs';

const getSecondRow = (page: Page) => page.getByRole('button', { name: 'in window' }).nth(1);

defineScreenshot('history', { route, expectedText: 'Last 12 weeks' });

defineScreenshot('history-one-run', { route, options: { runCount: 1 }, expectedText: '1 run' });

defineScreenshot('history-earlier-year', {
  route,
  expectedText: '– 27 Dec 2026',
  isScrolled: true,
});

defineScreenshot('history-week-readout', {
  route,
  prepare: (page) => startTouch(page.getByRole('img', { name: 'by week' }), { dx: 70 }),
  expectedText: 'Last 12 weeks',
});

defineScreenshot('history-first-load', {
  route,
  options: { health: 'slow', runSource: 'healthStore' },
  prepare: (page) => page.getByLabel('Loading runs').waitFor(),
  expectedText: 'History',
});

defineScreenshot('history-slow-read', {
  route,
  options: { health: 'slow' },
  expectedText: 'Updating…',
});

defineScreenshot('history-empty', { route, options: { runCount: 0 }, expectedText: 'No runs yet' });

defineScreenshot('history-access-not-asked', {
  route,
  options: { health: 'notDetermined', runCount: 0 },
  expectedText: ACCESS_MESSAGE,
});

defineScreenshot('history-denied', {
  route,
  options: { health: 'denied', runCount: 0 },
  expectedText: ACCESS_MESSAGE,
});

defineScreenshot('history-denied-with-runs', {
  route,
  options: { health: 'denied' },
  expectedText: ACCESS_MESSAGE,
});

defineScreenshot('history-read-failed', {
  route,
  options: { health: 'readFailure', runCount: 0 },
  expectedText: READ_FAILED_MESSAGE,
});

defineScreenshot('history-read-failed-with-runs', {
  route,
  options: { health: 'readFailure' },
  expectedText: READ_FAILED_MESSAGE,
});

defineScreenshot('history-swiped-row', {
  route,
  prepare: (page) => dragElement(getSecondRow(page), { dx: -120 }),
  expectedText: 'Delete',
});

defineScreenshot('history-delete-confirmation', {
  route,
  prepare: (page) => longPressElement(getSecondRow(page)),
  expectedText: 'Delete this run?',
});

defineScreenshot('history-delete-failed', {
  route,
  options: { health: 'deleteFailure' },
  prepare: async (page) => {
    await longPressElement(getSecondRow(page));
    await getButton(page, 'Delete').tap();
  },
  expectedText: 'Couldn’t delete this run',
});
