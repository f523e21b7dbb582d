import { z } from 'zod';

import { countSchema, idSchema, nameSchema, timestampSchema } from './primitives';

const windowFieldsSchema = z.object({
  metric: z.enum(['hr', 'pace']),
  /** `max` and `min` refer to effort: a pace `max` is "no faster than" and stores `low`. */
  mode: z.enum(['range', 'max', 'min']),
  /** Numeric bounds in bpm or unrounded s/km. For pace, `low` is the fast bound. */
  low: z.number().optional(),
  high: z.number().optional(),
  name: nameSchema.optional(),
});

export type TargetWindow = z.infer<typeof windowFieldsSchema>;
export type Metric = TargetWindow['metric'];
export type WindowMode = TargetWindow['mode'];
type BoundName = 'low' | 'high';
type WindowError = 'wrongBounds' | 'outOfRange' | 'tooNarrow';

export const METRIC_LIMITS: Record<Metric, { min: number; max: number; minWidth: number }> = {
  hr: { min: 40, max: 220, minWidth: 3 },
  pace: { min: 150, max: 1200, minWidth: 10 },
};

/** Returns the bounds that a window of this metric and mode stores. */
export function getBoundNames({ metric, mode }: TargetWindow): BoundName[] {
  if (mode === 'range') return ['low', 'high'];
  if (metric === 'hr') return mode === 'max' ? ['high'] : ['low'];
  return mode === 'max' ? ['low'] : ['high'];
}

export function getDefaultWindow(metric: Metric, mode: WindowMode): TargetWindow {
  const bounds = metric === 'hr' ? { low: 130, high: 150 } : { low: 330, high: 360 };
  const window: TargetWindow = { metric, mode };
  for (const boundName of getBoundNames(window)) window[boundName] = bounds[boundName];
  return window;
}

/** Returns null for a valid window. */
export function findWindowError(window: TargetWindow): WindowError | null {
  const { low, high } = window;
  const { min, max, minWidth } = METRIC_LIMITS[window.metric];
  const bounds = [low, high].filter((bound) => bound !== undefined);
  const boundNames = getBoundNames(window);

  if (bounds.length !== boundNames.length) return 'wrongBounds';
  if (boundNames.some((boundName) => window[boundName] === undefined)) return 'wrongBounds';
  if (bounds.some((bound) => bound < min || bound > max)) return 'outOfRange';
  if (low !== undefined && high !== undefined && high - low < minWidth) return 'tooNarrow';
  return null;
}

export const targetWindowSchema = windowFieldsSchema.superRefine((window, context) => {
  const error = findWindowError(window);
  if (error) context.addIssue({ code: 'custom', message: `Invalid window: ${error}` });
});

export const savedWindowSchema = targetWindowSchema.safeExtend({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  sortIndex: countSchema,
});
export type SavedWindow = z.infer<typeof savedWindowSchema>;
