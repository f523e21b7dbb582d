import { clamp } from 'react-native-reanimated';

import type { Markers, TrackScale } from './trackScale';

/** Markers stay this fraction of the track's width away from its ends. */
export const EDGE_FRACTION = 0.06;
/** A window wider than this fraction of the track zooms it out. */
const MAX_WINDOW_FRACTION = 0.75;
const VISIBLE_TICK_COUNT = 48;

/** The visible part of the track, in positions. */
export interface Viewport {
  center: number;
  span: number;
}

/** Centers `markers`, as far as the ends of the scale allow. */
export function fitViewport({ left, right }: Markers, scale: TrackScale): Viewport {
  const { minPosition, maxPosition, baseSpan } = scale;
  const span = baseSpan * Math.max(1, Math.ceil((right - left) / (baseSpan * MAX_WINDOW_FRACTION)));
  const inset = Math.min(span * (0.5 - EDGE_FRACTION), (maxPosition - minPosition) / 2);
  return { center: clamp((left + right) / 2, minPosition + inset, maxPosition - inset), span };
}

export function convertPositionToX(position: number, viewport: Viewport, width: number): number {
  'worklet';
  return ((position - viewport.center) / viewport.span + 0.5) * width;
}

export function convertXToPosition(x: number, viewport: Viewport, width: number): number {
  'worklet';
  return viewport.center + (x / width - 0.5) * viewport.span;
}

function listMultiples(interval: number, from: number, to: number): number[] {
  'worklet';
  const multiples = [];
  for (let index = Math.ceil(from / interval); index * interval <= to; index++) {
    multiples.push(index * interval);
  }
  return multiples;
}

/** Lists the visible ticks. They are fixed to the scale, so they move when the track scrolls. */
export function listTickPositions({ center, span }: Viewport, scale: TrackScale): number[] {
  'worklet';
  const zoomLevel = Math.round(span / scale.baseSpan);
  return listMultiples(
    (zoomLevel * scale.baseSpan) / VISIBLE_TICK_COUNT,
    Math.max(scale.minPosition, center - span / 2),
    Math.min(scale.maxPosition, center + span / 2)
  );
}

/** Lists the axis labels of the whole scale for a viewport of `span` positions. */
export function listLabelPositions(span: number, scale: TrackScale): number[] {
  const interval = (scale.labelInterval * span) / scale.baseSpan;
  return listMultiples(interval, scale.minPosition, scale.maxPosition);
}
