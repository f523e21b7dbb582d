import type { Page } from '@playwright/test';

/** Makes the watch send copies of a list's first item, until the list has `itemCount` items. */
export async function fillSettingsList(
  page: Page,
  listName: 'savedWindows' | 'intervalPlans',
  itemCount: number
) {
  await page.waitForFunction(() => fakes.watch.getSettings());
  const sentMessages = await page.evaluate(() => fakes.watchLink.sentMessages);
  const message = sentMessages
    .map(({ json }) => JSON.parse(json))
    .find(({ type }) => type === 'settings');
  const entries = message.payload.settings[listName];
  const ids = Object.keys(entries);
  const { value, updatedAt } = entries[ids[0]];

  for (let sortIndex = ids.length; sortIndex < itemCount; sortIndex++) {
    const id = `copy-${sortIndex}`;
    entries[id] = { value: { ...value, id, name: `Copy ${sortIndex + 1}`, sortIndex }, updatedAt };
  }
  await page.evaluate((json) => fakes.watchLink.addToInbox(json), JSON.stringify(message));
}
