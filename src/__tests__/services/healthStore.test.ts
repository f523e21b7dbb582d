import { createHealthStore } from '@/services/ios/createHealthStore';

const RECORD = {
  workoutId: 'workout-1',
  startMs: 1767254400000,
  endMs: 1767256200000.4,
  durationS: 1499.6,
  distanceM: 5000,
  activeKcal: 310,
  avgHr: 147.2,
  runId: 'run-1',
  summaryJson: '{}',
};

function createStore({
  shouldRequest = false,
  canShare = true,
  records = [RECORD],
  deletedCount = 1,
} = {}) {
  return createHealthStore({
    shouldRequestAuthorization: async () => shouldRequest,
    canShareWorkouts: async () => canShare,
    listWorkouts: async () => records,
    hasWorkout: async () => records.length > 0,
    deleteWorkout: async () => deletedCount,
  });
}

describe('getPermissionStatus', () => {
  it('is notDetermined while HealthKit would prompt', async () => {
    expect(await createStore({ shouldRequest: true }).getPermissionStatus()).toBe('notDetermined');
  });

  it('is granted when workouts can be shared', async () => {
    expect(await createStore({ canShare: true }).getPermissionStatus()).toBe('granted');
  });

  it('is denied when workouts cannot be shared', async () => {
    expect(await createStore({ canShare: false }).getPermissionStatus()).toBe('denied');
  });
});

describe('listWorkouts', () => {
  it('converts times to ISO timestamps and whole seconds', async () => {
    const [workout] = await createStore().listWorkouts(new Date(0), new Date(2e12));

    expect(workout).toMatchObject({
      start: '2026-01-01T08:00:00.000Z',
      end: '2026-01-01T08:30:00.000Z',
      durationS: 1500,
    });
  });

  it('gives a workout without statistics zero totals and no heart rate', async () => {
    const records = [{ ...RECORD, distanceM: null, activeKcal: null, avgHr: null }];

    const [workout] = await createStore({ records }).listWorkouts(new Date(0), new Date(2e12));

    expect(workout).toMatchObject({ distanceM: 0, activeKcal: 0, avgHr: undefined });
  });
});

describe('deleteWorkout', () => {
  it('resolves when the workout is deleted', async () => {
    await expect(createStore().deleteWorkout('workout-1')).resolves.toBeUndefined();
  });

  it('resolves when the workout is absent', async () => {
    const store = createStore({ deletedCount: 0, records: [] });

    await expect(store.deleteWorkout('workout-1')).resolves.toBeUndefined();
  });

  it('rejects when HealthKit reports success and the workout remains', async () => {
    await expect(createStore({ deletedCount: 0 }).deleteWorkout('workout-1')).rejects.toThrow(
      'HealthKit did not delete workoutId workout-1'
    );
  });
});
