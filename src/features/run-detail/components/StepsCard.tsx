import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatAveragePace,
  formatDistance,
  formatDuration,
  formatMetricUnit,
  formatPercentInWindow,
  formatWindow,
  STEP_KIND_LABELS,
} from '@/shared/format';
import type { StepResult, Units } from '@/shared/model';
import { AppText, ColorBar } from '@/shared/ui';
import { SPACING, STEP_KIND_COLORS } from '@/theme';

import { formatAverageHr } from '../lib/formatAverageHr';
import { TableCard, type TableColumn } from './TableCard';

/** Above this text scale, "10:00" and "100%" do not fit their columns on the narrowest phone. */
const MAX_CELL_FONT_SCALE = 1.3;

interface CellText {
  value: string;
  caption?: string;
}

interface StepRow {
  color: string;
  step: CellText;
  time: CellText;
  average: CellText;
  inWindow: CellText;
}

function createStepRow(step: StepResult, units: Units): StepRow {
  const { kind, repeatNumber, repeatCount, window } = step;
  const repeat = repeatNumber === undefined ? '' : ` ${repeatNumber}/${repeatCount}`;
  const metric = window?.metric ?? 'hr';
  return {
    color: STEP_KIND_COLORS[kind],
    step: {
      value: STEP_KIND_LABELS[kind] + repeat,
      caption: window ? formatWindow(window, units) : 'No cues',
    },
    time: { value: formatDuration(step.durationS), caption: formatDistance(step.distanceM, units) },
    average: {
      value: metric === 'hr' ? formatAverageHr(step) : formatAveragePace(step, units),
      caption: formatMetricUnit(metric, units),
    },
    inWindow: {
      value: formatPercentInWindow(step),
      caption: step.secondsMoving === 0 ? undefined : formatDuration(step.secondsInWindow),
    },
  };
}

function formatRowLabel({ step, time, average, inWindow }: StepRow): string {
  const parts = [step.value, step.caption, time.value, time.caption];
  parts.push(`average ${average.value} ${average.caption}`);
  if (inWindow.caption) parts.push(`${inWindow.value} in window`);
  return parts.join(', ');
}

function Cell({ value, caption, align }: CellText & { align?: 'right' }): ReactElement {
  return (
    <>
      <AppText variant="label" align={align} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {value}
      </AppText>
      {caption !== undefined && (
        <AppText
          variant="caption"
          color="textCaption"
          align={align}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {caption}
        </AppText>
      )}
    </>
  );
}

const COLUMNS: TableColumn<StepRow>[] = [
  {
    title: 'Step',
    flex: 2.2,
    titleAlign: 'left',
    renderCell: ({ color, step }) => (
      <View style={styles.stepCell}>
        <ColorBar color={color} />
        <View style={styles.stepText}>
          <Cell {...step} />
        </View>
      </View>
    ),
  },
  {
    title: 'Time',
    flex: 1.1,
    titleAlign: 'right',
    renderCell: (row) => <Cell align="right" {...row.time} />,
  },
  {
    title: 'Avg',
    flex: 1,
    titleAlign: 'right',
    renderCell: (row) => <Cell align="right" {...row.average} />,
  },
  {
    title: 'In window',
    flex: 1.1,
    titleAlign: 'right',
    renderCell: (row) => <Cell align="right" {...row.inWindow} />,
  },
];

export function StepsCard({ steps, units }: { steps: StepResult[]; units: Units }): ReactElement {
  const rows = steps.map((step) => createStepRow(step, units));
  return <TableCard title="Steps" columns={COLUMNS} rows={rows} formatRowLabel={formatRowLabel} />;
}

const styles = StyleSheet.create({
  stepCell: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stepText: { flex: 1 },
});
