import type { SavedWindow, TargetWindow } from '@/shared/model';

import { moveId } from './rowDrag';

function haveEqualBounds(first: TargetWindow, second: TargetWindow): boolean {
  return first.metric === second.metric && first.low === second.low && first.high === second.high;
}

/** Finds the saved window with the bounds of `window`. Of several, it prefers the same name. */
export function findSavedWindow(
  savedWindows: SavedWindow[],
  window: TargetWindow
): SavedWindow | undefined {
  const matches = savedWindows.filter((savedWindow) => haveEqualBounds(savedWindow, window));
  return matches.find(({ name }) => name === window.name) ?? matches[0];
}

export function getNextSortIndex(savedWindows: SavedWindow[]): number {
  return Math.max(-1, ...savedWindows.map(({ sortIndex }) => sortIndex)) + 1;
}

/** Assigns each `sortIndex` so that the window with `id` sorts at `toIndex`. */
export function reorderSavedWindows(
  savedWindows: SavedWindow[],
  id: string,
  toIndex: number
): SavedWindow[] {
  const ids = savedWindows.map((window) => window.id);
  const orderedIds = moveId(ids, id, toIndex);
  return savedWindows.map((window) => ({ ...window, sortIndex: orderedIds.indexOf(window.id) }));
}
