import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Services } from '@/services';

import { StoreProviders } from './StoreProviders';
import { useAppFonts } from './useAppFonts';
import { useAppStores } from './useAppStores';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Renders nothing, behind the splash screen, until the fonts and settings are loaded. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const areFontsLoaded = useAppFonts();
  const stores = useAppStores(services);
  const isReady = areFontsLoaded && stores !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <StoreProviders services={services} stores={stores}>
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </StoreProviders>
  );
}
