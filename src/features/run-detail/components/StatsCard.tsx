import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatAveragePace,
  formatDistanceValue,
  formatDuration,
  MISSING_VALUE,
} from '@/shared/format';
import type { RunSummary, Units } from '@/shared/model';
import { AppText, Card } from '@/shared/ui';
import { SPACING, useHasLargeText } from '@/theme';

export function StatsCard({ run, units }: { run: RunSummary; units: Units }): ReactElement {
  const hasTwoRows = useHasLargeText();
  const distance = run.distanceM === 0 ? MISSING_VALUE : formatDistanceValue(run.distanceM, units);
  const stats = [
    { value: distance, label: units },
    { value: formatDuration(run.durationS), label: 'Duration' },
    { value: formatAveragePace(run, units), label: `Avg pace /${units}` },
    { value: String(Math.round(run.activeKcal)), label: 'Active kcal' },
  ];
  return (
    <Card style={styles.card}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={hasTwoRows && styles.halfWidth}>
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="textCaption">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  halfWidth: { width: '48%' },
});
