export { useIsReadOnly, useWatchSync, WatchSyncContext } from './hooks/useWatchSync';
export { PairingBanner } from './components/PairingBanner';
export { SyncBadge } from './components/SyncBadge';
