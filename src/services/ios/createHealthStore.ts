import type { HealthModule, WorkoutRecord } from '../../../modules/holdpace-health';
import type { HealthStore, Workout } from '../HealthStore';

function convertWorkoutRecord(record: WorkoutRecord): Workout {
  return {
    workoutId: record.workoutId,
    start: new Date(record.startMs).toISOString(),
    end: new Date(record.endMs).toISOString(),
    durationS: Math.round(record.durationS),
    distanceM: record.distanceM ?? 0,
    activeKcal: record.activeKcal ?? 0,
    avgHr: record.avgHr ?? undefined,
    runId: record.runId,
    summaryJson: record.summaryJson,
  };
}

export function createHealthStore(healthModule: HealthModule): HealthStore {
  return {
    async getPermissionStatus() {
      if (await healthModule.shouldRequestAuthorization()) return 'notDetermined';
      return (await healthModule.canShareWorkouts()) ? 'granted' : 'denied';
    },

    requestRead: () => healthModule.requestAuthorization(),

    async listWorkouts(from, to) {
      const records = await healthModule.listWorkouts(from.getTime(), to.getTime());
      return records.map(convertWorkoutRecord);
    },

    async deleteWorkout(workoutId) {
      // HealthKit reports success with a count of 0 for a workout that the app may not delete.
      const deletedCount = await healthModule.deleteWorkout(workoutId);
      if (deletedCount === 0 && (await healthModule.hasWorkout(workoutId))) {
        throw new Error(`HealthKit did not delete workoutId ${workoutId}`);
      }
    },
  };
}
