import { z } from 'zod';

import { idSchema, nameSchema, timestampSchema } from './primitives';
import { METRIC_LIMITS, targetWindowSchema } from './targetWindow';

export const MAX_EXPANDED_STEP_COUNT = 200;
export const STEP_DURATION_LIMITS_S = { min: 5, max: 6 * 3600 };
export const STEP_DISTANCE_LIMITS_M = { min: 10, max: 100_000 };
export const REPEAT_COUNT_LIMITS = { min: 2, max: 100 };

const stepDurationSchema = z.int().min(STEP_DURATION_LIMITS_S.min).max(STEP_DURATION_LIMITS_S.max);

const stepEndSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('time'), durationS: stepDurationSchema }),
  z.object({
    type: z.literal('distance'),
    distanceM: z.number().min(STEP_DISTANCE_LIMITS_M.min).max(STEP_DISTANCE_LIMITS_M.max),
  }),
  z.object({ type: z.literal('button') }),
  z.object({
    type: z.literal('heartRate'),
    bpm: z.int().min(METRIC_LIMITS.hr.min).max(METRIC_LIMITS.hr.max),
    timeLimitS: stepDurationSchema,
  }),
]);
export type StepEnd = z.infer<typeof stepEndSchema>;

export const stepKindSchema = z.enum(['warmUp', 'work', 'recovery', 'coolDown']);
export type StepKind = z.infer<typeof stepKindSchema>;

const intervalStepSchema = z
  .object({
    kind: stepKindSchema,
    end: stepEndSchema,
    /** Absent for a step with no cues. */
    window: targetWindowSchema.optional(),
  })
  .refine(({ kind, end }) => end.type !== 'heartRate' || kind === 'recovery', {
    message: 'end.type "heartRate" requires kind "recovery"',
  });
export type IntervalStep = z.infer<typeof intervalStepSchema>;

/** A single step is a block with one step and a `repeatCount` of 1. */
const intervalBlockSchema = z.object({
  repeatCount: z.int().min(1).max(REPEAT_COUNT_LIMITS.max),
  steps: z.array(intervalStepSchema).min(1),
});
export type IntervalBlock = z.infer<typeof intervalBlockSchema>;

export function countExpandedSteps(blocks: IntervalBlock[]): number {
  return blocks.reduce((count, block) => count + block.repeatCount * block.steps.length, 0);
}

export const intervalPlanSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
  blocks: z
    .array(intervalBlockSchema)
    .min(1)
    .refine((blocks) => countExpandedSteps(blocks) <= MAX_EXPANDED_STEP_COUNT, {
      message: `Expected at most ${MAX_EXPANDED_STEP_COUNT} expanded steps`,
    }),
});
export type IntervalPlan = z.infer<typeof intervalPlanSchema>;
