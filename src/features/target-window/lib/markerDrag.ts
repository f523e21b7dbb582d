import { clamp } from 'react-native-reanimated';

import type { Markers, TrackScale } from './trackScale';
import { EDGE_FRACTION, type Viewport } from './trackViewport';

/** Markers closer than this fraction of the track are under one fingertip. */
const OVERLAP_FRACTION = 0.07;
/** The track scrolls fastest once the touch is this fraction of its width past the marker. */
const MAX_OVERSHOOT_FRACTION = 0.1;
const MAX_SCROLL_SPANS_PER_S = 0.7;

type MoveTarget = 'left' | 'right' | 'both';

/** A drag in progress. Both offsets are in positions. */
export interface MarkerDrag {
  target: MoveTarget;
  startMarkers: Markers;
  startViewport: Viewport;
  touchOffset: number;
  scrollOffset: number;
}

/** The middle half of the band moves both markers, and the rest of the track the nearer one. */
export function findMoveTarget(
  { left, right }: Markers,
  touch: { position: number; isMovingRight: boolean },
  span: number
): MoveTarget {
  'worklet';
  const gap = right - left;
  if (gap === 0) return 'both';

  const offsetFromCenter = touch.position - (left + right) / 2;
  const isOnOverlap = Math.max(gap, Math.abs(offsetFromCenter)) < span * OVERLAP_FRACTION;
  if (isOnOverlap) return touch.isMovingRight ? 'right' : 'left';
  if (Math.abs(offsetFromCenter) <= gap / 4) return 'both';
  return offsetFromCenter > 0 ? 'right' : 'left';
}

/** Limits `offset` so that the markers stay on the scale and never meet. */
function limitOffset(
  { left, right }: Markers,
  target: MoveTarget,
  offset: number,
  scale: TrackScale
): number {
  'worklet';
  const minOffset = target === 'right' ? left + 1 - right : scale.minPosition - left;
  const maxOffset = target === 'left' ? right - 1 - left : scale.maxPosition - right;
  return clamp(offset, minOffset, maxOffset);
}

export function canMoveMarkers(
  markers: Markers,
  target: MoveTarget,
  offset: number,
  scale: TrackScale
): boolean {
  return limitOffset(markers, target, offset, scale) === offset;
}

export function moveMarkers(
  markers: Markers,
  target: MoveTarget,
  offset: number,
  scale: TrackScale
): Markers {
  'worklet';
  const limitedOffset = limitOffset(markers, target, Math.round(offset), scale);
  return {
    left: target === 'right' ? markers.left : markers.left + limitedOffset,
    right: target === 'left' ? markers.right : markers.right + limitedOffset,
  };
}

/** Returns the part of `touchOffset` that keeps the dragged markers inside the track's edges. */
function getVisibleOffset({
  target,
  startMarkers,
  startViewport,
  touchOffset,
}: MarkerDrag): number {
  'worklet';
  const edgeDistance = startViewport.span * (0.5 - EDGE_FRACTION);
  const leftmost = target === 'right' ? startMarkers.right : startMarkers.left;
  const rightmost = target === 'left' ? startMarkers.left : startMarkers.right;
  return clamp(
    touchOffset,
    startViewport.center - edgeDistance - leftmost,
    startViewport.center + edgeDistance - rightmost
  );
}

export function getDraggedMarkers(drag: MarkerDrag, scale: TrackScale): Markers {
  'worklet';
  const offset = getVisibleOffset(drag) + drag.scrollOffset;
  return moveMarkers(drag.startMarkers, drag.target, offset, scale);
}

/** Returns the positions to scroll in `elapsedMs`: 0 unless a marker is held at an edge. */
export function getEdgeScrollDistance(
  drag: MarkerDrag,
  scale: TrackScale,
  elapsedMs: number
): number {
  'worklet';
  const { target, startMarkers, startViewport } = drag;
  const visibleOffset = getVisibleOffset(drag);
  const overshootFraction = (drag.touchOffset - visibleOffset) / startViewport.span;
  const speedFraction = clamp(overshootFraction / MAX_OVERSHOOT_FRACTION, -1, 1);
  const distance = (speedFraction * MAX_SCROLL_SPANS_PER_S * startViewport.span * elapsedMs) / 1000;

  // The track scrolls only as far as the markers can follow.
  const offset = visibleOffset + drag.scrollOffset;
  return (
    limitOffset(startMarkers, target, offset + distance, scale) -
    limitOffset(startMarkers, target, offset, scale)
  );
}
