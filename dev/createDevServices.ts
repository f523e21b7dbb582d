import { createFakeServices, createFakeStorage, type FakeServices } from './fakes';
import type { DevOptions } from './options';
import { convertToWorkout, createHistory, SAMPLE_SETTINGS } from './synthetic';

const SLOW_READ_DELAY_MS = 15_000;

/** Applies the options that can change while the app runs. */
export function configureFakes(services: FakeServices, options: DevOptions): void {
  const { healthStore, notifier, storage, watchLink } = services;
  const { health, notifications } = options;

  watchLink.setConnection(options.watch);
  storage.setWriteFailure(options.storage === 'writeFailure');
  healthStore.setPermission(health === 'denied' || health === 'notDetermined' ? health : 'granted');
  healthStore.setReadEmpty(health === 'empty');
  healthStore.setReadDelayMs(health === 'slow' ? SLOW_READ_DELAY_MS : 0);
  healthStore.setReadFailure(health === 'readFailure');
  healthStore.setDeleteFailure(health === 'deleteFailure');
  notifier.setSubscribeFailure(notifications === 'subscribeFailure');
  if (notifications !== 'subscribeFailure') notifier.setPermission(notifications);
}

/** The history ends at `historyEnd`. `storedEntries` replaces the initial data in storage. */
export function createDevServices(
  options: DevOptions,
  historyEnd: Date,
  storedEntries?: Record<string, string>
): FakeServices {
  const history = createHistory({ runCount: options.runCount, now: historyEnd });
  const summaries = [...history.runs.map((run) => run.summary), ...history.cachedSummaries];

  const services = createFakeServices({
    ...(options.runSource === 'phone' ? history : { workouts: summaries.map(convertToWorkout) }),
    hasCompletedOnboarding: options.onboarding === 'skip',
    settings: options.settings === 'sample' ? SAMPLE_SETTINGS : undefined,
    storage: storedEntries && createFakeStorage(storedEntries),
  });
  configureFakes(services, options);
  return { ...services, createId: () => crypto.randomUUID() };
}
