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
const sampleStateSchema = z.enum(['in', 'above', 'below']);
export type SampleState = z.infer<typeof sampleStateSchema>;

/** Columns of equal length. Index `t` is the unpaused second from `t` to `t + 1`. */
const samplesSchema = z
  .object({
    hr: z.array(countSchema.nullable()).max(MAX_RUN_DURATION_S),
    paceSecPerKm: z.array(countSchema.nullable()),
    /** Cumulative, at the end of the second. */
    distanceM: z.array(countSchema),
    /** Null while muted, without signal, or in a step with no cues. */
    state: z.array(sampleStateSchema.nullable()),
    /** A second counts toward `secondsMoving` if it has a state and this is 1. */
    isMoving: z.array(z.literal([0, 1])),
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
