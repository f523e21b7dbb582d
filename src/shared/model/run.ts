import { z } from 'zod';

import { stepKindSchema } from './intervalPlan';
import {
  countSchema,
  idSchema,
  nameSchema,
  quantitySchema,
  runEnvironmentSchema,
  timestampSchema,
} from './primitives';
import { targetWindowSchema } from './targetWindow';
import { ZONE_COUNT, zoneBoundsSchema } from './zones';

const MAX_RUN_DURATION_S = 48 * 3600;

export const runSummarySchema = z.object({
  runId: idSchema,
  start: timestampSchema,
  end: timestampSchema,
  environment: runEnvironmentSchema,
  /** Excludes pauses. */
  durationS: countSchema,
  distanceM: quantitySchema,
  activeKcal: quantitySchema,
  avgHr: quantitySchema.optional(),
  /** The last window of the run. */
  windowSnapshot: targetWindowSchema,
  /** Edits by the runner. Step changes do not count. */
  windowChangeCount: countSchema,
  planName: nameSchema.optional(),
  /** The sum of `secondsInWindow`, `secondsAbove` and `secondsBelow`. */
  secondsMoving: countSchema,
  secondsInWindow: countSchema,
  secondsAbove: countSchema,
  secondsBelow: countSchema,
  /** Absent if the runner had no zones. `zoneSeconds` is then all zeros. */
  zoneBounds: zoneBoundsSchema.optional(),
  zoneSeconds: z.array(countSchema).length(ZONE_COUNT),
  avgHrByZone: z.array(quantitySchema.nullable()).length(ZONE_COUNT).optional(),
});
export type RunSummary = z.infer<typeof runSummarySchema>;

/** `above` and `below` refer to effort, for pace too. */
export type SampleState = 'in' | 'above' | 'below';

/** Validates with a plain predicate: a schema per sample is too slow without a JIT. */
function createColumnSchema<Value>(isValid: (value: unknown) => boolean): z.ZodType<Value[]> {
  return z.custom<Value[]>(
    (column) =>
      Array.isArray(column) && column.length <= MAX_RUN_DURATION_S && column.every(isValid),
    `Expected an array of at most ${MAX_RUN_DURATION_S} valid samples`
  );
}

function isCount(value: unknown): boolean {
  return typeof value === 'number' && value >= 0 && value % 1 === 0;
}

/** Repeats `isCount`, because a second call per sample is slow without a JIT. */
function isCountOrNull(value: unknown): boolean {
  return value === null || (typeof value === 'number' && value >= 0 && value % 1 === 0);
}

/** Columns of equal length. Index `t` is the unpaused second from `t` to `t + 1`. */
const samplesSchema = z
  .object({
    hr: createColumnSchema<number | null>(isCountOrNull),
    paceSecPerKm: createColumnSchema<number | null>(isCountOrNull),
    /** Cumulative, at the end of the second. */
    distanceM: createColumnSchema<number>(isCount),
    /** Null while muted, without signal, or in a step with no cues. */
    state: createColumnSchema<SampleState | null>(
      (value) => value === 'in' || value === 'above' || value === 'below' || value === null
    ),
    /** A second counts toward `secondsMoving` if it has a state and this is 1. */
    isMoving: createColumnSchema<0 | 1>((value) => value === 1 || value === 0),
  })
  .refine((samples) => Object.values(samples).every(({ length }) => length === samples.hr.length), {
    message: 'Expected sample columns of equal length',
  });
export type Samples = z.infer<typeof samplesSchema>;

/** The window that applies from sample index `t`. It is absent for a step with no cues. */
const windowChangeSchema = z.object({ t: countSchema, window: targetWindowSchema.optional() });
export type WindowChange = z.infer<typeof windowChangeSchema>;

const stepResultSchema = z.object({
  kind: stepKindSchema,
  /** One-based. Present with `repeatCount` for a step inside a repeat. */
  repeatNumber: countSchema.optional(),
  repeatCount: countSchema.optional(),
  window: targetWindowSchema.optional(),
  startS: countSchema,
  durationS: countSchema,
  distanceM: quantitySchema,
  avgHr: quantitySchema.optional(),
  secondsInWindow: countSchema,
  secondsMoving: countSchema,
});
export type StepResult = z.infer<typeof stepResultSchema>;

/** The part of a run that only Run Detail reads. */
export const runRecordingSchema = z.object({
  /** Starts with the initial window at `t` = 0. */
  windowChanges: z.array(windowChangeSchema).min(1),
  /** Empty for a run with no interval plan. */
  steps: z.array(stepResultSchema),
  samples: samplesSchema,
});
export type RunRecording = z.infer<typeof runRecordingSchema>;

export const runSchema = z.object({ summary: runSummarySchema, recording: runRecordingSchema });
export type Run = z.infer<typeof runSchema>;
