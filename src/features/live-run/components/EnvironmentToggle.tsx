import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RunEnvironment } from '@/shared/model';
import { AppText, Icon, Touchable, type IconName } from '@/shared/ui';
import { RADIUS, SPACING, useColors } from '@/theme';

const INSET = 3;

const OPTIONS: { value: RunEnvironment; label: string; icon: IconName }[] = [
  { value: 'outdoor', label: 'Outdoor', icon: 'pine-tree' },
  { value: 'indoor', label: 'Indoor', icon: 'home-variant' },
];

interface EnvironmentToggleProps {
  environment: RunEnvironment;
  isDisabled: boolean;
  onChange: (environment: RunEnvironment) => void;
}

export function EnvironmentToggle({
  environment,
  isDisabled,
  onChange,
}: EnvironmentToggleProps): ReactElement {
  const colors = useColors();

  function selectEnvironment(value: RunEnvironment): void {
    void selectionAsync();
    onChange(value);
  }

  return (
    <View
      role="radiogroup"
      aria-label="Where you run"
      style={[styles.toggle, { backgroundColor: colors.fill }]}
    >
      {OPTIONS.map(({ value, label, icon }) => {
        const isSelected = value === environment;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => selectEnvironment(value)}
            style={[styles.option, isSelected && { backgroundColor: colors.selectedSegment }]}
          >
            <Icon name={icon} color={color} size={18} />
            <AppText variant="axis" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', padding: INSET, borderRadius: RADIUS.lg },
  option: {
    minWidth: 58,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.s,
    borderRadius: RADIUS.lg - INSET,
  },
});
