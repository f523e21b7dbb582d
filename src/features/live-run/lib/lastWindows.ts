import { getDefaultWindow, type TargetWindow } from '@/shared/model';

type WindowType = Pick<TargetWindow, 'metric' | 'mode'>;

function hasType(window: TargetWindow, { metric, mode }: WindowType): boolean {
  return window.metric === metric && window.mode === mode;
}

/** Returns the last window of this metric and mode, or else the default one. */
export function getLastWindow(lastWindows: TargetWindow[], type: WindowType): TargetWindow {
  const lastWindow = lastWindows.find((window) => hasType(window, type));
  return lastWindow ?? getDefaultWindow(type.metric, type.mode);
}

/** Returns `lastWindows` with `window` as the entry for its metric and mode. */
export function replaceLastWindow(
  lastWindows: TargetWindow[],
  window: TargetWindow
): TargetWindow[] {
  return [...lastWindows.filter((lastWindow) => !hasType(lastWindow, window)), window];
}
