import { z } from 'zod';

import { runSummarySchema, type RunSummary } from '@/shared/model';

export const SUMMARY_KEY_PREFIX = 'summary/';
export const RECORDING_KEY_PREFIX = 'recording/';
export const TOMBSTONE_KEY_PREFIX = 'tombstone/';

/** Without `workoutId`, this is also the format of a workout's `HoldpaceSummary` metadata. */
export const summaryRecordSchema = z.object({
  summary: runSummarySchema,
  /** Present once the health store has listed the run's workout. */
  workoutId: z.string().optional(),
});
export type SummaryRecord = z.infer<typeof summaryRecordSchema>;

/** Summary keys sort by start time, so the newest runs are found without reading any. */
export function getSummaryKey({ start, runId }: RunSummary): string {
  return `${SUMMARY_KEY_PREFIX}${new Date(start).toISOString()}/${runId}`;
}

export function getRunIdOfKey(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}
