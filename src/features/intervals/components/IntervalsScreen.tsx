import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PairingBanner, useIsReadOnly } from '@/features/watch-sync';
import { Button, EmptyState, ItemOptionsDialog, Screen, TabHeader } from '@/shared/ui';
import { SPACING } from '@/theme';

import { useIntervalPlans } from '../hooks/useIntervalPlans';
import { DEFAULT_PLAN_NAME } from '../lib/planTemplates';
import { PlanCard } from './PlanCard';
import { TemplateList } from './TemplateList';

function openNewPlan(): void {
  router.navigate('/interval-plans/new');
}

export function IntervalsScreen(): ReactElement {
  const { plans, savePlan, deletePlan } = useIntervalPlans();
  const isReadOnly = useIsReadOnly();
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedPlan = plans.find(({ id }) => id === editedId);

  const newButton = (
    <Button
      label="New workout"
      variant="text"
      icon="plus"
      isDisabled={isReadOnly}
      onPress={openNewPlan}
    />
  );
  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={<TabHeader title="Intervals" trailing={newButton} />}
    >
      <FlatList
        data={plans}
        renderItem={({ item }) => (
          <PlanCard plan={item} onOpenOptions={() => setEditedId(item.id)} />
        )}
        ListHeaderComponent={isReadOnly ? PairingBanner : null}
        ListEmptyComponent={
          <EmptyState
            icon="timer-outline"
            title="No workouts yet"
            message="Run hard, recover, repeat. Your watch taps you through every step."
          />
        }
        ListFooterComponent={TemplateList}
        contentContainerStyle={styles.content}
      />
      {editedPlan && (
        <ItemOptionsDialog
          noun="workout"
          name={editedPlan.name}
          defaultName={DEFAULT_PLAN_NAME}
          onRename={(name) => savePlan({ ...editedPlan, name })}
          onDelete={() => deletePlan(editedPlan.id)}
          onClose={() => setEditedId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
