import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { useApplyWindow } from '@/features/live-run';
import { useSettings } from '@/features/settings';
import { findWindowError, type TargetWindow } from '@/shared/model';

interface InvalidDraft {
  window: TargetWindow;
  /** The active window when the draft was made. The draft expires when that changes. */
  baseWindow: TargetWindow;
}

interface ActiveWindowDraft {
  window: TargetWindow;
  changeWindow: (window: TargetWindow) => void;
  confirmationDialog: ReactNode;
}

/** Applies a valid window at once. An invalid one stays on screen and is never stored or sent. */
export function useActiveWindowDraft(): ActiveWindowDraft {
  const activeWindow = useSettings((settings) => settings.activeWindow);
  const { applyWindow, confirmationDialog } = useApplyWindow();
  const [draft, setDraft] = useState<InvalidDraft | null>(null);

  useFocusEffect(useCallback(() => () => setDraft(null), []));

  function changeWindow(window: TargetWindow): void {
    if (findWindowError(window)) {
      setDraft({ window, baseWindow: activeWindow });
    } else {
      setDraft(null);
      applyWindow(window);
    }
  }

  const window = draft?.baseWindow === activeWindow ? draft.window : activeWindow;
  return { window, changeWindow, confirmationDialog };
}
