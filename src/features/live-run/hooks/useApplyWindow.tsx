import { useState, type ReactNode } from 'react';

import { usePreferences, useSettings, useUpdateSettings } from '@/features/settings';
import type { TargetWindow } from '@/shared/model';

import { MetricChangeDialog } from '../components/MetricChangeDialog';
import { replaceLastWindow } from '../lib/lastWindows';
import { useLiveRun } from './useLiveRun';

interface WindowRequest {
  window: TargetWindow;
  onApplied?: () => void;
}

interface ApplyWindowResult {
  /** Makes a valid `window` the active one, after confirmation if it changes a live run's metric. */
  applyWindow: (window: TargetWindow, onApplied?: () => void) => void;
  /** The caller renders this. */
  confirmationDialog: ReactNode;
}

export function useApplyWindow(): ApplyWindowResult {
  const activeWindow = useSettings((settings) => settings.activeWindow);
  const updateSettings = useUpdateSettings();
  const lastWindows = usePreferences((preferences) => preferences.lastWindows);
  const updatePreferences = usePreferences((preferences) => preferences.updatePreferences);
  const liveMetric = useLiveRun(
    ({ liveRun }) => liveRun && (liveRun.window ?? activeWindow).metric
  );
  const [pendingRequest, setPendingRequest] = useState<WindowRequest | null>(null);

  function storeWindow({ window, onApplied }: WindowRequest): void {
    setPendingRequest(null);
    // `activeWindow` is not among the last windows yet if it was set on the watch.
    updatePreferences({
      lastWindows: [activeWindow, window].reduce(replaceLastWindow, lastWindows),
    });
    updateSettings({ activeWindow: window });
    onApplied?.();
  }

  function applyWindow(window: TargetWindow, onApplied?: () => void): void {
    if (liveMetric && liveMetric !== window.metric) setPendingRequest({ window, onApplied });
    else storeWindow({ window, onApplied });
  }

  const confirmationDialog = pendingRequest && (
    <MetricChangeDialog
      window={pendingRequest.window}
      onConfirm={() => storeWindow(pendingRequest)}
      onDismiss={() => setPendingRequest(null)}
    />
  );
  return { applyWindow, confirmationDialog };
}
