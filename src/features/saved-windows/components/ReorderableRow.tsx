import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Divider, Icon } from '@/shared/ui';
import { MIN_TOUCH_SIZE, OPACITY, RADIUS, useColors } from '@/theme';

import { getDraggedRowY, getDropIndex, type ListDimensions, type RowDrag } from '../lib/rowDrag';

/** Less than a scroll view's own threshold, so that a touch on the handle drags the row. */
const DRAG_THRESHOLD_Y = 2;
const SHIFT_TIMING = { duration: 160 };

interface ReorderableRowProps {
  id: string;
  index: number;
  list: {
    dimensions: ListDimensions;
    /** The displayed order, which follows a drag before it is stored. */
    orderedIds: SharedValue<string[]>;
    scrollOffset: SharedValue<number>;
    activeDrag: SharedValue<RowDrag | null>;
  };
  isDisabled: boolean;
  onMeasure: (height: number) => void;
  onDrop: (id: string, toIndex: number) => void;
  children: ReactNode;
}

export function ReorderableRow({
  id,
  index,
  list,
  isDisabled,
  onMeasure,
  onDrop,
  children,
}: ReorderableRowProps): ReactElement {
  const { dimensions, orderedIds, scrollOffset, activeDrag } = list;
  const { rowHeight } = dimensions;
  const colors = useColors();
  const y = useSharedValue(index * rowHeight);
  const touchStartY = useSharedValue(0);
  const isDragged = useSharedValue(false);

  useAnimatedReaction(
    () => {
      const drag = activeDrag.get();
      if (drag?.id === id) return getDraggedRowY(drag, dimensions);
      return orderedIds.get().indexOf(id) * rowHeight;
    },
    (targetY, previousY) => {
      if (targetY === previousY) return;
      y.set(isDragged.get() ? targetY : withTiming(targetY, SHIFT_TIMING));
    }
  );

  const pan = Gesture.Pan()
    .enabled(!isDisabled)
    .activeOffsetY([-DRAG_THRESHOLD_Y, DRAG_THRESHOLD_Y])
    .onBegin(({ absoluteY }) => touchStartY.set(absoluteY))
    .onStart(() => {
      if (activeDrag.get()) return;
      const offset = scrollOffset.get();
      isDragged.set(true);
      activeDrag.set({ id, startY: y.get() - offset, translationY: 0, scrollOffset: offset });
    })
    .onUpdate(({ absoluteY }) => {
      // The event's own translation omits the movement before the gesture activated.
      const translationY = absoluteY - touchStartY.get();
      const drag = activeDrag.get();
      if (drag?.id === id) activeDrag.set({ ...drag, translationY });
    })
    .onEnd(() => {
      const drag = activeDrag.get();
      if (drag?.id !== id) return;
      isDragged.set(false);
      activeDrag.set(null);
      scheduleOnRN(onDrop, id, getDropIndex(drag, dimensions));
    });

  const positionStyle = useAnimatedStyle(() => ({
    zIndex: isDragged.get() ? 1 : 0,
    transform: [{ translateY: y.get() }],
  }));
  const outlineStyle = useAnimatedStyle(() => ({ opacity: isDragged.get() ? 1 : 0 }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)}
      style={[styles.row, { minHeight: rowHeight, backgroundColor: colors.card }, positionStyle]}
    >
      {index > 0 && <Divider />}
      <View style={styles.content}>
        <GestureDetector gesture={pan}>
          <View testID="drag-handle" style={[styles.handle, isDisabled && styles.disabled]}>
            <Icon name="drag-vertical" color="textCaption" size={24} />
          </View>
        </GestureDetector>
        {children}
      </View>
      <Animated.View style={[styles.outline, { borderColor: colors.primary }, outlineStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  content: { flexGrow: 1, flexDirection: 'row' },
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: OPACITY.disabled },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADIUS.lg,
    pointerEvents: 'none',
  },
});
