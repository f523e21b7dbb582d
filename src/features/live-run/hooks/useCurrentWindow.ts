import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSettings } from '@/features/settings';
import { useWatchSync } from '@/features/watch-sync';
import type { TargetWindow } from '@/shared/model';

import { useLiveRun } from './useLiveRun';

/**
 * Returns the window of the interval step in progress, or else the active window. An edit reaches
 * a step as a new active window, so that is returned until the watch acknowledges it.
 */
export function useCurrentWindow(): TargetWindow {
  const activeWindow = useSettings((settings) => settings.activeWindow);
  const isSynced = useWatchSync((state) => state.syncStatus === 'synced');
  const stepWindow = useLiveRun(
    useShallow(({ liveRun }) => (liveRun?.stepLabel ? liveRun.window : undefined))
  );
  const [acknowledgedWindow, setAcknowledgedWindow] = useState(activeWindow);
  if (isSynced && acknowledgedWindow !== activeWindow) setAcknowledgedWindow(activeWindow);

  return stepWindow && acknowledgedWindow === activeWindow ? stepWindow : activeWindow;
}
