import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZONE_NAMES } from '@/shared/format';
import { AppText } from '@/shared/ui';
import { SPACING, ZONE_COLORS, useFontScale } from '@/theme';

import type { ZoneTotals } from '../lib/zoneTotals';

const VALUE_WIDTH = 66;

interface ZoneBreakdownProps {
  totals: ZoneTotals;
  /** The text at the end of each zone's row. */
  values: string[];
}

/** A bar of the time in each zone, above one row a zone. */
export function ZoneBreakdown({ totals, values }: ZoneBreakdownProps): ReactElement {
  const { zoneBounds, zoneSeconds } = totals;
  const ranges = ZONE_NAMES.map((_, index) => `${zoneBounds[index]}–${zoneBounds[index + 1]} bpm`);
  const valueStyle = { minWidth: VALUE_WIDTH * useFontScale() };
  return (
    <>
      <View style={styles.bar}>
        {zoneSeconds.map(
          (seconds, index) =>
            seconds > 0 && (
              <View
                key={index}
                style={[styles.segment, { flexGrow: seconds, backgroundColor: ZONE_COLORS[index] }]}
              />
            )
        )}
      </View>
      <View style={styles.rows}>
        {ZONE_NAMES.map((name, index) => (
          <View
            key={name}
            accessible
            aria-label={`Z${index + 1} ${name}, ${ranges[index]}, ${values[index]}`}
            style={styles.row}
          >
            <View style={[styles.swatch, { backgroundColor: ZONE_COLORS[index] }]} />
            <AppText variant="bodyBold">Z{index + 1}</AppText>
            <View style={styles.description}>
              <AppText color="textSecondary">{name}</AppText>
              <AppText variant="caption" color="textCaption">
                {ranges[index]}
              </AppText>
            </View>
            <AppText variant="bodyBold" align="right" style={valueStyle}>
              {values[index]}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xxs, height: 14 },
  segment: { minWidth: 3, borderRadius: SPACING.xs },
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
