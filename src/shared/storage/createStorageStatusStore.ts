import { createStore, type StoreApi } from 'zustand/vanilla';

export interface StorageStatus {
  hasFailedWrite: boolean;
  hasUnreadableRecord: boolean;
  hasNewerRecord: boolean;
  /** Never rejects. A failed `write` is kept for `retryWrites` until one with `writeId` succeeds. */
  attemptWrite(writeId: string, write: () => Promise<void>): Promise<void>;
  retryWrites(): Promise<void>;
}

export type StorageStatusStore = StoreApi<StorageStatus>;

export function createStorageStatusStore(): StorageStatusStore {
  const failedWrites = new Map<string, () => Promise<void>>();

  return createStore<StorageStatus>((set, get) => ({
    hasFailedWrite: false,
    hasUnreadableRecord: false,
    hasNewerRecord: false,

    async attemptWrite(writeId, write) {
      try {
        await write();
        failedWrites.delete(writeId);
      } catch {
        failedWrites.set(writeId, write);
      }
      set({ hasFailedWrite: failedWrites.size > 0 });
    },

    async retryWrites() {
      for (const [writeId, write] of [...failedWrites]) await get().attemptWrite(writeId, write);
    },
  }));
}
