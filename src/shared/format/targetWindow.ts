import type { Metric, TargetWindow, Units } from '@/shared/model';

import { MODE_LABELS } from './labels';
import { formatPace } from './measurements';

export function formatMetricUnit(metric: Metric, units: Units): string {
  return metric === 'hr' ? 'bpm' : `/${units}`;
}

/** Formats a `value` in bpm or s/km, without the unit. */
export function formatMetricValue(value: number, metric: Metric, units: Units): string {
  return metric === 'hr' ? String(Math.round(value)) : formatPace(value, units);
}

/** Formats the bounds alone: "140–155", "5:00". */
export function formatWindowBounds({ metric, low, high }: TargetWindow, units: Units): string {
  return [low, high]
    .filter((bound) => bound !== undefined)
    .map((bound) => formatMetricValue(bound, metric, units))
    .join('–');
}

/** Formats the mode, bounds and unit: "140–155 bpm", "Max 5:00 /km". */
export function formatWindow(window: TargetWindow, units: Units): string {
  const bounds = `${formatWindowBounds(window, units)} ${formatMetricUnit(window.metric, units)}`;
  return window.mode === 'range' ? bounds : `${MODE_LABELS[window.mode]} ${bounds}`;
}
