import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors, useHasLargeText } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_LARGE_TEXT_COLUMN_COUNT = 3;

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Shown above a smaller label. */
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label, for the end of a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const hasTwoRows = useHasLargeText() && options.length > MAX_LARGE_TEXT_COLUMN_COUNT;
  const widthStyle = hasTwoRows ? styles.halfWidth : styles.equalWidth;

  function selectValue(selectedValue: Value): void {
    if (selectedValue === value) return;
    void selectionAsync();
    onChange(selectedValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, hasTwoRows && styles.wrapped, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, !isCompact && widthStyle]}
          >
            <View
              style={[
                styles.highlight,
                isCompact && styles.compactHighlight,
                option.icon && styles.iconHighlight,
                isSelected && { backgroundColor: colors.selectedSegment },
              ]}
            >
              {option.icon && <Icon name={option.icon} color={color} size={18} />}
              <AppText variant={option.icon ? 'axis' : 'label'} color={color} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderRadius: RADIUS.md },
  wrapped: { flexWrap: 'wrap' },
  segment: { padding: 3 },
  equalWidth: { flex: 1 },
  halfWidth: { width: '50%' },
  highlight: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  compactHighlight: { minWidth: 54, paddingHorizontal: SPACING.md },
  iconHighlight: { paddingHorizontal: SPACING.s, paddingVertical: SPACING.s },
});
