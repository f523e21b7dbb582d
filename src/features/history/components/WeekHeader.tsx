import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatDistance, formatHoursAndMinutes } from '@/shared/format';
import type { Units } from '@/shared/model';
import { AppText } from '@/shared/ui';
import { SPACING } from '@/theme';

import type { Week } from '../lib/weeks';

interface WeekHeaderProps {
  week: Week;
  title: string;
  units: Units;
}

export function WeekHeader({ week, title, units }: WeekHeaderProps): ReactElement {
  const totals = [
    formatCount(week.runs.length, 'run'),
    formatDistance(week.distanceM, units, 1),
    formatHoursAndMinutes(week.durationS),
  ];
  return (
    <View accessible role="heading" style={styles.header}>
      <View style={styles.titleRow}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="captionBold" color="inRangeText">
          {formatHoursAndMinutes(week.secondsInWindow)} in window
        </AppText>
      </View>
      <AppText variant="caption" color="textCaption">
        {totals.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
