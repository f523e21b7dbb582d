import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/shared/ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="sign-direction"
        title="Page not found"
        message="That link doesn’t lead anywhere in Holdpace."
        action={{ label: 'Go to Run', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
