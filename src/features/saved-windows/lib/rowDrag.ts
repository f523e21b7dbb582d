import { clamp } from 'react-native-reanimated';

const MAX_SCROLL_ROWS_PER_S = 30;

export interface ListDimensions {
  rowCount: number;
  rowHeight: number;
  viewportHeight: number;
}

/** A drag in progress. */
export interface RowDrag {
  id: string;
  /** The top of the row in the viewport when the drag began. */
  startY: number;
  translationY: number;
  scrollOffset: number;
}

/** Returns the top of the dragged row in the list's content. */
export function getDraggedRowY(drag: RowDrag, { rowCount, rowHeight }: ListDimensions): number {
  'worklet';
  return clamp(drag.scrollOffset + drag.startY + drag.translationY, 0, (rowCount - 1) * rowHeight);
}

export function getDropIndex(drag: RowDrag, dimensions: ListDimensions): number {
  'worklet';
  return Math.round(getDraggedRowY(drag, dimensions) / dimensions.rowHeight);
}

export function moveId(ids: string[], id: string, toIndex: number): string[] {
  'worklet';
  const otherIds = ids.filter((otherId) => otherId !== id);
  return [...otherIds.slice(0, toIndex), id, ...otherIds.slice(toIndex)];
}

/** Returns the scroll offset after `elapsedMs`. It changes while the row is near either end. */
export function getAutoScrollOffset(
  drag: RowDrag,
  { rowCount, rowHeight, viewportHeight }: ListDimensions,
  elapsedMs: number
): number {
  'worklet';
  const y = drag.startY + drag.translationY;
  const overshoot = y - clamp(y, rowHeight / 2, viewportHeight - 1.5 * rowHeight);
  // A row picked up near an end scrolls the list only once it moves toward that end.
  if (overshoot * drag.translationY <= 0) return drag.scrollOffset;

  const depth = clamp(overshoot / rowHeight, -1, 1);
  const rowsPerS = depth * Math.abs(depth) * MAX_SCROLL_ROWS_PER_S;
  const maxOffset = Math.max(0, rowCount * rowHeight - viewportHeight);
  return clamp(drag.scrollOffset + (rowsPerS * rowHeight * elapsedMs) / 1000, 0, maxOffset);
}
