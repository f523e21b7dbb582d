import { Canvas, Group, Path, RoundedRect } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ChartReadout, ScrubArea, XAxis, YAxis } from '@/shared/charts';
import type { Metric, SampleState, Units } from '@/shared/model';
import { SPACING, TEXT_STYLES, useColors, useFontScale, type ColorName } from '@/theme';

import { computeChartLayout, type ChartLayout } from '../lib/chartLayout';
import type { ChartSeries } from '../lib/chartSeries';
import { ChartNotice, type ChartNoticeProps } from './ChartNotice';

const PLOT_HEIGHT = 168;
const VALUE_AXIS_WIDTH = 34;
const LINE_WIDTH = 2;
const BAND_RADIUS = 4;
export const CHART_HEIGHT = PLOT_HEIGHT + SPACING.s + TEXT_STYLES.axis.lineHeight;

const STATE_COLORS: Record<SampleState, ColorName> = {
  in: 'inRangeMark',
  above: 'tooHighMark',
  below: 'tooLowMark',
};

const NO_VALUES_NOTICES: Record<Metric, ChartNoticeProps> = {
  hr: {
    icon: 'heart-off-outline',
    title: 'No heart rate was recorded',
    message: 'Wear your watch snugly, just above the wrist bone, and allow it to read heart rate.',
  },
  pace: {
    icon: 'map-marker-off-outline',
    title: 'No pace was recorded',
    message: 'Your watch had no GPS signal. Pace needs open sky and location access.',
  },
};

function ChartDrawing({ layout, width }: { layout: ChartLayout; width: number }): ReactElement {
  const colors = useColors();
  const { bands, lines } = layout;
  return (
    <View style={styles.drawing}>
      <Canvas style={{ width: width + 2 * LINE_WIDTH, height: PLOT_HEIGHT + 2 * LINE_WIDTH }}>
        <Group transform={[{ translate: [LINE_WIDTH, LINE_WIDTH] }]}>
          {bands.map((band, index) => (
            <RoundedRect key={index} {...band} r={BAND_RADIUS} color={colors.inRangeBackground} />
          ))}
          {lines.map(({ state, path }) => (
            <Path
              key={String(state)}
              path={path}
              color={colors[state === null ? 'textCaption' : STATE_COLORS[state]]}
              style="stroke"
              strokeWidth={LINE_WIDTH}
              strokeCap="round"
              strokeJoin="round"
            />
          ))}
        </Group>
      </Canvas>
    </View>
  );
}

interface RunChartProps {
  series: ChartSeries;
  units: Units;
  width: number;
}

export function RunChart({ series, units, width }: RunChartProps): ReactElement {
  const touchX = useSharedValue<number | null>(null);
  const plotWidth = width - VALUE_AXIS_WIDTH * useFontScale();
  const layout = useMemo(
    () => computeChartLayout(series, { width: plotWidth, height: PLOT_HEIGHT }, units),
    [series, plotWidth, units]
  );

  if (!layout) return <ChartNotice {...NO_VALUES_NOTICES[series.metric]} />;
  return (
    <View accessible role="img" aria-label={layout.summary}>
      <ScrubArea touchX={touchX} style={styles.plot}>
        <ChartDrawing layout={layout} width={plotWidth} />
        <YAxis ticks={layout.valueTicks} />
        <ChartReadout points={layout.readoutPoints} touchX={touchX} width={width} />
      </ScrubArea>
      <XAxis ticks={layout.timeTicks} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  // The canvas extends beyond the plot, so that a line along the plot's edge is not clipped.
  drawing: { position: 'absolute', top: -LINE_WIDTH, left: -LINE_WIDTH, pointerEvents: 'none' },
});
