import type { WatchLink } from '@/services';
import type { Run, SettingsPayload, StatusPayload } from '@/shared/model';
import type { StorageStatusStore } from '@/shared/storage';

/** The parts of the other features' stores that sync uses. */
export interface SyncDependencies {
  watchLink: WatchLink;
  storageStatus: StorageStatusStore;
  settings: {
    getState(): {
      isAcknowledged: boolean;
      unacknowledgedPayload: SettingsPayload | null;
      watchRevisionId?: string;
      mergeWatchSettings(payload: SettingsPayload): Promise<void>;
      setAcknowledgedRevisionId(revisionId: string | undefined): void;
      setWatchInstallId(watchInstallId: string): void;
    };
    subscribe(listener: () => void): () => void;
  };
  history: {
    getState(): {
      receiveRun(run: Run): Promise<void>;
      isRunStoredOrDeleted(runId: string): Promise<boolean>;
    };
  };
  liveRun: { getState(): { receiveStatus(status: StatusPayload, sentAt: string): void } };
}
