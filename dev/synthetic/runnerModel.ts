import type { Metric, TargetWindow } from '@/shared/model';

export const INITIAL_HR = 112;
export const ACTIVE_KCAL_PER_S = 0.21;

const HR_INTERCEPT = 14;
const HR_PER_MPS = 44;
const HR_TIME_CONSTANT_S = 30;
const RECOVERY_SPEED_MPS = 2.4;
/** The distance that the runner keeps from the bound of a Max or a Min. */
const SINGLE_BOUND_OFFSET_MPS = 0.16;

export type Effort = 'tooEasy' | 'onTarget' | 'tooHard';

/** How far `tooEasy` and `tooHard` are outside the window. */
const OFF_TARGET_OFFSET_MPS = 0.35;
const MIN_SPEED_MPS = 0.6;

function convertToSpeedMps(value: number, metric: Metric): number {
  return metric === 'hr' ? (value - HR_INTERCEPT) / HR_PER_MPS : 1000 / value;
}

function getSpeedRangeMps({ metric, mode, low, high }: TargetWindow): [number, number] {
  const speeds = [low, high]
    .filter((bound) => bound !== undefined)
    .map((bound) => convertToSpeedMps(bound, metric));
  return [
    Math.min(...speeds) - (mode === 'max' ? 2 * SINGLE_BOUND_OFFSET_MPS : 0),
    Math.max(...speeds) + (mode === 'min' ? 2 * SINGLE_BOUND_OFFSET_MPS : 0),
  ];
}

/** Returns the speed that gives `effort` against `window`. With no window, the runner jogs. */
export function getSpeedMps(window: TargetWindow | undefined, effort: Effort = 'onTarget'): number {
  if (!window) return RECOVERY_SPEED_MPS;
  const [slowestMps, fastestMps] = getSpeedRangeMps(window);
  const speedsMps = {
    tooEasy: slowestMps - OFF_TARGET_OFFSET_MPS,
    onTarget: (slowestMps + fastestMps) / 2,
    tooHard: fastestMps + OFF_TARGET_OFFSET_MPS,
  };
  return Math.max(speedsMps[effort], MIN_SPEED_MPS);
}

export function getSteadyHr(speedMps: number): number {
  return HR_INTERCEPT + HR_PER_MPS * speedMps;
}

/** Returns the heart rate one second later. It follows the speed with a first-order lag. */
export function getNextHr(hr: number, speedMps: number): number {
  return hr + (getSteadyHr(speedMps) - hr) / HR_TIME_CONSTANT_S;
}
