import { createContext } from 'react';

import { useContextStore } from '@/shared/store/useContextStore';

import type { PreferencesState, PreferencesStore } from '../stores/createPreferencesStore';

export const PreferencesContext = createContext<PreferencesStore | null>(null);

export function usePreferences<Selected>(
  selector: (state: PreferencesState) => Selected
): Selected {
  return useContextStore(PreferencesContext, selector);
}
