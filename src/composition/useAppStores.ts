import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/services';
import type { Units } from '@/shared/model';

import { createAppStores, type AppStores } from './createAppStores';
import { handleForeground, startApp } from './startApp';

/** The regions that measure road distances in miles. */
const MILE_REGION_CODES: (string | null)[] = ['US', 'GB', 'LR', 'MM'];

function getLocaleUnits(): Units {
  return MILE_REGION_CODES.includes(getLocales()[0].regionCode) ? 'mi' : 'km';
}

/** Creates and starts the stores. Returns null until the first screen can be shown. */
export function useAppStores(services: Services): AppStores | null {
  const [readyStores, setReadyStores] = useState<AppStores | null>(null);

  useEffect(() => {
    const stores = createAppStores(services, {
      defaultUnits: getLocaleUnits(),
      isAppActive: () => AppState.currentState === 'active',
    });
    const { ready, stop } = startApp(stores);
    void ready.then(() => setReadyStores(stores));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground(stores);
    });

    return () => {
      subscription.remove();
      stop();
    };
  }, [services]);

  return readyStores;
}
