import type { Page } from '@playwright/test';
import path from 'node:path';

import type { DevOptions } from '../../dev/options';
import { PHONES, setSafeAreaInsets } from './phones';
import { openApp, test } from './test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Pausing moves the clock ahead by this much, which also ends running animations. */
const PAUSE_OFFSET_MS = 2000;
const LAYOUT_PASS_COUNT = 3;
const LAYOUT_PASS_MS = 50;

interface ScreenState {
  route?: string;
  options?: Partial<DevOptions>;
  /** Leads from the opened route to the state. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Text that proves the state is reached. */
  expectedText: string | RegExp;
  /** Scrolls `expectedText` to the top, or as near as it gets. */
  isScrolled?: boolean;
}

/** A resize reaches React in several passes, each needing a browser frame and the page's timers. */
async function waitForLayout(page: Page) {
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    await page.evaluate((ms) => document.body.animate(null, ms).finished.then(), LAYOUT_PASS_MS);
    await page.clock.runFor(LAYOUT_PASS_MS);
  }
}

/**
 * Declares a test that writes screenshots/<size>-<scheme>/<name>.png for each phone and color
 * scheme. It loads the app once, and pauses the clock so that a temporary state lasts.
 */
export function defineScreenshot(name: string, state: ScreenState) {
  test(name, async ({ page }) => {
    await openApp(page, state.route, state.options);
    await state.prepare?.(page);
    const text = page.getByText(state.expectedText).filter({ visible: true }).first();
    await text.waitFor();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);

    for (const { viewport, insets } of PHONES) {
      await page.setViewportSize(viewport);
      await setSafeAreaInsets(page, insets);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page);
        if (state.isScrolled) await text.evaluate((element) => element.scrollIntoView());
        const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
      }
    }
  });
}
