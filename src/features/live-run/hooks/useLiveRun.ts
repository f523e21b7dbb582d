import { createContext } from 'react';

import { useContextStore } from '@/shared/store/useContextStore';

import type { LiveRunState, LiveRunStore } from '../stores/createLiveRunStore';

export const LiveRunContext = createContext<LiveRunStore | null>(null);

export function useLiveRun<Selected>(selector: (state: LiveRunState) => Selected): Selected {
  return useContextStore(LiveRunContext, selector);
}
