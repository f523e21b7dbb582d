import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createScale, findDomain } from '@/shared/charts/geometry';
import {
  formatAveragePace,
  formatDistanceValue,
  formatPercentInWindow,
  METERS_PER_UNIT,
} from '@/shared/format';
import type { Samples, Units } from '@/shared/model';
import { AppText } from '@/shared/ui';
import { RADIUS, SPACING, useColors, useFontScale } from '@/theme';

import { formatAverageHr } from '../lib/formatAverageHr';
import { computeSplits, type Split } from '../lib/splits';
import { TableCard, type TableColumn } from './TableCard';

/** The bars start at this fraction of the slowest split's speed, which makes differences visible. */
const BASELINE_SPEED_FRACTION = 0.75;
/** Fits "10:00", so that the bars align. */
const PACE_WIDTH = 43;

function getSpeedMPerS({ distanceM, durationS }: Split): number {
  return distanceM / durationS;
}

function PaceCell({ pace, barPercent }: { pace: string; barPercent: number }): ReactElement {
  const minWidth = PACE_WIDTH * useFontScale();
  const backgroundColor = useColors().inRangeMark;
  return (
    <View style={styles.paceCell}>
      <AppText variant="bodyBold" style={{ minWidth }}>
        {pace}
      </AppText>
      <View style={styles.barTrack}>
        <View style={[styles.bar, { width: `${barPercent}%`, backgroundColor }]} />
      </View>
    </View>
  );
}

export function SplitsCard({ samples, units }: { samples: Samples; units: Units }): ReactElement {
  const splitDistanceM = METERS_PER_UNIT[units];
  const splits = useMemo(() => computeSplits(samples, splitDistanceM), [samples, splitDistanceM]);
  const { min, max } = findDomain(splits.map(getSpeedMPerS));
  const getBarPercent = createScale({ min: min * BASELINE_SPEED_FRACTION, max }, 0, 100);

  /** A full split has its number, and the remainder its distance. */
  function formatName({ distanceM }: Split, index: number): string {
    return distanceM < splitDistanceM ? formatDistanceValue(distanceM, units) : String(index + 1);
  }

  function formatRowLabel(split: Split, index: number): string {
    return [
      `${formatName(split, index)} ${units}`,
      `${formatAveragePace(split, units)} /${units}`,
      `${formatAverageHr(split)} bpm`,
      `${formatPercentInWindow(split)} in window`,
    ].join(', ');
  }

  const columns: TableColumn<Split>[] = [
    {
      title: units,
      flex: 2.2,
      titleAlign: 'left',
      renderCell: (split, index) => (
        <AppText color="textSecondary">{formatName(split, index)}</AppText>
      ),
    },
    {
      title: `Pace /${units}`,
      flex: 5.5,
      titleAlign: 'left',
      renderCell: (split) => (
        <PaceCell
          pace={formatAveragePace(split, units)}
          barPercent={getBarPercent(getSpeedMPerS(split))}
        />
      ),
    },
    {
      title: 'bpm',
      flex: 2,
      titleAlign: 'right',
      renderCell: (split) => <AppText align="right">{formatAverageHr(split)}</AppText>,
    },
    {
      title: 'In window',
      flex: 3,
      titleAlign: 'right',
      renderCell: (split) => <AppText align="right">{formatPercentInWindow(split)}</AppText>,
    },
  ];

  return (
    <TableCard title="Splits" columns={columns} rows={splits} formatRowLabel={formatRowLabel} />
  );
}

const styles = StyleSheet.create({
  paceCell: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  barTrack: { flex: 1 },
  bar: { height: 8, borderRadius: RADIUS.pill },
});
