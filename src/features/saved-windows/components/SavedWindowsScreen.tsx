import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApplyWindow } from '@/features/live-run';
import { useSettings } from '@/features/settings';
import { PairingBanner, useIsReadOnly } from '@/features/watch-sync';
import { formatWindow } from '@/shared/format';
import { BackHeader, EmptyState, ItemOptionsDialog, navigateBack, Screen } from '@/shared/ui';
import { SPACING } from '@/theme';

import { useSavedWindows } from '../hooks/useSavedWindows';
import { findSavedWindow } from '../lib/savedWindows';
import { ReorderableList } from './ReorderableList';
import { SavedWindowRow } from './SavedWindowRow';

export function SavedWindowsScreen(): ReactElement {
  const { savedWindows, renameWindow, deleteWindow, moveWindow } = useSavedWindows();
  const { applyWindow, confirmationDialog } = useApplyWindow();
  const activeWindow = useSettings((settings) => settings.activeWindow);
  const units = useSettings((settings) => settings.units);
  const isReadOnly = useIsReadOnly();
  const insets = useSafeAreaInsets();
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedWindow = savedWindows.find(({ id }) => id === editedId);
  const activeId = findSavedWindow(savedWindows, activeWindow)?.id;

  return (
    <Screen header={<BackHeader title="Saved windows" />} isScrollable={false}>
      <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
        <PairingBanner />
        {savedWindows.length === 0 ? (
          <EmptyState
            icon="bookmark-outline"
            title="No saved windows yet"
            message="Save the windows you run often. They appear here and on your watch."
            action={{ label: 'Set a window', onPress: navigateBack }}
          />
        ) : (
          <ReorderableList
            items={savedWindows}
            isDisabled={isReadOnly}
            onMove={moveWindow}
            renderItem={(window, index) => (
              <SavedWindowRow
                window={window}
                index={index}
                rowCount={savedWindows.length}
                isActive={window.id === activeId}
                isReadOnly={isReadOnly}
                onApply={() => applyWindow(window, navigateBack)}
                onMove={(toIndex) => moveWindow(window.id, toIndex)}
                onOpenOptions={() => setEditedId(window.id)}
              />
            )}
          />
        )}
      </View>
      {editedWindow && (
        <ItemOptionsDialog
          noun="window"
          name={editedWindow.name}
          defaultName={formatWindow(editedWindow, units)}
          onRename={(name) => renameWindow(editedWindow.id, name)}
          onDelete={() => deleteWindow(editedWindow.id)}
          onClose={() => setEditedId(null)}
        />
      )}
      {confirmationDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
