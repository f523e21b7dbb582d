import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PairingStatus, Unsubscribe } from '@/services';

import { createMessageHandler } from '../lib/createMessageHandler';
import { createOutbox } from '../lib/createOutbox';
import type { SyncDependencies } from '../lib/syncDependencies';

const RESEND_INTERVAL_MS = 30_000;

type SyncStatus = 'synced' | 'waiting' | 'noWatch';

export interface WatchSyncState {
  pairingStatus: PairingStatus;
  syncStatus: SyncStatus;
  /** The watch has sent a message of a newer protocol. */
  isUpdateRequired: boolean;
  /** The watch has sent a message that is malformed or over the size limit. */
  hasInvalidMessage: boolean;
  /** Call after the settings have loaded. */
  startSync(): Unsubscribe;
}

export type WatchSyncStore = StoreApi<WatchSyncState>;

function getSyncStatus(pairingStatus: PairingStatus, isAcknowledged: boolean): SyncStatus {
  if (pairingStatus === 'unpaired' || pairingStatus === 'appNotInstalled') return 'noWatch';
  return isAcknowledged ? 'synced' : 'waiting';
}

export function createWatchSyncStore(dependencies: SyncDependencies): WatchSyncStore {
  const { watchLink, settings } = dependencies;
  const outbox = createOutbox(dependencies);

  function readStatuses(): Pick<WatchSyncState, 'pairingStatus' | 'syncStatus'> {
    const pairingStatus = watchLink.getPairingStatus();
    const syncStatus = getSyncStatus(pairingStatus, settings.getState().isAcknowledged);
    return { pairingStatus, syncStatus };
  }

  return createStore<WatchSyncState>((set, get) => {
    const handleMessage = createMessageHandler({
      ...dependencies,
      outbox,
      onNewerProtocol: () => set({ isUpdateRequired: true }),
      onInvalidMessage: () => set({ hasInvalidMessage: true }),
    });

    function applyLinkState(): void {
      const watchInstallId = watchLink.getWatchInstallId();
      if (watchInstallId) settings.getState().setWatchInstallId(watchInstallId);
      set(readStatuses());
    }

    function handleLinkChange(): void {
      const hasPairingChanged = get().pairingStatus !== watchLink.getPairingStatus();
      applyLinkState();
      if (hasPairingChanged || watchLink.isReachable()) outbox.sendState();
    }

    function handleSettingsChange(): void {
      // `handleLinkChange` compares `pairingStatus`, so only a link event updates it.
      set({ syncStatus: readStatuses().syncStatus });
      outbox.sendNewSettings();
    }

    function startSync(): Unsubscribe {
      applyLinkState();
      outbox.sendState();
      const subscriptions = [
        settings.subscribe(handleSettingsChange),
        watchLink.onStateChange(handleLinkChange),
        watchLink.onMessage(handleMessage),
      ];
      const resendTimer = setInterval(() => {
        if (watchLink.isReachable()) outbox.retryUnacknowledged();
      }, RESEND_INTERVAL_MS);

      return () => {
        clearInterval(resendTimer);
        for (const unsubscribe of subscriptions) unsubscribe();
      };
    }

    return { ...readStatuses(), isUpdateRequired: false, hasInvalidMessage: false, startSync };
  });
}
