import { useCallback, useEffect } from 'react';
import Animated, {
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  type AnimatedRef,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

import { getAutoScrollOffset, type ListDimensions, type RowDrag } from '../lib/rowDrag';

/** Scrolls the view that gets the returned ref while a dragged row is near either of its ends. */
export function useAutoScroll(
  activeDrag: SharedValue<RowDrag | null>,
  { rowCount, rowHeight, viewportHeight }: ListDimensions,
  isActive: boolean
): AnimatedRef<Animated.ScrollView> {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  const scrollList = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const drag = activeDrag.get();
      if (!drag) return;
      const dimensions = { rowCount, rowHeight, viewportHeight };
      const scrollOffset = getAutoScrollOffset(drag, dimensions, timeSincePreviousFrame ?? 0);
      if (scrollOffset === drag.scrollOffset) return;
      activeDrag.set({ ...drag, scrollOffset });
      scrollTo(scrollViewRef, 0, scrollOffset, false);
    },
    [activeDrag, rowCount, rowHeight, viewportHeight, scrollViewRef]
  );
  const frameCallback = useFrameCallback(scrollList, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  return scrollViewRef;
}
