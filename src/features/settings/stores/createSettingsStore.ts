import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  idSchema,
  syncedSettingsSchema,
  type Settings,
  type SettingsPayload,
  type Units,
} from '@/shared/model';
import {
  createPersistedDocument,
  type RecordStorage,
  type StorageStatusStore,
} from '@/shared/storage';

import { deriveZoneBounds, editSettings, type SettingsChanges } from '../lib/editSettings';
import { areSettingsEqual, mergeSettings } from '../lib/mergeSettings';
import { createDefaultSettings, getSettingsValues } from '../lib/syncedSettings';

const STORAGE_KEY = 'settings';

const replicaSchema = z.object({
  revisionId: idSchema,
  /** Whether the watch has acknowledged `revisionId`. */
  isAcknowledged: z.boolean(),
  /** The watch's revision that was last merged. */
  watchRevisionId: idSchema.optional(),
  settings: syncedSettingsSchema,
});
type Replica = z.infer<typeof replicaSchema>;

export interface SettingsState {
  settings: Settings;
  isAcknowledged: boolean;
  /** What storage holds, and so all that may be sent or acknowledged. */
  storedReplica: Replica | null;
  loadSettings(): Promise<void>;
  /** Throws for an invalid value or a list over its limit, and then changes nothing. */
  updateSettings(changes: SettingsChanges): void;
  /** Resolves once the result is stored. */
  mergeWatchSettings(payload: SettingsPayload): Promise<void>;
  setAcknowledgedRevisionId(revisionId: string | undefined): void;
}

export type SettingsStore = StoreApi<SettingsState>;

interface Dependencies {
  recordStorage: RecordStorage;
  storageStatus: StorageStatusStore;
  defaultUnits: Units;
  createId(): string;
}

export function createSettingsStore(dependencies: Dependencies): SettingsStore {
  const { recordStorage, storageStatus, defaultUnits, createId } = dependencies;
  const defaultSettings = createDefaultSettings(defaultUnits);
  let replica: Replica = { ...createRevision(), settings: defaultSettings };

  function createRevision(): Pick<Replica, 'revisionId' | 'isAcknowledged'> {
    return { revisionId: createId(), isAcknowledged: false };
  }

  function updateReplica(changes: Partial<Replica>): void {
    replica = { ...replica, ...changes };
    store.setState(({ settings }) => ({
      settings: getSettingsValues(replica.settings, settings),
      isAcknowledged: replica.isAcknowledged,
    }));
  }

  const persistedReplica = createPersistedDocument({
    recordStorage,
    key: STORAGE_KEY,
    schema: replicaSchema,
    getValue: () => replica,
    onLoad(storedReplica) {
      // After a failed read, edits and merges can precede the load.
      const settings = deriveZoneBounds(mergeSettings(storedReplica.settings, replica.settings));
      const isUnchanged = areSettingsEqual(settings, storedReplica.settings);
      updateReplica({ ...storedReplica, ...(isUnchanged ? {} : createRevision()), settings });
      store.setState({ storedReplica });
    },
    onSave: (storedReplica) => store.setState({ storedReplica }),
  });

  function saveReplica(): void {
    void storageStatus.getState().attemptWrite(STORAGE_KEY, persistedReplica.save);
  }

  const store: SettingsStore = createStore<SettingsState>((_set, get) => ({
    settings: getSettingsValues(defaultSettings),
    isAcknowledged: false,
    storedReplica: null,

    async loadSettings() {
      // A save loads first and is retried, so it also repeats a failed read.
      await persistedReplica.load().catch(() => {});
      if (get().storedReplica?.revisionId !== replica.revisionId) saveReplica();
    },

    updateSettings(changes) {
      const settings = editSettings(replica.settings, changes);
      if (areSettingsEqual(settings, replica.settings)) return;
      updateReplica({ ...createRevision(), settings });
      saveReplica();
    },

    async mergeWatchSettings(payload) {
      await persistedReplica.load();
      const settings = deriveZoneBounds(mergeSettings(replica.settings, payload.settings));
      const revision = areSettingsEqual(settings, payload.settings) ? {} : createRevision();
      updateReplica({ ...revision, settings, watchRevisionId: payload.revisionId });
      await persistedReplica.save();
    },

    setAcknowledgedRevisionId(revisionId) {
      const isAcknowledged = revisionId === replica.revisionId;
      if (isAcknowledged === replica.isAcknowledged) return;
      updateReplica({ isAcknowledged });
      saveReplica();
    },
  }));
  return store;
}
