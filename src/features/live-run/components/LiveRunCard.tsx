import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/settings';
import {
  formatDistance,
  formatDuration,
  formatMetricUnit,
  formatMetricValue,
  formatPercentInWindow,
  MISSING_VALUE,
} from '@/shared/format';
import type { LiveRun, Units } from '@/shared/model';
import { AppText, Card, VerticalGradient } from '@/shared/ui';
import { COLOR_FIELD_GRADIENTS, SPACING } from '@/theme';

import { useLiveRun } from '../hooks/useLiveRun';

function formatTotals(liveRun: LiveRun, units: Units): string {
  const totals = [formatDuration(liveRun.durationS), formatDistance(liveRun.distanceM, units)];
  if (liveRun.stepLabel !== undefined) totals.unshift(liveRun.stepLabel);
  if (liveRun.secondsMoving > 0) totals.push(`${formatPercentInWindow(liveRun)} in window`);
  return totals.join(' · ');
}

/** Mirrors the watch's word, color and value. Renders nothing unless a run is in progress. */
export function LiveRunCard(): ReactElement | null {
  const liveRun = useLiveRun((state) => state.liveRun);
  const units = useSettings((settings) => settings.units);
  if (!liveRun) return null;

  const { cueState, statusLabel, displayedValue } = liveRun;
  const metric = liveRun.window?.metric ?? 'hr';
  return (
    <Card accessible testID="live-run" style={styles.card}>
      <VerticalGradient
        colors={COLOR_FIELD_GRADIENTS[!cueState || cueState === 'paused' ? 'neutral' : cueState]}
      />
      <View style={styles.status}>
        <AppText variant="title" color="textOnColor" style={styles.statusLabel}>
          {statusLabel}
        </AppText>
        <View style={styles.value}>
          <AppText variant="title" color="textOnColor">
            {displayedValue === undefined
              ? MISSING_VALUE
              : formatMetricValue(displayedValue, metric, units)}
          </AppText>
          <AppText variant="label" color="textOnColor">
            {formatMetricUnit(metric, units)}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="textOnColor">
        {formatTotals(liveRun, units)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  statusLabel: { fontSize: 24 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
