import { selectionAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  findMoveTarget,
  getDraggedMarkers,
  getEdgeScroll,
  type MarkerDrag,
} from '../lib/markerDrag';
import type { Markers, TrackScale } from '../lib/trackScale';
import { convertXToPosition, fitViewport, type Viewport } from '../lib/trackViewport';

const DRAG_THRESHOLD_X = 3;
/** A touch that first moves this far vertically scrolls the screen instead. */
const SCROLL_THRESHOLD_Y = 8;
/** `withTiming` skips the animation under Reduce Motion. */
const RECENTER_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

interface TrackDragOptions {
  /** Where the markers are while no drag is in progress. */
  markers: Markers;
  scale: TrackScale;
  width: number;
  /** Called each time a drag reaches another whole position. */
  onStep: (markers: Markers) => void;
  onRelease: (markers: Markers) => void;
}

/** What the parts of the track need to position themselves on the UI thread. */
export interface TrackLayout {
  markers: SharedValue<Markers>;
  viewport: SharedValue<Viewport>;
  scale: TrackScale;
  width: number;
}

export function useTrackDrag(options: TrackDragOptions): { pan: PanGesture; layout: TrackLayout } {
  const { scale, width, onStep, onRelease } = options;
  const { left, right } = options.markers;
  const [isDragging, setIsDragging] = useState(false);
  const markers = useSharedValue({ left, right });
  const viewport = useSharedValue(fitViewport({ left, right }, scale));
  const touchStartX = useSharedValue(0);
  const activeDrag = useSharedValue<MarkerDrag | null>(null);

  function reportStep(steppedMarkers: Markers): void {
    void selectionAsync();
    onStep(steppedMarkers);
  }

  function reportRelease(releasedMarkers: Markers): void {
    setIsDragging(false);
    onRelease(releasedMarkers);
  }

  function applyDrag(drag: MarkerDrag): void {
    'worklet';
    const { center, span } = drag.startViewport;
    const previous = markers.get();
    const dragged = getDraggedMarkers(drag, scale);
    activeDrag.set(drag);
    viewport.set({ center: center + drag.scrollOffset, span });
    if (dragged.left === previous.left && dragged.right === previous.right) return;
    markers.set(dragged);
    scheduleOnRN(reportStep, dragged);
  }

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const drag = activeDrag.get();
    if (!drag) return;
    const distance = getEdgeScroll(drag, scale, timeSincePreviousFrame ?? 0);
    if (distance !== 0) applyDrag({ ...drag, scrollOffset: drag.scrollOffset + distance });
  }, false);

  useEffect(() => edgeScroll.setActive(isDragging), [edgeScroll, isDragging]);

  useEffect(() => {
    if (isDragging) return;
    markers.set({ left, right });
    viewport.set(withTiming({ ...fitViewport({ left, right }, scale) }, RECENTER_TIMING));
  }, [isDragging, left, right, scale, markers, viewport]);

  const pan = Gesture.Pan()
    .withTestId('drag-track')
    .activeOffsetX([-DRAG_THRESHOLD_X, DRAG_THRESHOLD_X])
    .failOffsetY([-SCROLL_THRESHOLD_Y, SCROLL_THRESHOLD_Y])
    .maxPointers(1)
    .onBegin(({ x }) => touchStartX.set(x))
    .onStart(({ x }) => {
      const startMarkers = markers.get();
      const startViewport = { ...viewport.get() };
      const touch = {
        position: convertXToPosition(touchStartX.get(), startViewport, width),
        isMovingRight: x > touchStartX.get(),
      };
      const target = findMoveTarget(startMarkers, touch, startViewport.span);
      applyDrag({ target, startMarkers, startViewport, touchOffset: 0, scrollOffset: 0 });
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate(({ x }) => {
      const drag = activeDrag.get();
      if (!drag) return;
      const touchOffset = ((x - touchStartX.get()) / width) * drag.startViewport.span;
      applyDrag({ ...drag, touchOffset });
    })
    .onEnd(() => {
      activeDrag.set(null);
      scheduleOnRN(reportRelease, markers.get());
    });

  return { pan, layout: { markers, viewport, scale, width } };
}
