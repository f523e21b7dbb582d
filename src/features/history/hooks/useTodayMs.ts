import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the start of the current day. Updates when the app returns to the foreground. */
export function useTodayMs(): number {
  return useSyncExternalStore(subscribeToAppState, () => startOfToday().getTime());
}
