import { useLiveRun } from '@/features/live-run';
import { useSettings, useUpdateSettings } from '@/features/settings';
import { useServices } from '@/services/useServices';
import type { SavedWindow, TargetWindow } from '@/shared/model';

import { findSavedWindow, getNextSortIndex, reorderSavedWindows } from '../lib/savedWindows';

interface SavedWindowsResult {
  savedWindows: SavedWindow[];
  addWindow: (window: TargetWindow, name: string) => void;
  renameWindow: (id: string, name: string) => void;
  deleteWindow: (id: string) => void;
  moveWindow: (id: string, toIndex: number) => void;
}

export function useSavedWindows(): SavedWindowsResult {
  const { createId } = useServices();
  const savedWindows = useSettings((settings) => settings.savedWindows);
  const activeWindow = useSettings((settings) => settings.activeWindow);
  const updateSettings = useUpdateSettings();
  const isRunning = useLiveRun((state) => state.liveRun !== null);

  /** Also updates the active window's name, except in a run, where that would edit its window. */
  function storeWindows(windows: SavedWindow[]): void {
    const previousName = findSavedWindow(savedWindows, activeWindow)?.name;
    const name = findSavedWindow(windows, activeWindow)?.name;
    updateSettings({
      savedWindows: windows,
      activeWindow: isRunning || name === previousName ? undefined : { ...activeWindow, name },
    });
  }

  return {
    savedWindows,
    addWindow(window, name) {
      const createdAt = new Date().toISOString();
      const sortIndex = getNextSortIndex(savedWindows);
      storeWindows([...savedWindows, { ...window, id: createId(), name, createdAt, sortIndex }]);
    },
    renameWindow(id, name) {
      storeWindows(savedWindows.map((window) => (window.id === id ? { ...window, name } : window)));
    },
    deleteWindow(id) {
      storeWindows(savedWindows.filter((window) => window.id !== id));
    },
    moveWindow(id, toIndex) {
      updateSettings({ savedWindows: reorderSavedWindows(savedWindows, id, toIndex) });
    },
  };
}
