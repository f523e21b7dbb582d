import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/ui';
import { RADIUS, SPACING, useColors } from '@/theme';

const BAR_HEIGHTS = [36, 48, 42, 58, 32, 52, 60, 66, 40, 62, 70, 50];
const ROW_COUNT = 3;

/** The outline of the chart and the first week, shown until the first runs are read. */
export function HistorySkeleton(): ReactElement {
  const fill = { backgroundColor: useColors().fill };
  return (
    <View accessible role="progressbar" aria-label="Loading runs">
      <Card>
        <View style={[styles.title, fill]} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, fill, { height }]} />
          ))}
        </View>
        <View style={[styles.caption, fill]} />
      </Card>
      <View style={styles.weekHeader}>
        <View style={[styles.title, fill]} />
        <View style={[styles.caption, fill]} />
      </View>
      <Card style={styles.rows}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.ring, fill]} />
            <View style={styles.rowText}>
              <View style={[styles.title, fill]} />
              <View style={[styles.caption, fill]} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { width: 104, height: 15, borderRadius: RADIUS.pill },
  caption: { width: 164, height: 11, borderRadius: RADIUS.pill },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  bar: { flex: 1, borderRadius: SPACING.s },
  weekHeader: { gap: SPACING.sm, margin: SPACING.xs, paddingVertical: SPACING.md },
  rows: { gap: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  ring: { width: 48, height: 48, borderRadius: RADIUS.pill },
  rowText: { gap: SPACING.sm },
});
