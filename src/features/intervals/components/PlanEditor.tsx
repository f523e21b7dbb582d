import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { SlideInRight, SlideOutRight } from 'react-native-reanimated';

import { LiveRunCard, StartControls } from '@/features/live-run';
import { PairingBanner, useIsReadOnly } from '@/features/watch-sync';
import type { IntervalPlan } from '@/shared/model';
import { BackHeader, Banner, Button, navigateBack, Screen } from '@/shared/ui';

import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useIntervalPlans } from '../hooks/useIntervalPlans';
import type { StepPath } from '../lib/planEdits';
import { findLimitError } from '../lib/planLimits';
import { BlockListEditor } from './BlockListEditor';
import { PlanOverview } from './PlanOverview';
import { StepEditor } from './StepEditor';

/** Edits a draft of `initialPlan`. Both Save and Start on Watch store it. */
export function PlanEditor({ initialPlan }: { initialPlan: IntervalPlan }): ReactElement {
  const { plans, savePlan } = useIntervalPlans();
  const isReadOnly = useIsReadOnly();
  const [plan, setPlan] = useState(initialPlan);
  const [hasChanges, setHasChanges] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const [editedPath, setEditedPath] = useState<StepPath | null>(null);
  const discardDialog = useDiscardConfirmation(hasChanges && !editedPath);
  const limitError = findLimitError(plan, plans);
  const canSave = !isReadOnly && !limitError && plan.blocks.length > 0;

  // Navigates after the render in which `hasChanges` is false, so that no question is asked.
  useEffect(() => {
    if (isClosing) navigateBack();
  }, [isClosing]);

  function editPlan(changes: Partial<IntervalPlan>): void {
    setPlan({ ...plan, ...changes });
    setHasChanges(true);
  }

  function storePlan(): void {
    savePlan(plan);
    setHasChanges(false);
  }

  function storeAndClose(): void {
    storePlan();
    setIsClosing(true);
  }

  const saveButton = (
    <Button label="Save" variant="text" isDisabled={!canSave} onPress={storeAndClose} />
  );
  const footer = (
    <>
      {limitError && <Banner variant="error" icon="alert-circle-outline" {...limitError} />}
      <StartControls plan={plan} isDisabled={!canSave} onStart={storePlan} />
    </>
  );
  return (
    <>
      <View aria-hidden={editedPath !== null} style={styles.plan}>
        <Screen header={<BackHeader title={plan.name} trailing={saveButton} />} footer={footer}>
          <PairingBanner />
          <LiveRunCard />
          <PlanOverview plan={plan} onRename={(name) => editPlan({ name })} />
          <BlockListEditor
            blocks={plan.blocks}
            onChange={(blocks) => editPlan({ blocks })}
            onEditStep={setEditedPath}
          />
          {discardDialog}
        </Screen>
      </View>
      {editedPath && (
        <Animated.View
          entering={SlideInRight}
          exiting={SlideOutRight}
          style={StyleSheet.absoluteFill}
        >
          <StepEditor
            blocks={plan.blocks}
            path={editedPath}
            onChange={(blocks) => editPlan({ blocks })}
            onClose={() => setEditedPath(null)}
          />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1 },
});
