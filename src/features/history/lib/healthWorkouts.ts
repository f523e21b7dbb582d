import { addDays } from 'date-fns/addDays';

import type { HealthStore, Workout } from '@/services';
import type { RecordStorage } from '@/shared/storage';

import type { RunRepository } from './createRunRepository';
import { summaryRecordSchema, type SummaryRecord } from './runRecords';

/** The range extends into the future, because the watch's clock can be ahead of the phone's. */
export function listAllWorkouts(healthStore: HealthStore): Promise<Workout[]> {
  return healthStore.listWorkouts(new Date(0), addDays(Date.now(), 365));
}

/**
 * Returns the run's workouts that the health store lists now or has listed before. Rejects if a
 * read fails although access is granted, as on a locked phone.
 */
export async function findWorkoutIds(
  healthStore: HealthStore,
  { summary, workoutId }: SummaryRecord
): Promise<Set<string>> {
  const from = addDays(summary.start, -1);
  const to = addDays(summary.end, 1);
  const workouts = await healthStore.listWorkouts(from, to).catch(async (error: unknown) => {
    if ((await healthStore.getPermissionStatus()) === 'granted') throw error;
    return [];
  });
  const workoutIds = new Set(workoutId ? [workoutId] : []);
  for (const workout of workouts) {
    if (workout.runId === summary.runId) workoutIds.add(workout.workoutId);
  }
  return workoutIds;
}

/** Joins on `runId`, and returns the records that change. Parses only unknown runs' metadata. */
export function joinWorkouts(
  workouts: Workout[],
  repository: RunRepository,
  recordStorage: RecordStorage
): SummaryRecord[] {
  const changedRecords: SummaryRecord[] = [];
  for (const { runId, workoutId, summaryJson } of workouts) {
    const record = repository.getRecord(runId);
    if (record) {
      if (!record.workoutId) changedRecords.push({ ...record, workoutId });
    } else if (!repository.isDeleted(runId)) {
      const result = recordStorage.parseRecord(summaryJson, summaryRecordSchema);
      if (result.status !== 'valid') continue;
      changedRecords.push({ summary: { ...result.value.summary, runId }, workoutId });
    }
  }
  return changedRecords;
}
