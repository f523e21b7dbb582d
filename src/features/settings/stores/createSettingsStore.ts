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

import {
  deriveZoneBounds,
  editSettings,
  reapplyEdits,
  type SettingsChanges,
} from '../lib/editSettings';
import { areSettingsEqual, mergeSettings } from '../lib/mergeSettings';
import { createDefaultSettings, getSettingsValues } from '../lib/syncedSettings';

const STORAGE_KEY = 'settings';

const replicaSchema = z.object({
  revisionId: idSchema,
  /** Whether the watch has acknowledged `revisionId`. */
  isAcknowledged: z.boolean(),
  /** The installation of the watch app for which `revisionId` was created. */
  watchInstallId: z.string().optional(),
  /** The watch's revision that was last merged. */
  watchRevisionId: idSchema.optional(),
  settings: syncedSettingsSchema,
});
type Replica = z.infer<typeof replicaSchema>;

interface SettingsState {
  settings: Settings;
  isAcknowledged: boolean;
  /** The settings to send: null until the revision is stored, and once it is acknowledged. */
  unacknowledgedPayload: SettingsPayload | null;
  /** The revision to acknowledge: the watch's last one whose merge is stored. */
  watchRevisionId?: string;
  loadSettings(): Promise<void>;
  /** Throws for an invalid value or a list over its limit, and then changes nothing. */
  updateSettings(changes: SettingsChanges): void;
  /** Resolves once the result is stored. */
  mergeWatchSettings(payload: SettingsPayload): Promise<void>;
  setAcknowledgedRevisionId(revisionId: string | undefined): void;
  /** A different id starts a revision, because that installation lacks the settings. */
  setWatchInstallId(watchInstallId: string): void;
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
  let storedReplica: Replica | undefined;

  function createRevision(): Pick<Replica, 'revisionId' | 'isAcknowledged'> {
    return { revisionId: createId(), isAcknowledged: false };
  }

  function getUnacknowledgedPayload(): SettingsPayload | null {
    if (replica.isAcknowledged || storedReplica?.revisionId !== replica.revisionId) return null;
    return { revisionId: storedReplica.revisionId, settings: storedReplica.settings };
  }

  function publishState(): void {
    store.setState(({ settings }) => ({
      settings: getSettingsValues(replica.settings, settings),
      isAcknowledged: replica.isAcknowledged,
      unacknowledgedPayload: getUnacknowledgedPayload(),
      watchRevisionId: storedReplica?.watchRevisionId,
    }));
  }

  function updateReplica(changes: Partial<Replica>): void {
    replica = { ...replica, ...changes };
    publishState();
  }

  const persistedReplica = createPersistedDocument({
    recordStorage,
    key: STORAGE_KEY,
    schema: replicaSchema,
    getValue: () => replica,
    onLoad(stored) {
      storedReplica = stored;
      const settings = reapplyEdits(stored.settings, replica.settings);
      const watchInstallId = replica.watchInstallId ?? stored.watchInstallId;
      const isUnchanged =
        watchInstallId === stored.watchInstallId && areSettingsEqual(settings, stored.settings);
      const revision = isUnchanged ? {} : createRevision();
      updateReplica({ ...stored, ...revision, watchInstallId, settings });
    },
    onSave(stored) {
      storedReplica = stored;
      publishState();
    },
  });

  function saveReplica(): void {
    void storageStatus.getState().attemptWrite(STORAGE_KEY, persistedReplica.save);
  }

  const store: SettingsStore = createStore<SettingsState>(() => ({
    settings: getSettingsValues(defaultSettings),
    isAcknowledged: false,
    unacknowledgedPayload: null,

    async loadSettings() {
      // A save loads first and is retried, so it also repeats a failed read.
      await persistedReplica.load().catch(() => {});
      if (storedReplica?.revisionId !== replica.revisionId) saveReplica();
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

    setWatchInstallId(watchInstallId) {
      if (watchInstallId === replica.watchInstallId) return;
      updateReplica({ ...createRevision(), watchInstallId });
      saveReplica();
    },
  }));
  return store;
}
