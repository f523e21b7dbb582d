import { z } from 'zod';

import { intervalPlanSchema, type IntervalPlan } from './intervalPlan';
import { idSchema, runEnvironmentSchema, timestampSchema, unitsSchema } from './primitives';
import { savedWindowSchema, targetWindowSchema, type SavedWindow } from './targetWindow';
import { AGE_LIMITS, MAX_HR_LIMITS, RESTING_HR_LIMITS, zoneBoundsSchema } from './zones';

export const MAX_SAVED_WINDOW_COUNT = 200;
export const MAX_INTERVAL_PLAN_COUNT = 100;

export interface Timestamped<Value> {
  value: Value;
  updatedAt: string;
}

function createTimestampedSchema<Value>(value: z.ZodType<Value>): z.ZodType<Timestamped<Value>> {
  return z.object({ value, updatedAt: timestampSchema });
}

function createNullableIntSchema(limits: { min: number; max: number }): z.ZodType<number | null> {
  return z.int().min(limits.min).max(limits.max).nullable();
}

/** The form in which both devices store, exchange and merge settings. */
export const syncedSettingsSchema = z.object({
  units: createTimestampedSchema(unitsSchema),
  age: createTimestampedSchema(createNullableIntSchema(AGE_LIMITS)),
  maxHr: createTimestampedSchema(createNullableIntSchema(MAX_HR_LIMITS)),
  restingHr: createTimestampedSchema(createNullableIntSchema(RESTING_HR_LIMITS)),
  /** Computed by the phone from the three settings above. */
  zoneBounds: createTimestampedSchema(zoneBoundsSchema.nullable()),
  displayDefault: createTimestampedSchema(z.enum(['color', 'ring', 'tuner'])),
  sensitivity: createTimestampedSchema(z.enum(['normal', 'relaxed'])),
  isQuietWhenStopped: createTimestampedSchema(z.boolean()),
  warmUpMuteDurationS: createTimestampedSchema(z.literal([0, 300, 600])),
  environment: createTimestampedSchema(runEnvironmentSchema),
  activeWindow: createTimestampedSchema(targetWindowSchema),
  /** Each entry, keyed by id, is a setting of its own. A null value marks a deleted entry. */
  savedWindows: z.record(idSchema, createTimestampedSchema(savedWindowSchema.nullable())),
  intervalPlans: z.record(idSchema, createTimestampedSchema(intervalPlanSchema.nullable())),
});
export type SyncedSettings = z.infer<typeof syncedSettingsSchema>;

export type ScalarSettingName = Exclude<keyof SyncedSettings, 'savedWindows' | 'intervalPlans'>;

/** The values that screens read. Saved windows are in `sortIndex` order, plans newest first. */
export type Settings = { [Name in ScalarSettingName]: SyncedSettings[Name]['value'] } & {
  savedWindows: SavedWindow[];
  intervalPlans: IntervalPlan[];
};
