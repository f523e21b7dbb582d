import type { Unsubscribe } from '@/services';

import type { AppStores } from './createAppStores';

/** Leaves the JavaScript thread to the first screen. A screen that lists runs refreshes sooner. */
const HISTORY_PRELOAD_DELAY_MS = 500;
const WRITE_RETRY_INTERVAL_MS = 30_000;

interface RunningApp {
  /** Resolves when the first screen can be shown. Never rejects, and reads no run. */
  ready: Promise<void>;
  stop(): void;
}

function startBackgroundTasks({
  watchSync,
  history,
  liveRun,
  storageStatus,
}: AppStores): Unsubscribe {
  const stopSync = watchSync.getState().startSync();
  const preloadTimer = setTimeout(history.getState().refreshRuns, HISTORY_PRELOAD_DELAY_MS);
  const retryTimer = setInterval(storageStatus.getState().retryWrites, WRITE_RETRY_INTERVAL_MS);
  return () => {
    stopSync();
    clearTimeout(preloadTimer);
    clearInterval(retryTimer);
    liveRun.getState().resetLiveRun();
  };
}

export function startApp(stores: AppStores): RunningApp {
  let isStopped = false;
  let stopBackgroundTasks: Unsubscribe | undefined;

  const ready = Promise.all([
    stores.settings.getState().loadSettings(),
    stores.preferences.getState().loadPreferences(),
  ]).then(() => {
    if (!isStopped) stopBackgroundTasks = startBackgroundTasks(stores);
  });

  function stop(): void {
    isStopped = true;
    stopBackgroundTasks?.();
  }

  return { ready, stop };
}

/** Call when the app returns to the foreground. */
export function handleForeground({ storageStatus, history }: AppStores): void {
  void storageStatus.getState().retryWrites();
  void history.getState().refreshRuns();
}
