import { selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  findMoveTarget,
  getDraggedMarkers,
  getEdgeScrollDistance,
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

/** Advances the drag's `scrollOffset` on each frame in which a marker is held at an edge. */
function useEdgeScroll(
  activeDrag: SharedValue<MarkerDrag | null>,
  scale: TrackScale,
  isActive: boolean
): void {
  const scrollTrack = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const drag = activeDrag.get();
      if (!drag) return;
      const distance = getEdgeScrollDistance(drag, scale, timeSincePreviousFrame ?? 0);
      if (distance !== 0) activeDrag.set({ ...drag, scrollOffset: drag.scrollOffset + distance });
    },
    [activeDrag, scale]
  );
  const frameCallback = useFrameCallback(scrollTrack, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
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

  useAnimatedReaction(
    () => activeDrag.get(),
    (drag) => {
      if (!drag) return;
      const { center, span } = drag.startViewport;
      viewport.set({ center: center + drag.scrollOffset, span });
      const dragged = getDraggedMarkers(drag, scale);
      if (dragged.left === markers.get().left && dragged.right === markers.get().right) return;
      markers.set(dragged);
      scheduleOnRN(reportStep, dragged);
    }
  );

  useEdgeScroll(activeDrag, scale, isDragging);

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
      activeDrag.set({ target, startMarkers, startViewport, touchOffset: 0, scrollOffset: 0 });
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate(({ x }) => {
      const drag = activeDrag.get();
      if (!drag) return;
      const touchOffset = ((x - touchStartX.get()) / width) * drag.startViewport.span;
      activeDrag.set({ ...drag, touchOffset });
    })
    .onEnd(() => {
      const drag = activeDrag.get();
      activeDrag.set(null);
      if (drag) scheduleOnRN(reportRelease, getDraggedMarkers(drag, scale));
    });

  return { pan, layout: { markers, viewport, scale, width } };
}
