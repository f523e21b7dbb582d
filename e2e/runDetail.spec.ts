import type { Page } from '@playwright/test';

import { dragElement, endTouch, expect, openApp, startTouch, test } from './support';

const getChart = (page: Page) => page.getByRole('img', { name: /^Heart rate over/ });

test('scrubbing shows the value and time under the finger', async ({ page }) => {
  await openApp(page, '/runs/heart-rate');

  await startTouch(getChart(page), { dx: 155 });

  await expect(page.getByTestId('readout-title')).toHaveValue(/^1\d\d bpm$/);
  await expect(page.getByTestId('readout-subtitle')).toHaveValue(/^46:11/);
});

test('the readout disappears on release', async ({ page }) => {
  await openApp(page, '/runs/heart-rate');
  await startTouch(getChart(page), { dx: 60 });
  await expect(page.getByTestId('readout')).toHaveCSS('opacity', '1');

  await endTouch(page);

  await expect(page.getByTestId('readout')).toHaveCSS('opacity', '0');
});

test('holding a gap says that it has no heart rate', async ({ page }) => {
  await openApp(page, '/runs/signal-gaps');

  await startTouch(getChart(page), { position: { x: 84, y: 80 }, holdMs: 400 });

  await expect(page.getByTestId('readout-title')).toHaveValue('No heart rate');
});

test('a vertical drag on the chart scrolls the screen', async ({ page }) => {
  await openApp(page, '/runs/heart-rate');

  await dragElement(getChart(page), { dy: -200 });

  await expect(page.getByText(/^\d+:\d\d in window$/)).not.toBeInViewport();
});
