import { useMemo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

const DRAG_THRESHOLD = 6;
const HOLD_DURATION_MS = 120;

interface ScrubAreaProps extends ViewProps {
  /** Receives the touch's x on the UI thread, and null when the touch ends. */
  touchX: SharedValue<number | null>;
}

/** Tracks a held or horizontally dragged touch, and leaves a vertical drag to the scroll view. */
export function ScrubArea({ touchX, ...viewProps }: ScrubAreaProps): ReactElement {
  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('chart-scrub')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
    const hold = Gesture.Pan().activateAfterLongPress(HOLD_DURATION_MS);

    for (const pan of [drag, hold]) {
      pan
        .onStart(({ x }) => {
          'worklet';
          touchX.set(x);
        })
        .onUpdate(({ x }) => {
          'worklet';
          touchX.set(x);
        })
        .onEnd(() => {
          'worklet';
          touchX.set(null);
        });
    }
    return Gesture.Race(drag, hold);
  }, [touchX]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...viewProps} />
    </GestureDetector>
  );
}
