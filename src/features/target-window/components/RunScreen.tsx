import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveRunCard, StartControls } from '@/features/live-run';
import { SavedWindowChips, SaveWindowButton } from '@/features/saved-windows';
import { usePreferences } from '@/features/settings';
import { PairingBanner, SyncBadge, useIsReadOnly } from '@/features/watch-sync';
import { findWindowError } from '@/shared/model';
import { Button, Screen, TabHeader } from '@/shared/ui';
import { SPACING } from '@/theme';

import { useActiveWindowDraft } from '../hooks/useActiveWindowDraft';
import { WindowEditor } from './WindowEditor';

export function RunScreen(): ReactElement {
  const { window, changeWindow, confirmationDialog } = useActiveWindowDraft();
  const lastWindows = usePreferences((preferences) => preferences.lastWindows);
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
      <WindowEditor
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
