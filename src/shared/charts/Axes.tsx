import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui';
import { SPACING, TEXT_STYLES, useFontScale } from '@/theme';

import type { Tick } from './geometry';

/** Each label is centered in a box of this size, which is larger than any label. */
const LABEL_BOX_SIZE = 80;

function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <AppText variant="axis" color="textCaption" numberOfLines={1}>
      {label}
    </AppText>
  );
}

/** The labels below a plot. The one at position 0 starts there; the others are centered. */
export function XAxis({ ticks }: { ticks: Tick[] }): ReactElement {
  const height = TEXT_STYLES.axis.lineHeight * useFontScale();
  return (
    <View style={[styles.xAxis, { height }]}>
      {ticks.map(({ position, label }) => (
        <View key={position} style={position > 0 && [styles.xLabel, { left: position }]}>
          <AxisLabel label={label} />
        </View>
      ))}
    </View>
  );
}

/** The labels along the right edge of the parent. */
export function YAxis({ ticks }: { ticks: Tick[] }): ReactElement {
  return (
    <>
      {ticks.map(({ position, label }) => (
        <View key={position} style={[styles.yLabel, { top: position }]}>
          <AxisLabel label={label} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  xAxis: { marginTop: SPACING.s },
  xLabel: {
    position: 'absolute',
    width: LABEL_BOX_SIZE,
    marginLeft: -LABEL_BOX_SIZE / 2,
    alignItems: 'center',
  },
  yLabel: {
    position: 'absolute',
    right: 0,
    height: LABEL_BOX_SIZE,
    marginTop: -LABEL_BOX_SIZE / 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
