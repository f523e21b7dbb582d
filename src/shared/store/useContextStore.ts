import { useContext, type Context } from 'react';
import { useStore, type StoreApi } from 'zustand';

/** Subscribes to the part that `selector` returns of the store that `context` provides. */
export function useContextStore<State, Selected>(
  context: Context<StoreApi<State> | null>,
  selector: (state: State) => Selected
): Selected {
  const store = useContext(context);
  if (!store) throw new Error('A store hook requires a StoreProviders ancestor');
  return useStore(store, selector);
}
