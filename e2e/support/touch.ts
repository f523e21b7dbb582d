import type { Locator, Page } from '@playwright/test';

import { getDevToolsSession } from './devTools';

const MOVE_COUNT = 12;
const LONG_PRESS_MS = 800;

interface Gesture {
  /** The start, in points from the element's top left corner. The default is its center. */
  position?: { x: number; y: number };
  /** The time for which the finger rests before it moves. */
  holdMs?: number;
  dx?: number;
  dy?: number;
}

/** Touches `target` and moves by `dx` and `dy`. The finger stays down until `endTouch`. */
export async function startTouch(target: Locator, gesture: Gesture = {}) {
  const { position, holdMs = 0, dx = 0, dy = 0 } = gesture;
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} has no bounding box`);
  const x = box.x + (position?.x ?? box.width / 2);
  const y = box.y + (position?.y ?? box.height / 2);

  const session = await getDevToolsSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  await target.page().waitForTimeout(holdMs);
  for (let move = 1; move <= MOVE_COUNT; move++) {
    const touchPoints = [{ x: x + (dx * move) / MOVE_COUNT, y: y + (dy * move) / MOVE_COUNT }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
}

export async function endTouch(page: Page) {
  const session = await getDevToolsSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function dragElement(target: Locator, gesture: Gesture) {
  await startTouch(target, gesture);
  await endTouch(target.page());
}

export async function longPressElement(target: Locator) {
  await dragElement(target, { holdMs: LONG_PRESS_MS });
}
