import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ListDimensions } from '../lib/rowDrag';

const BATCH_ROW_COUNT = 12;

/**
 * Returns the indexes of the rows in and near the viewport. A FlatList would also unmount a row
 * that is dragged far from where it started.
 */
export function useRenderedRange(
  scrollOffset: SharedValue<number>,
  { rowHeight, viewportHeight }: ListDimensions
): { startIndex: number; endIndex: number } {
  const [batchIndex, setBatchIndex] = useState(0);

  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / rowHeight / BATCH_ROW_COUNT),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setBatchIndex, index);
    }
  );

  return {
    startIndex: (batchIndex - 1) * BATCH_ROW_COUNT,
    endIndex: (batchIndex + 2) * BATCH_ROW_COUNT + Math.ceil(viewportHeight / rowHeight),
  };
}
