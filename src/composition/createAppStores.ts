// These imports bypass the features' index files, so that plain Node can load this module.
import {
  createHistoryStore,
  type HistoryStore,
} from '@/features/history/stores/createHistoryStore';
import {
  createLiveRunStore,
  type LiveRunStore,
} from '@/features/live-run/stores/createLiveRunStore';
import {
  createPreferencesStore,
  type PreferencesStore,
} from '@/features/settings/stores/createPreferencesStore';
import {
  createSettingsStore,
  type SettingsStore,
} from '@/features/settings/stores/createSettingsStore';
import {
  createWatchSyncStore,
  type WatchSyncStore,
} from '@/features/watch-sync/stores/createWatchSyncStore';
import type { Services } from '@/services';
import type { Units } from '@/shared/model';
import {
  createRecordStorage,
  createStorageStatusStore,
  type StorageStatusStore,
} from '@/shared/storage';

export interface AppStores {
  storageStatus: StorageStatusStore;
  settings: SettingsStore;
  preferences: PreferencesStore;
  history: HistoryStore;
  liveRun: LiveRunStore;
  watchSync: WatchSyncStore;
}

interface Options {
  defaultUnits: Units;
  isAppActive(): boolean;
}

/** Reads, writes and sends nothing until `startApp` is called. */
export function createAppStores(
  services: Services,
  { defaultUnits, isAppActive }: Options
): AppStores {
  const { storage, healthStore, notifier, watchLink, createId } = services;
  const storageStatus = createStorageStatusStore();
  const recordStorage = createRecordStorage(storage, storageStatus);

  const settings = createSettingsStore({ recordStorage, storageStatus, defaultUnits, createId });
  const preferences = createPreferencesStore({ recordStorage, storageStatus });
  const history = createHistoryStore({ recordStorage, healthStore, notifier, isAppActive });
  const liveRun = createLiveRunStore({ watchLink, createId });
  const watchSync = createWatchSyncStore({ watchLink, storageStatus, settings, history, liveRun });
  return { storageStatus, settings, preferences, history, liveRun, watchSync };
}
