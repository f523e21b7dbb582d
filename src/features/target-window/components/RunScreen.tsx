import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveRunCard, StartControls, useLiveRun } from '@/features/live-run';
import { SavedWindowChips, SaveWindowButton } from '@/features/saved-windows';
import { usePreferences } from '@/features/settings';
import { PairingBanner, SyncBadge, useIsReadOnly } from '@/features/watch-sync';
import { findWindowError } from '@/shared/model';
import { Button, Screen, SectionLabel, TabHeader } from '@/shared/ui';
import { SPACING } from '@/theme';

import { useActiveWindowDraft } from '../hooks/useActiveWindowDraft';
import { WindowEditor } from './WindowEditor';

export function RunScreen(): ReactElement {
  const { window, changeWindow, confirmationDialog } = useActiveWindowDraft();
  const lastWindows = usePreferences((preferences) => preferences.lastWindows);
  const stepLabel = useLiveRun(({ liveRun }) => liveRun?.stepLabel);
  const hasCues = useLiveRun(({ liveRun }) => liveRun?.window !== undefined);
  const isReadOnly = useIsReadOnly();
  const canUseWindow = !isReadOnly && findWindowError(window) === null;

  return (
    <Screen
      hasTabBar
      header={<TabHeader title="Run" trailing={<SyncBadge />} />}
      footer={<StartControls isDisabled={!canUseWindow} />}
    >
      <PairingBanner />
      <LiveRunCard />
      {stepLabel !== undefined && (
        <SectionLabel>
          {hasCues
            ? `Target for ${stepLabel}`
            : `${stepLabel} has no cues. Set a target to add them.`}
        </SectionLabel>
      )}
      <WindowEditor
        // A step change cancels a drag, which would otherwise apply to the next step.
        key={stepLabel}
        window={window}
        lastWindows={lastWindows}
        isDisabled={isReadOnly}
        onChange={changeWindow}
      />
      <View style={styles.actions}>
        <SaveWindowButton window={window} isDisabled={!canUseWindow} style={styles.action} />
        <Button
          label="Zones from age"
          variant="card"
          icon="heart-pulse"
          onPress={() => router.navigate('/zones')}
          style={styles.action}
        />
      </View>
      <SavedWindowChips window={window} onSelect={changeWindow} />
      {confirmationDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
