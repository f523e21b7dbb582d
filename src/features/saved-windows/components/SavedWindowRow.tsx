import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { useSettings } from '@/features/settings';
import { formatWindow, METRIC_LABELS } from '@/shared/format';
import type { SavedWindow } from '@/shared/model';
import { AppText, Icon, IconButton, Touchable } from '@/shared/ui';
import { RADIUS, SPACING, useColors, useHasLargeText } from '@/theme';

const METRIC_ICONS = { hr: 'heart-outline', pace: 'speedometer' } as const;

interface SavedWindowRowProps {
  window: SavedWindow;
  index: number;
  rowCount: number;
  isActive: boolean;
  isReadOnly: boolean;
  onApply: () => void;
  onMove: (toIndex: number) => void;
  onOpenOptions: () => void;
}

export function SavedWindowRow({
  window,
  index,
  rowCount,
  isActive,
  isReadOnly,
  onApply,
  onMove,
  onOpenOptions,
}: SavedWindowRowProps): ReactElement {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const units = useSettings((settings) => settings.units);
  const description = `${METRIC_LABELS[window.metric]} · ${formatWindow(window, units)}`;
  const moves = [
    { name: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { name: 'moveDown', label: 'Move down', toIndex: index + 1 },
  ].filter(({ toIndex }) => !isReadOnly && toIndex >= 0 && toIndex < rowCount);

  function performMove({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (!move) return;
    onMove(move.toIndex);
    AccessibilityInfo.announceForAccessibility(`Moved to ${move.toIndex + 1} of ${rowCount}`);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${window.name}, ${description}`}
        aria-selected={isActive}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={performMove}
        disabled={isReadOnly}
        onPress={onApply}
        style={styles.applyButton}
      >
        {!hasLargeText && (
          <View style={[styles.icon, { backgroundColor: colors.fill }]}>
            <Icon name={METRIC_ICONS[window.metric]} size={24} />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="bodyBold">{window.name}</AppText>
          <AppText variant="caption" color="textCaption">
            {description}
          </AppText>
        </View>
        {isActive && <Icon name="check" color="primary" size={24} />}
      </Touchable>
      {!isReadOnly && (
        <IconButton
          label={`Options for ${window.name}`}
          icon="dots-horizontal"
          onPress={onOpenOptions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', paddingRight: SPACING.sm },
  applyButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: { padding: SPACING.sm, borderRadius: RADIUS.md },
  text: { flex: 1, paddingVertical: SPACING.md },
});
