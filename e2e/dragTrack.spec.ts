import type { Page } from '@playwright/test';

import { dragElement, endTouch, expect, openApp, startTouch, test } from './support';

/** The track is 326 points wide and shows 60 bpm or 180 s/km. The window starts as 140–155. */
const POINTS_PER_BPM = 326 / 60;
const POINTS_PER_SECOND = 326 / 180;

const getMarker = (page: Page, name: string) => page.getByRole('slider', { name });

async function getMarkerCenterX(page: Page, name: string) {
  const { x, width } = (await getMarker(page, name).boundingBox())!;
  return Math.round(x + width / 2);
}

test.beforeEach(({ page }) => openApp(page, '/', { runCount: 0 }));

test('a dragged marker reaches the watch on release', async ({ page }) => {
  await dragElement(getMarker(page, 'High'), { dx: 10 * POINTS_PER_BPM });

  await expect
    .poll(() => page.evaluate(() => fakes.watch.getSettings()?.activeWindow))
    .toMatchObject({ low: 140, high: 165 });
});

test('the bounds follow the finger', async ({ page }) => {
  await startTouch(getMarker(page, 'Low'), { dx: -10 * POINTS_PER_BPM });

  await expect(page.getByLabel('Target 130–155 bpm')).toBeVisible();
});

test('dragging the band moves both markers', async ({ page }) => {
  await dragElement(page.getByTestId('drag-track'), { dx: -10 * POINTS_PER_BPM });

  await expect(page.getByLabel('Target 130–145 bpm')).toBeVisible();
});

test('a marker stops at the other one', async ({ page }) => {
  await dragElement(getMarker(page, 'Low'), { dx: 25 * POINTS_PER_BPM });

  await expect(page.getByLabel('Target 154–155 bpm')).toBeVisible();
});

test('overlapping markers can be pulled apart', async ({ page }) => {
  await dragElement(getMarker(page, 'Low'), { dx: 25 * POINTS_PER_BPM });
  await expect.poll(() => getMarkerCenterX(page, 'High')).toBe(198);

  await dragElement(getMarker(page, 'High'), { dx: -10 * POINTS_PER_BPM });

  await expect(page.getByLabel('Target 144–155 bpm')).toBeVisible();
});

test('the track recenters after a drag', async ({ page }) => {
  await page.getByRole('radio', { name: 'Max' }).tap();
  await expect.poll(() => getMarkerCenterX(page, 'Max')).toBe(195);
  await startTouch(getMarker(page, 'Max'), { dx: 10 * POINTS_PER_BPM });
  await expect.poll(() => getMarkerCenterX(page, 'Max')).toBeGreaterThan(245);

  await endTouch(page);

  await expect.poll(() => getMarkerCenterX(page, 'Max')).toBe(195);
});

test('a marker held at the edge scrolls to the end of the scale', async ({ page }) => {
  await startTouch(getMarker(page, 'High'), { dx: 150 });

  await expect(page.getByLabel('Target 140–220 bpm')).toBeVisible();
});

test('dragging right makes a pace faster', async ({ page }) => {
  await page.getByRole('radio', { name: 'Pace' }).tap();
  await expect.poll(() => getMarkerCenterX(page, 'Fastest')).toBe(222);

  await dragElement(getMarker(page, 'Fastest'), { dx: 30 * POINTS_PER_SECOND });

  await expect(page.getByLabel('Target 5:00–6:00 /km')).toBeVisible();
});

test('a vertical swipe on the track scrolls the screen', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  const chip = page.getByRole('button', { name: 'Easy run' });
  await expect(chip).not.toBeInViewport();

  await dragElement(page.getByTestId('drag-track'), { dy: -250 });

  await expect(chip).toBeInViewport();
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the track recenters without an animation', async ({ page }) => {
    await page.clock.pauseAt('2027-01-08T10:00:00Z');

    await page.getByRole('radio', { name: 'Min' }).tap();
    await page.clock.runFor(80);

    expect(await getMarkerCenterX(page, 'Min')).toBe(195);
  });
});
