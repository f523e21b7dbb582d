import { createContext } from 'react';

import type { Settings } from '@/shared/model';
import { useContextStore } from '@/shared/store/useContextStore';

import type { SettingsChanges } from '../lib/editSettings';
import type { SettingsStore } from '../stores/createSettingsStore';

export const SettingsContext = createContext<SettingsStore | null>(null);

export function useSettings<Selected>(selector: (settings: Settings) => Selected): Selected {
  return useContextStore(SettingsContext, (state) => selector(state.settings));
}

export function useUpdateSettings(): (changes: SettingsChanges) => void {
  return useContextStore(SettingsContext, (state) => state.updateSettings);
}
