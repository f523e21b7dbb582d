import type { Metric, StepKind, WindowMode } from '@/shared/model';

export const METRIC_LABELS: Record<Metric, string> = { hr: 'Heart rate', pace: 'Pace' };

export const MODE_LABELS: Record<WindowMode, string> = { range: 'Window', max: 'Max', min: 'Min' };

export const STEP_KIND_LABELS: Record<StepKind, string> = {
  warmUp: 'Warm-up',
  work: 'Work',
  recovery: 'Recover',
  coolDown: 'Cool-down',
};

/** Z1 to Z5. */
export const ZONE_NAMES = ['Very light', 'Light', 'Moderate', 'Hard', 'Maximum'];
