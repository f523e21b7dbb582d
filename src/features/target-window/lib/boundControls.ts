import { formatMetricValue, MODE_LABELS } from '@/shared/format';
import type { TargetWindow, Units } from '@/shared/model';

import { canMoveMarkers, moveMarkers } from './markerDrag';
import {
  createWindowAtMarkers,
  getMarkers,
  getTrackScale,
  getValueAtPosition,
  type Markers,
} from './trackScale';

const SIDES_BY_MODE = { range: ['left', 'right'], max: ['right'], min: ['left'] } as const;

/** One bound, as its stepper and its marker present it. */
export interface BoundControl {
  side: keyof Markers;
  label: string;
  formattedValue: string;
  /** The window after the displayed number decreases by one. Null at a limit. */
  decrementedWindow: TargetWindow | null;
  /** The window after the displayed number increases by one. Null at a limit. */
  incrementedWindow: TargetWindow | null;
}

function getBoundLabel({ metric, mode }: TargetWindow, side: keyof Markers): string {
  if (metric === 'pace') return side === 'left' ? 'Slowest' : 'Fastest';
  if (mode === 'range') return side === 'left' ? 'Low' : 'High';
  return MODE_LABELS[mode];
}

/** Lists the window's bounds in track order. */
export function listBoundControls(window: TargetWindow, units: Units): BoundControl[] {
  const scale = getTrackScale(window.metric, units);
  const markers = getMarkers(window, scale);

  function stepBound(side: keyof Markers, step: number): TargetWindow | null {
    const target = window.mode === 'range' ? side : 'both';
    const offset = step * Math.sign(scale.positionsPerValue);
    if (!canMoveMarkers(markers, target, offset, scale)) return null;
    return createWindowAtMarkers(window, moveMarkers(markers, target, offset, scale), scale);
  }

  return SIDES_BY_MODE[window.mode].map((side) => {
    const value = getValueAtPosition(markers[side], scale);
    return {
      side,
      label: getBoundLabel(window, side),
      formattedValue: formatMetricValue(value, window.metric, units),
      decrementedWindow: stepBound(side, -1),
      incrementedWindow: stepBound(side, 1),
    };
  });
}
