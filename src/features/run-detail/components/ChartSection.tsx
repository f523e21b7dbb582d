import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RecordingResult } from '@/features/history';
import { METRIC_LABELS } from '@/shared/format';
import type { RunRecording, Units } from '@/shared/model';
import { SegmentedControl } from '@/shared/ui';
import { SPACING, useColors } from '@/theme';

import { createChartSeries, listChartMetrics } from '../lib/chartSeries';
import { ChartNotice, type ChartNoticeProps } from './ChartNotice';
import { CHART_HEIGHT, RunChart } from './RunChart';

const RECORDING_NOTICES = {
  absent: {
    icon: 'chart-line-variant',
    title: 'No chart for this run',
    message: 'This iPhone has the run’s totals from Health, but not its second-by-second data.',
  },
  unreadable: {
    icon: 'alert-circle-outline',
    title: 'Couldn’t read this run’s chart',
    message: 'The run’s totals are safe, and nothing was deleted.',
  },
  newerVersion: {
    icon: 'update',
    title: 'Update Holdpace to see this chart',
    message: 'A newer version of the app saved this run.',
  },
} satisfies Record<string, ChartNoticeProps>;

interface RecordingChartProps {
  recording: RunRecording;
  units: Units;
  width: number;
}

/** Offers a choice of metric if the run's windows use both. */
function RecordingChart({ recording, units, width }: RecordingChartProps): ReactElement {
  const metrics = listChartMetrics(recording);
  const workMetric = recording.steps.find(({ kind }) => kind === 'work')?.window?.metric;
  const [metric, setMetric] = useState(workMetric ?? metrics[0]);
  const series = useMemo(() => createChartSeries(recording, metric), [recording, metric]);
  return (
    <>
      <RunChart series={series} units={units} width={width} />
      {metrics.length > 1 && (
        <SegmentedControl
          label="Chart metric"
          options={metrics.map((value) => ({ value, label: METRIC_LABELS[value] }))}
          value={metric}
          onChange={setMetric}
        />
      )}
    </>
  );
}

interface ChartSectionProps {
  /** Null while loading. */
  recordingResult: RecordingResult | null;
  units: Units;
}

export function ChartSection({ recordingResult: result, units }: ChartSectionProps): ReactElement {
  const colors = useColors();
  // Until it is measured, the width is the window's without the screen's and the card's padding.
  const [width, setWidth] = useState(useWindowDimensions().width - 4 * SPACING.lg);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.section}>
      {!result && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading chart"
          color={colors.textCaption}
          style={styles.loading}
        />
      )}
      {result?.status === 'loaded' && width > 0 && (
        <RecordingChart recording={result.recording} units={units} width={width} />
      )}
      {result && result.status !== 'loaded' && (
        <ChartNotice {...RECORDING_NOTICES[result.status]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.xs },
  loading: { height: CHART_HEIGHT },
});
