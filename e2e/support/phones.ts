import type { Page } from '@playwright/test';

import { getDevToolsSession } from './devTools';

export const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 59, bottom: 34 } },
  { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } },
];

export async function setSafeAreaInsets(page: Page, insets: { top: number; bottom: number }) {
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
