import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useSettings } from '@/features/settings';
import { useIsReadOnly } from '@/features/watch-sync';
import { formatWindow, METRIC_LABELS } from '@/shared/format';
import type { SavedWindow, TargetWindow } from '@/shared/model';
import { AppText, Icon, ListCard, ListRow, SectionHeader, Touchable } from '@/shared/ui';
import { RADIUS, SPACING, useColors } from '@/theme';

import { findSavedWindow } from '../lib/savedWindows';

interface ChipProps {
  window: SavedWindow;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ window, isSelected, onPress }: ChipProps): ReactElement {
  const colors = useColors();
  const units = useSettings((settings) => settings.units);
  const isReadOnly = useIsReadOnly();
  const bounds = formatWindow(window, units);
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={isReadOnly}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[isSelected ? 'inRangeBackground' : 'card'] }]}
    >
      <AppText variant="bodyBold" color={isSelected ? 'inRangeText' : 'textPrimary'}>
        {window.name}
      </AppText>
      <AppText variant="caption" color={isSelected ? 'inRangeText' : 'textCaption'}>
        {window.name === bounds ? METRIC_LABELS[window.metric] : bounds}
      </AppText>
    </Touchable>
  );
}

interface SavedWindowChipsProps {
  /** The window on screen, whose chip is highlighted. */
  window: TargetWindow;
  onSelect: (window: TargetWindow) => void;
}

export function SavedWindowChips({ window, onSelect }: SavedWindowChipsProps): ReactElement {
  const savedWindows = useSettings((settings) => settings.savedWindows);
  const selectedId = findSavedWindow(savedWindows, window)?.id;

  return (
    <>
      <SectionHeader
        title="Saved windows"
        action={{ label: 'See all', onPress: () => router.navigate('/saved-windows') }}
      />
      {savedWindows.length === 0 ? (
        <ListCard>
          <ListRow
            title="No saved windows yet"
            subtitle="Tap Save window to keep this one."
            leading={<Icon name="bookmark-outline" color="textCaption" size={24} />}
          />
        </ListCard>
      ) : (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={savedWindows}
          renderItem={({ item }) => (
            <Chip
              window={item}
              isSelected={item.id === selectedId}
              onPress={() => onSelect(item)}
            />
          )}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, past its padding.
  list: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  listContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    maxWidth: 280,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
  },
});
