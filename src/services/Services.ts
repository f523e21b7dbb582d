import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { HealthStore } from './HealthStore';
import type { Notifier } from './Notifier';
import type { WatchLink } from './WatchLink';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet'
>;

/** Everything that an entry point passes to the app. */
export interface Services {
  healthStore: HealthStore;
  watchLink: WatchLink;
  notifier: Notifier;
  storage: KeyValueStorage;
  createId(): string;
}
