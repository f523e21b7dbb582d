import { selectionAsync } from 'expo-haptics';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Card } from '@/shared/ui';
import { RADIUS, useColors } from '@/theme';

import { useAutoScroll } from '../hooks/useAutoScroll';
import { useRenderedRange } from '../hooks/useRenderedRange';
import { getDropIndex, moveId, type RowDrag } from '../lib/rowDrag';
import { ReorderableRow } from './ReorderableRow';

const MIN_ROW_HEIGHT = 72;

interface ReorderableListProps<Item> {
  items: Item[];
  isDisabled: boolean;
  renderItem: (item: Item, index: number) => ReactNode;
  onMove: (id: string, toIndex: number) => void;
}

/** A scrolling card of rows with drag handles. Every row is as tall as the tallest one. */
export function ReorderableList<Item extends { id: string }>({
  items,
  isDisabled,
  renderItem,
  onMove,
}: ReorderableListProps<Item>): ReactElement {
  const colors = useColors();
  const [rowHeight, setRowHeight] = useState(MIN_ROW_HEIGHT);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const dimensions = { rowCount: items.length, rowHeight, viewportHeight };
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y)
  );
  const { startIndex, endIndex } = useRenderedRange(scrollOffset, dimensions);
  const orderedIds = useSharedValue(items.map(({ id }) => id));
  const activeDrag = useSharedValue<RowDrag | null>(null);
  const scrollViewRef = useAutoScroll(activeDrag, dimensions, draggedId !== null);

  useEffect(() => orderedIds.set(items.map(({ id }) => id)), [items, orderedIds]);

  /** Called when a row is picked up, passes another, or is dropped. */
  function reportDragStep(id: string | null): void {
    setDraggedId(id);
    void selectionAsync();
  }

  useAnimatedReaction(
    () => {
      const drag = activeDrag.get();
      return drag && getDropIndex(drag, dimensions);
    },
    (dropIndex, previousDropIndex) => {
      if (dropIndex === previousDropIndex) return;
      const drag = activeDrag.get();
      if (drag && dropIndex !== null) orderedIds.set(moveId(orderedIds.get(), drag.id, dropIndex));
      scheduleOnRN(reportDragStep, drag && drag.id);
    }
  );

  function growRowHeight(measuredHeight: number): void {
    setRowHeight((height) => Math.max(height, Math.round(measuredHeight)));
  }

  function renderRow(item: Item, index: number): ReactElement | null {
    if ((index < startIndex || index > endIndex) && item.id !== draggedId) return null;
    return (
      <ReorderableRow
        key={item.id}
        id={item.id}
        index={index}
        list={{ dimensions, orderedIds, scrollOffset, activeDrag }}
        isDisabled={isDisabled}
        onMeasure={growRowHeight}
        onDrop={onMove}
      >
        {renderItem(item, index)}
      </ReorderableRow>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      onScroll={handleScroll}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      style={styles.list}
    >
      <Card
        hasPadding={false}
        style={{ height: items.length * rowHeight, backgroundColor: colors.fill }}
      >
        {items.map(renderRow)}
      </Card>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: RADIUS.lg },
});
