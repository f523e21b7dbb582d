import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/shared/ui';
import { RADIUS, SPACING, useColors } from '@/theme';

/** Replaces the start button during a run. */
export function RunningIndicator(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.indicator, { backgroundColor: colors.inRangeBackground }]}>
      <Icon name="watch" color="inRangeText" />
      <AppText role="status" variant="heading" color="inRangeText">
        Running on watch
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
  },
});
