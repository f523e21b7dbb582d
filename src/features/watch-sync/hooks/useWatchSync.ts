import { createContext } from 'react';

import { useContextStore } from '@/shared/store/useContextStore';

import type { WatchSyncState, WatchSyncStore } from '../stores/createWatchSyncStore';

export const WatchSyncContext = createContext<WatchSyncStore | null>(null);

export function useWatchSync<Selected>(selector: (state: WatchSyncState) => Selected): Selected {
  return useContextStore(WatchSyncContext, selector);
}

/** Without a paired watch, the runner can browse but not edit. */
export function useIsReadOnly(): boolean {
  return useWatchSync((state) => state.pairingStatus === 'unpaired');
}
