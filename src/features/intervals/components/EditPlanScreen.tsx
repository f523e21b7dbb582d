import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useSettings } from '@/features/settings';
import { BackHeader, EmptyState, Screen } from '@/shared/ui';

import { PlanEditor } from './PlanEditor';

export function EditPlanScreen(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const plan = useSettings(({ intervalPlans }) => intervalPlans.find(({ id }) => id === planId));
  if (plan) return <PlanEditor key={plan.id} initialPlan={plan} />;

  return (
    <Screen header={<BackHeader title="Workout" />}>
      <EmptyState
        icon="timer-off-outline"
        title="Workout not found"
        message="It may have been deleted."
        action={{ label: 'See your workouts', onPress: () => router.dismissTo('/intervals') }}
      />
    </Screen>
  );
}
