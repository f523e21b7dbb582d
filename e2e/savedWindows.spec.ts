import type { Page } from '@playwright/test';

import {
  dragElement,
  endTouch,
  expect,
  fillSettingsList,
  getButton,
  openApp,
  startTouch,
  tapControls,
  test,
} from './support';

const ROW_HEIGHT = 72;

function listNamesOnWatch(page: Page) {
  return page.evaluate(() => fakes.watch.getSettings()?.savedWindows.map(({ name }) => name));
}

test.beforeEach(({ page }) => openApp(page, '/saved-windows', { runCount: 0 }));

test('dragging a handle down reorders the windows', async ({ page }) => {
  await dragElement(page.getByTestId('drag-handle').first(), { dy: 2 * ROW_HEIGHT });

  await expect.poll(() => listNamesOnWatch(page)).toEqual(['Tempo', 'Recovery', 'Easy run']);
});

test('dragging a handle up reorders the windows', async ({ page }) => {
  await dragElement(page.getByTestId('drag-handle').last(), { dy: -ROW_HEIGHT });

  await expect.poll(() => listNamesOnWatch(page)).toEqual(['Easy run', 'Recovery', 'Tempo']);
});

test('a row held at the bottom scrolls to the end of 200 windows', async ({ page }) => {
  await fillSettingsList(page, 'savedWindows', 200);
  await page.getByText('Copy 10', { exact: true }).waitFor();

  await startTouch(page.getByTestId('drag-handle').first(), { dy: 695 });
  await expect(page.getByText('Copy 200')).toBeInViewport({ ratio: 1, timeout: 60_000 });
  await endTouch(page);

  await expect.poll(async () => (await listNamesOnWatch(page))?.indexOf('Easy run')).toBe(199);
});

test('a double tap on Delete does not confirm the deletion', async ({ page }) => {
  await tapControls(page, 'Options for Tempo');
  const { width, height } = (await getButton(page, 'Delete').boundingBox())!;

  await getButton(page, 'Delete').dblclick({ position: { x: width - 20, y: height - 4 } });

  await expect(page.getByText('Tempo', { exact: true })).toBeVisible();
});
