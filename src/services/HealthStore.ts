/** For health access, `denied` is the workout share status: HealthKit hides a denied read. */
export type PermissionStatus = 'notDetermined' | 'granted' | 'denied';

export interface Workout {
  workoutId: string;
  start: string;
  end: string;
  durationS: number;
  distanceM: number;
  activeKcal: number;
  avgHr?: number;
  /** The `HKMetadataKeyExternalUUID` metadata value. */
  runId: string;
  /** The `HoldpaceSummary` metadata value: JSON of `{ schemaVersion, summary }`, not validated. */
  summaryJson: string;
}

export interface HealthStore {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt. Also asks to share workouts, which deleting requires. */
  requestRead(): Promise<void>;
  /** Lists Holdpace's own workouts. Rejects while the phone is locked. */
  listWorkouts(from: Date, to: Date): Promise<Workout[]>;
  /** Resolves if the workout is deleted or absent. Rejects if it exists and cannot be deleted. */
  deleteWorkout(workoutId: string): Promise<void>;
}
