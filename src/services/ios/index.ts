import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { healthModule } from '../../../modules/holdpace-health';
import { watchLinkModule } from '../../../modules/holdpace-watch-link';
import type { Services } from '../Services';
import { createHealthStore } from './createHealthStore';
import { createNotifier } from './createNotifier';
import { createWatchLink } from './createWatchLink';

export function createIosServices(): Services {
  return {
    healthStore: createHealthStore(healthModule),
    watchLink: createWatchLink(watchLinkModule, healthModule),
    notifier: createNotifier(),
    storage: AsyncStorage,
    createId: randomUUID,
  };
}
