import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { useApplyWindow, useCurrentWindow } from '@/features/live-run';
import { findSavedWindow } from '@/features/saved-windows';
import { useSettings } from '@/features/settings';
import { findWindowError, type TargetWindow } from '@/shared/model';

interface InvalidDraft {
  window: TargetWindow;
  /** The current window when the draft was made. The draft expires when that changes. */
  baseWindow: TargetWindow;
}

interface ActiveWindowDraft {
  window: TargetWindow;
  changeWindow: (window: TargetWindow) => void;
  confirmationDialog: ReactNode;
}

/** Applies a valid window at once. An invalid one stays on screen and is never stored or sent. */
export function useActiveWindowDraft(): ActiveWindowDraft {
  const currentWindow = useCurrentWindow();
  const savedWindows = useSettings((settings) => settings.savedWindows);
  const { applyWindow, confirmationDialog } = useApplyWindow();
  const [draft, setDraft] = useState<InvalidDraft | null>(null);

  // Leaving the screen discards the draft.
  useFocusEffect(useCallback(() => () => setDraft(null), []));

  function changeWindow(window: TargetWindow): void {
    if (findWindowError(window)) {
      setDraft({ window, baseWindow: currentWindow });
    } else {
      setDraft(null);
      // A restored window can carry the name of a saved window that was renamed or deleted since.
      applyWindow({ ...window, name: findSavedWindow(savedWindows, window)?.name });
    }
  }

  const window = draft?.baseWindow === currentWindow ? draft.window : currentWindow;
  return { window, changeWindow, confirmationDialog };
}
