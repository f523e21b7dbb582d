import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { targetWindowSchema } from '@/shared/model';
import {
  createPersistedDocument,
  type RecordStorage,
  type StorageStatusStore,
} from '@/shared/storage';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  /** The last bounds of each metric and mode. */
  lastWindows: z.array(targetWindowSchema),
});
type Preferences = z.infer<typeof preferencesSchema>;

/** State that stays on the phone. */
export interface PreferencesState extends Preferences {
  loadPreferences(): Promise<void>;
  /** Throws for an invalid value, and then changes nothing. */
  updatePreferences(changes: Partial<Preferences>): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

interface Dependencies {
  recordStorage: RecordStorage;
  storageStatus: StorageStatusStore;
}

export function createPreferencesStore({
  recordStorage,
  storageStatus,
}: Dependencies): PreferencesStore {
  return createStore<PreferencesState>((set, get) => {
    let changesSinceLaunch: Partial<Preferences> = {};

    const persistedPreferences = createPersistedDocument({
      recordStorage,
      key: STORAGE_KEY,
      schema: preferencesSchema,
      getValue: () => preferencesSchema.parse(get()),
      onLoad: (stored) => set({ ...stored, ...changesSinceLaunch }),
    });

    function savePreferences(): void {
      void storageStatus.getState().attemptWrite(STORAGE_KEY, persistedPreferences.save);
    }

    return {
      hasCompletedOnboarding: false,
      lastWindows: [],

      // A save loads first and is retried, so it also repeats a failed read.
      loadPreferences: () => persistedPreferences.load().catch(savePreferences),

      updatePreferences(changes) {
        preferencesSchema.parse({ ...get(), ...changes });
        changesSinceLaunch = { ...changesSinceLaunch, ...changes };
        set(changes);
        savePreferences();
      },
    };
  });
}
