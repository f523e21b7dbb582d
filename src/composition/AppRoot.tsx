import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/services';

import { AppProviders } from './AppProviders';

const routes = require.context('../app');

/** Jest cannot import `require.context`, so everything else is in AppProviders. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
