import type { Page } from '@playwright/test';

/** Taps the buttons and segments with these names, in order. A string must match exactly. */
export async function tapControls(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    const options = { name, exact: true };
    await page.getByRole('button', options).or(page.getByRole('radio', options)).tap();
  }
}
