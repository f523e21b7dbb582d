import type { HealthStore, PermissionStatus, Workout } from '@/services';

interface FakeHealthStoreOptions {
  workouts?: Workout[];
  permission?: PermissionStatus;
  /** The runner's answer to the system prompt. */
  promptResult?: PermissionStatus;
}

export interface FakeHealthStore extends HealthStore {
  getWorkouts(): Workout[];
  addWorkout(workout: Workout): void;
  setPermission(permission: PermissionStatus): void;
  setReadDelayMs(delayMs: number): void;
  /** Makes reads return no workouts, as HealthKit does when only reading is denied. */
  setReadEmpty(isEmpty: boolean): void;
  /** Makes reads reject, as HealthKit does while the phone is locked. */
  setReadFailure(isFailing: boolean): void;
  setDeleteFailure(isFailing: boolean): void;
}

export function createFakeHealthStore({
  workouts = [],
  permission = 'granted',
  promptResult = 'granted',
}: FakeHealthStoreOptions = {}): FakeHealthStore {
  const workoutsById = new Map(workouts.map((workout) => [workout.workoutId, workout]));
  let readDelayMs = 0;
  let isReadEmpty = false;
  let isReadFailing = false;
  let isDeleteFailing = false;

  return {
    getPermissionStatus: async () => permission,
    async requestRead() {
      if (permission === 'notDetermined') permission = promptResult;
    },
    async listWorkouts(from, to) {
      if (readDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, readDelayMs));
      if (isReadFailing) throw new Error('Injected listWorkouts failure');
      if (isReadEmpty || permission !== 'granted') return [];
      return [...workoutsById.values()].filter(({ start }) => {
        const startMs = Date.parse(start);
        return startMs >= from.getTime() && startMs <= to.getTime();
      });
    },
    async deleteWorkout(workoutId) {
      if (!workoutsById.has(workoutId)) return;
      if (isDeleteFailing) throw new Error('Injected deleteWorkout failure');
      if (permission !== 'granted') throw new Error(`Cannot delete with permission ${permission}`);
      workoutsById.delete(workoutId);
    },
    getWorkouts: () => [...workoutsById.values()],
    addWorkout(workout) {
      workoutsById.set(workout.workoutId, workout);
    },
    setPermission(status) {
      permission = status;
    },
    setReadDelayMs(delayMs) {
      readDelayMs = delayMs;
    },
    setReadEmpty(isEmpty) {
      isReadEmpty = isEmpty;
    },
    setReadFailure(isFailing) {
      isReadFailing = isFailing;
    },
    setDeleteFailure(isFailing) {
      isDeleteFailing = isFailing;
    },
  };
}
