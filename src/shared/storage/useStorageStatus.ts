import { createContext } from 'react';

import { useContextStore } from '@/shared/store/useContextStore';

import type { StorageStatus, StorageStatusStore } from './createStorageStatusStore';

export const StorageStatusContext = createContext<StorageStatusStore | null>(null);

export function useStorageStatus<Selected>(
  selector: (status: StorageStatus) => Selected
): Selected {
  return useContextStore(StorageStatusContext, selector);
}
