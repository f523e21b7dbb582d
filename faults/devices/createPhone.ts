import { createAppStores, type AppStores } from '@/composition/createAppStores';
import { handleForeground, startApp } from '@/composition/startApp';
import type { Services } from '@/services';

import { createFakeServices, type FakeServices } from '../../dev/fakes';
import {
  createPhoneProcess,
  type PhoneProcess,
  type StorageConditions,
} from './createPhoneProcess';

/** The real stores on fake services. The services outlive the app's process. */
export interface Phone {
  services: FakeServices;
  storageConditions: StorageConditions;
  /** Null while the app is not running. */
  getProcess(): PhoneProcess | null;
  /** Null until the app can show its first screen. */
  getStores(): AppStores | null;
  /** Launches the app, or brings it to the foreground. */
  openApp(): void;
}

interface Listeners {
  onSynced(): void;
  onKill(): void;
  onWorkoutDeleted(runId: string): void;
}

export function createPhone({ onSynced, onKill, onWorkoutDeleted }: Listeners): Phone {
  const services = createFakeServices();
  const storageConditions = { pendingFault: null, delayMs: 0, injectedFaultCount: 0 };
  let app: { process: PhoneProcess; stores: AppStores; isReady: boolean } | null = null;

  async function deleteWorkout(workoutId: string): Promise<void> {
    const { healthStore } = services;
    const workout = healthStore.getWorkouts().find((stored) => stored.workoutId === workoutId);
    await healthStore.deleteWorkout(workoutId);
    if (workout) onWorkoutDeleted(workout.runId);
  }

  function launchApp(): void {
    const device: Services = {
      ...services,
      healthStore: { ...services.healthStore, deleteWorkout },
    };
    const process = createPhoneProcess(device, storageConditions, () => {
      app = null;
      // The kill can interrupt start-up, whose subscriptions must exist before they are removed.
      queueMicrotask(runningApp.stop);
      onKill();
    });
    const stores = createAppStores(process.services, {
      defaultUnits: 'km',
      isAppActive: () => true,
    });
    const launchedApp = { process, stores, isReady: false };
    app = launchedApp;
    stores.watchSync.subscribe(({ syncStatus }) => {
      if (app === launchedApp && syncStatus === 'synced') onSynced();
    });
    const runningApp = startApp(stores);
    void runningApp.ready.then(() => (launchedApp.isReady = true));
  }

  return {
    services,
    storageConditions,
    getProcess: () => app?.process ?? null,
    getStores: () => (app?.isReady ? app.stores : null),
    openApp: () => (app ? handleForeground(app.stores) : launchApp()),
  };
}
