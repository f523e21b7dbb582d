import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePreferences } from '@/features/settings';
import { EmptyState, Screen } from '@/shared/ui';

export function NotFoundScreen(): ReactElement {
  const hasCompletedOnboarding = usePreferences((state) => state.hasCompletedOnboarding);
  if (!hasCompletedOnboarding) return <Redirect href="/onboarding" />;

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
