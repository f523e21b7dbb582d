import { expect, openApp, test } from './support';

test.use({ viewport: { width: 1280, height: 900 } });

test('a first visit leads through onboarding to the sample data', async ({ page }) => {
  await openApp(page, '/', { onboarding: 'show' });

  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('button', { name: 'Easy run' })).toBeVisible();
});

test('an edit survives a reload', async ({ page }) => {
  await openApp(page, '/settings');
  await page.getByRole('radio', { name: 'Tuner' }).click();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Tuner' })).toBeChecked();
});

test('the panel changes a fake while the app runs', async ({ page }) => {
  await openApp(page, '/settings');

  await page.getByLabel('Watch', { exact: true }).selectOption('unpaired');

  await expect(page.getByText('Pair a watch to use cues')).toBeVisible();
});

test('a reset returns to onboarding', async ({ page }) => {
  await openApp(page, '/settings');

  await page.getByRole('button', { name: 'Reset everything' }).click();

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('a dialog has the width of the phone', async ({ page }) => {
  await openApp(page, '/settings');

  await page.getByRole('button', { name: /^Age/ }).click();

  expect(await page.getByRole('dialog').boundingBox()).toMatchObject({ width: 390 });
});

test.describe(() => {
  test.use({ expectedError: /Invalid URL parameter/ });

  test('an invalid URL parameter is named on the page', async ({ page }) => {
    await page.goto('/?runCount=many');

    await expect(page.getByText(/Invalid URL parameter.*runCount/)).toBeVisible();
  });
});

test('the panel says how to start a simulator that does not answer', async ({ page }) => {
  await page.routeWebSocket(/:8090/, (socket) => socket.close());

  await openApp(page, '/', { watchApp: 'simulator' });

  await expect(page.getByText('No simulator. Run npm run dev:watch, then reload.')).toBeVisible();
});
