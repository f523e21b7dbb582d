import { createContext } from 'react';

import { useContextStore } from '@/shared/store/useContextStore';

import type { HistoryState, HistoryStore } from '../stores/createHistoryStore';

export const HistoryContext = createContext<HistoryStore | null>(null);

export function useHistory<Selected>(selector: (state: HistoryState) => Selected): Selected {
  return useContextStore(HistoryContext, selector);
}
