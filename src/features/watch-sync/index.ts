export { useIsReadOnly, useWatchSync, WatchSyncContext } from './hooks/useWatchSync';
