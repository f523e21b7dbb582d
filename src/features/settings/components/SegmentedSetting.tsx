import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsReadOnly } from '@/features/watch-sync';
import type { Settings } from '@/shared/model';
import { AppText, SegmentedControl, type SegmentOption } from '@/shared/ui';
import { SPACING } from '@/theme';

import { useSettings, useUpdateSettings } from '../hooks/useSettings';

type SettingName = 'units' | 'sensitivity' | 'warmUpMuteDurationS';

interface SegmentedSettingProps<Name extends SettingName> {
  name: Name;
  title: string;
  description?: string;
  options: SegmentOption<Settings[Name]>[];
}

export function SegmentedSetting<Name extends SettingName>({
  name,
  title,
  description,
  options,
}: SegmentedSettingProps<Name>): ReactElement {
  const value = useSettings((settings) => settings[name]);
  const updateSettings = useUpdateSettings();
  const isReadOnly = useIsReadOnly();

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText>{title}</AppText>
        <SegmentedControl
          label={title}
          options={options}
          value={value}
          isCompact
          isDisabled={isReadOnly}
          onChange={(newValue) => updateSettings({ [name]: newValue })}
        />
      </View>
      {description !== undefined && (
        <AppText variant="caption" color="textCaption" style={styles.description}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  description: { marginTop: SPACING.s, marginBottom: SPACING.xs },
});
