import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsReadOnly } from '@/features/watch-sync';
import { AppText, Card, Touchable } from '@/shared/ui';
import { SPACING, useColors } from '@/theme';

import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { DisplayPreview, PREVIEW_RADIUS } from './DisplayPreview';

const DISPLAYS = [
  { display: 'color', label: 'Color Field' },
  { display: 'ring', label: 'Tick Ring' },
  { display: 'tuner', label: 'Tuner' },
] as const;

export function DisplayPicker(): ReactElement {
  const colors = useColors();
  const displayDefault = useSettings((settings) => settings.displayDefault);
  const updateSettings = useUpdateSettings();
  const isReadOnly = useIsReadOnly();

  return (
    <Card role="radiogroup" aria-label="Watch display" style={styles.card}>
      {DISPLAYS.map(({ display, label }) => {
        const isSelected = display === displayDefault;
        return (
          <Touchable
            key={display}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            disabled={isReadOnly}
            onPress={() => updateSettings({ displayDefault: display })}
            style={styles.option}
          >
            <View style={[styles.outline, isSelected && { borderColor: colors.primary }]}>
              <DisplayPreview display={display} />
            </View>
            <AppText
              variant="captionBold"
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACING.md },
  option: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  outline: {
    padding: SPACING.xxs,
    borderWidth: SPACING.xxs,
    borderColor: 'transparent',
    borderRadius: PREVIEW_RADIUS + 2 * SPACING.xxs,
  },
});
