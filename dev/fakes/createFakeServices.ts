import type { Services, Workout } from '@/services';

import { convertToWorkout } from '../synthetic';
import { createFakeHealthStore, type FakeHealthStore } from './createFakeHealthStore';
import { createFakeNotifier, type FakeNotifier } from './createFakeNotifier';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';
import { createFakeWatch, type FakeWatch } from './createFakeWatch';
import { createFakeWatchLink, type Connection, type FakeWatchLink } from './createFakeWatchLink';
import { createStoredEntries, type StoredState } from './createStoredEntries';

interface Fakes {
  healthStore: FakeHealthStore;
  watchLink: FakeWatchLink;
  notifier: FakeNotifier;
  storage: FakeStorage;
}

export type FakeServices = Omit<Services, keyof Fakes> & Fakes & { watch: FakeWatch };

/** A fake that is passed in is used as it is. The other options configure the default fakes. */
interface FakeServicesOptions extends Partial<Fakes>, StoredState {
  connection?: Connection;
  /** The health store holds these, and the workout of each stored run. */
  workouts?: Workout[];
}

let idCount = 0;

function createId(): string {
  return `id-${++idCount}`;
}

/** By default: onboarding is done, the watch is reachable, health is granted, and no run exists. */
export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const { connection, runs = [], cachedSummaries = [], workouts = [] } = options;
  const storedSummaries = [...runs.map((run) => run.summary), ...cachedSummaries];
  const allWorkouts = [...storedSummaries.map(convertToWorkout), ...workouts];
  const {
    healthStore = createFakeHealthStore({ workouts: allWorkouts }),
    watchLink = createFakeWatchLink({ connection }),
    notifier = createFakeNotifier(),
    storage = createFakeStorage(createStoredEntries(options)),
  } = options;

  const watch = createFakeWatch(watchLink, healthStore);
  return { healthStore, watchLink, notifier, storage, createId, watch };
}
