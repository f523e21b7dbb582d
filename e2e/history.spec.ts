import type { Page } from '@playwright/test';

import {
  endTouch,
  expect,
  getButton,
  longPressElement,
  openApp,
  startTouch,
  test,
} from './support';

const getRow = (page: Page, duration: string) => page.getByRole('button', { name: duration });

/** The finger rests before it lifts: after a fling, Chromium sends no click for the next tap. */
async function swipeRow(page: Page, duration: string) {
  await startTouch(getRow(page, duration), { dx: -120 });
  await page.waitForTimeout(300);
  await endTouch(page);
}

test('acceptance check 9: a swipe and a confirmation delete a run', async ({ page }) => {
  await openApp(page, '/history', { runCount: 2 });

  await swipeRow(page, '46:12');
  await getButton(page, 'Delete run').tap();
  await getButton(page, 'Delete').tap();

  await expect(page.getByText('46:12')).toBeHidden();
  await expect(page.getByText(/^1 run · .* · 50 min$/)).toBeVisible();
  expect(await page.evaluate(() => fakes.healthStore.getWorkouts())).toMatchObject([
    { runId: 'pace' },
  ]);
});

test('a long press asks to delete a run', async ({ page }) => {
  await openApp(page, '/history');

  await longPressElement(getRow(page, '46:12').first());

  await expect(page.getByText('Delete this run?')).toBeVisible();
});

test('swiping a row closes the one that is open', async ({ page }) => {
  await openApp(page, '/history', { runCount: 2 });
  await swipeRow(page, '46:12');

  await swipeRow(page, '49:30');

  await expect(getRow(page, '46:12')).toBeInViewport({ ratio: 0.99 });
  await expect(getButton(page, 'Delete run')).toHaveCount(1);
});

test('a tap on a swiped row closes it and does not open the run', async ({ page }) => {
  await openApp(page, '/history', { runCount: 2 });
  await swipeRow(page, '46:12');
  await getButton(page, 'Delete run').tap({ trial: true });

  await getRow(page, '46:12').tap({ force: true });

  await expect(getButton(page, 'Delete run')).toBeHidden();
  await expect(page).toHaveURL(/\/history/);
});

test('a swipe with a mouse does not open the run', async ({ page }) => {
  await openApp(page, '/history', { runCount: 2 });

  await page.getByText('46:12').dragTo(page.getByText('140–155 bpm'), { steps: 10, force: true });
  await getButton(page, 'Delete run').click({ trial: true });

  await expect(page).toHaveURL(/\/history/);
});

test('scrolling reaches runs beyond the first page of weeks', async ({ page }) => {
  await openApp(page, '/history', { runCount: 150 });

  await expect(async () => {
    await page.getByTestId('run-list').evaluate((list) => (list.scrollTop += 1000));
    await expect(page.getByText(/May 2026/).first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test('holding a bar shows its week', async ({ page }) => {
  await openApp(page, '/history');
  const chart = page.getByRole('img', { name: /^Time in window by week/ });

  await startTouch(chart, { position: { x: 10, y: 40 }, holdMs: 400 });

  await expect(chart.getByTestId('readout')).toHaveCSS('opacity', '1');
  await expect(chart.getByTestId('readout-subtitle')).toHaveValue('19 Oct – 25 Oct 2026');
});
