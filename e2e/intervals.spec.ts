import { endTouch, expect, openApp, startTouch, test } from './support';

test('a held stepper stops at 100 repeats', async ({ page }) => {
  await openApp(page, '/interval-plans/new?templateId=run-walk', { runCount: 0 });
  const stepper = page.getByRole('button', { name: 'More repeats' });

  await startTouch(stepper);
  await expect(stepper).toBeDisabled({ timeout: 60_000 });
  await endTouch(page);

  await expect(page.getByText('100×')).toBeVisible();
});
