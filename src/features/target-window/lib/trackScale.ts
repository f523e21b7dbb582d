import { clamp } from 'react-native-reanimated';

import { KILOMETERS_PER_UNIT } from '@/shared/format';
import {
  getBoundNames,
  METRIC_LIMITS,
  type Metric,
  type TargetWindow,
  type Units,
} from '@/shared/model';

/**
 * Maps a metric to track positions. One unit is a bpm, or a second per kilometer or mile.
 * Positions increase with effort, so those of a pace are negative.
 */
export interface TrackScale {
  positionsPerValue: number;
  minPosition: number;
  maxPosition: number;
  /** The number of positions visible around a narrow window. */
  baseSpan: number;
  /** The number of positions between axis labels at `baseSpan`. */
  labelInterval: number;
}

/** Whole track positions. They are equal for the single marker of a Max or a Min. */
export interface Markers {
  left: number;
  right: number;
}

function createPaceScale(units: Units, baseSpan: number): TrackScale {
  const positionsPerValue = -KILOMETERS_PER_UNIT[units];
  return {
    positionsPerValue,
    minPosition: Math.round(METRIC_LIMITS.pace.max * positionsPerValue),
    maxPosition: Math.round(METRIC_LIMITS.pace.min * positionsPerValue),
    baseSpan,
    labelInterval: 60,
  };
}

const HEART_RATE_SCALE: TrackScale = {
  positionsPerValue: 1,
  minPosition: METRIC_LIMITS.hr.min,
  maxPosition: METRIC_LIMITS.hr.max,
  baseSpan: 60,
  labelInterval: 10,
};

const PACE_SCALES = { km: createPaceScale('km', 180), mi: createPaceScale('mi', 288) };

export function getTrackScale(metric: Metric, units: Units): TrackScale {
  return metric === 'hr' ? HEART_RATE_SCALE : PACE_SCALES[units];
}

/** Returns the value at `position` in bpm or unrounded s/km. */
export function getValueAtPosition(position: number, scale: TrackScale): number {
  return position / scale.positionsPerValue;
}

export function getMarkers({ low, high }: TargetWindow, scale: TrackScale): Markers {
  const positions = [low, high]
    .filter((bound) => bound !== undefined)
    .map((bound) => bound * scale.positionsPerValue)
    // Rounds a half away from zero, as the displayed pace does.
    .map((position) => Math.sign(position) * Math.round(Math.abs(position)));
  return { left: Math.min(...positions), right: Math.max(...positions) };
}

/** Returns an unnamed window with the given metric and mode, and its bounds at `markers`. */
export function createWindowAtMarkers(
  { metric, mode }: TargetWindow,
  markers: Markers,
  scale: TrackScale
): TargetWindow {
  const { min, max } = METRIC_LIMITS[metric];
  // The fastest whole second per mile is a fraction of a second outside the limits.
  const values = [markers.left, markers.right].map((position) =>
    clamp(getValueAtPosition(position, scale), min, max)
  );
  const bounds = { low: Math.min(...values), high: Math.max(...values) };
  const window: TargetWindow = { metric, mode };
  for (const boundName of getBoundNames(window)) window[boundName] = bounds[boundName];
  return window;
}
