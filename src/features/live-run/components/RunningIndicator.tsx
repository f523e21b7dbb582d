import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, useAnnouncement } from '@/shared/ui';
import { RADIUS, SPACING, useColors } from '@/theme';

const LABEL = 'Running on watch';

/** Replaces the start button during a run. */
export function RunningIndicator(): ReactElement {
  const colors = useColors();
  useAnnouncement(LABEL);
  return (
    <View style={[styles.indicator, { backgroundColor: colors.inRangeBackground }]}>
      <Icon name="watch" color="inRangeText" />
      <AppText variant="heading" color="inRangeText">
        {LABEL}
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
