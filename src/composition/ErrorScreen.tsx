import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/shared/ui';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        isWarning
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved runs and settings are safe, and a run on your watch keeps going."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
