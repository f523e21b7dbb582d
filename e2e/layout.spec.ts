import type { Page } from '@playwright/test';

import { expect, getButton, openApp, tapControls, test } from './support';

const LONG_NAME = 'Wednesday evening marathon tempo workout';

async function enterLongName(page: Page) {
  await page.getByLabel(/^Name/).fill(LONG_NAME);
  await page.keyboard.press('Enter');
}

/** Returns the points of the long name that its element cuts off. */
function measureOverflow(page: Page) {
  return page
    .getByText(LONG_NAME)
    .filter({ visible: true })
    .evaluate((text) => ({
      x: text.scrollWidth - text.clientWidth,
      y: text.scrollHeight - text.clientHeight,
    }));
}

test.use({ viewport: { width: 375, height: 667 } });

test('a chip shows the whole of a long name', async ({ page }) => {
  await openApp(page);

  await tapControls(page, 'Save window');
  await enterLongName(page);

  expect(await measureOverflow(page)).toEqual({ x: 0, y: 0 });
});

test('a saved window row shows the whole of a long name', async ({ page }) => {
  await openApp(page, '/saved-windows');

  await tapControls(page, 'Options for Recovery', 'Rename');
  await enterLongName(page);

  expect(await measureOverflow(page)).toEqual({ x: 0, y: 0 });
  await expect(page.getByText('Max 135 bpm')).toBeInViewport({ ratio: 1 });
});

test('a dialog keeps its buttons in the space above a keyboard', async ({ page }) => {
  await openApp(page, '/settings');
  await tapControls(page, /^Resting heart rate/);

  await page.setViewportSize({ width: 375, height: 280 });

  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});
