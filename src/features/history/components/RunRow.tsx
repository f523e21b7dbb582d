import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  formatDistance,
  formatDuration,
  formatPercentInWindow,
  MISSING_VALUE,
} from '@/shared/format';
import type { RunSummary, Units } from '@/shared/model';
import { AppText, Divider } from '@/shared/ui';
import { RADIUS, SPACING } from '@/theme';

import { formatRunTarget } from '../lib/formatRunTarget';
import { PercentRing } from './PercentRing';
import { SwipeToDelete } from './SwipeToDelete';

interface RunRowProps {
  run: RunSummary;
  dateLabel: string;
  units: Units;
  /** The first and last rows of a week have the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  onSwipeStart: (row: SwipeableMethods | null) => void;
  onDeleteRequest: (run: RunSummary) => void;
}

export const RunRow = memo(function RunRow(props: RunRowProps): ReactElement {
  const { run, dateLabel, units, isFirst, isLast, onSwipeStart, onDeleteRequest } = props;
  const distance = run.distanceM === 0 ? MISSING_VALUE : formatDistance(run.distanceM, units);
  const duration = formatDuration(run.durationS);
  const target = formatRunTarget(run, units);
  const percentInWindow = `${formatPercentInWindow(run)} in window`;

  return (
    <View style={[styles.container, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <SwipeToDelete
        label={[dateLabel, distance, duration, percentInWindow, target].join(', ')}
        onPress={() => router.navigate(`/runs/${run.runId}`)}
        onSwipeStart={onSwipeStart}
        onDeleteRequest={() => onDeleteRequest(run)}
        style={styles.row}
      >
        <PercentRing run={run} size="small" />
        <View style={styles.description}>
          <AppText variant="bodyBold">{dateLabel}</AppText>
          <AppText variant="caption" color="textCaption">
            {target}
          </AppText>
        </View>
        <View style={styles.totals}>
          <AppText variant="bodyBold">{distance}</AppText>
          <AppText variant="caption" color="textCaption">
            {duration}
          </AppText>
        </View>
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  description: { flex: 1 },
  totals: { alignItems: 'flex-end' },
});
