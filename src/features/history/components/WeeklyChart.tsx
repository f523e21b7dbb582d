import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ChartReadout, ScrubArea } from '@/shared/charts';
import { createScale } from '@/shared/charts/geometry';
import { formatHoursAndMinutes, formatPercentInWindow } from '@/shared/format';
import { AppText, TitledCard } from '@/shared/ui';
import { SPACING, useColors } from '@/theme';

import { useTodayMs } from '../hooks/useTodayMs';
import type { DateFormatter } from '../lib/createDateFormatter';
import { listRecentWeeks, type Week } from '../lib/weeks';

const WEEK_COUNT = 12;
const PLOT_HEIGHT = 70;
const MIN_BAR_HEIGHT = 4;
const BAR_GAP = SPACING.sm;
/** Keeps one short run from filling the plot. */
const MIN_AXIS_DURATION_S = 3600;

function formatSummary(weeks: Week[]): string {
  const durations = weeks.map((week) => formatHoursAndMinutes(week.secondsInWindow));
  return `Time in window by week, ending with this week: ${durations.join(', ')}`;
}

function formatWeekReadout(week: Week): string {
  if (week.runs.length === 0) return 'No runs';
  return `${formatHoursAndMinutes(week.secondsInWindow)} · ${formatPercentInWindow(week)}`;
}

interface WeeklyChartProps {
  weeks: Week[];
  dateFormatter: DateFormatter;
}

/** One bar a week: its height is the moving time, and its green part the time in window. */
export const WeeklyChart = memo(function WeeklyChart(props: WeeklyChartProps): ReactElement {
  const { weeks, dateFormatter } = props;
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const touchX = useSharedValue<number | null>(null);

  const recentWeeks = listRecentWeeks(weeks, useTodayMs(), WEEK_COUNT);
  const maxS = Math.max(MIN_AXIS_DURATION_S, ...recentWeeks.map((week) => week.secondsMoving));
  const getBarHeight = createScale({ min: 0, max: maxS }, MIN_BAR_HEIGHT, PLOT_HEIGHT);
  const readoutPoints = recentWeeks.map((week, index) => ({
    x: ((index + 0.5) * (width + BAR_GAP)) / WEEK_COUNT - BAR_GAP / 2,
    y: null,
    title: formatWeekReadout(week),
    subtitle: dateFormatter.formatWeek(week.startMs),
  }));

  return (
    <TitledCard title="Time in window" caption={`Last ${WEEK_COUNT} weeks`}>
      <View accessible role="img" aria-label={formatSummary(recentWeeks)} style={styles.chart}>
        <ScrubArea
          touchX={touchX}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          {recentWeeks.map(({ startMs, secondsMoving, secondsInWindow }) => (
            <View
              key={startMs}
              style={[
                styles.movingBar,
                { height: getBarHeight(secondsMoving), backgroundColor: colors.fill },
              ]}
            >
              {secondsInWindow > 0 && (
                <View
                  style={[
                    styles.inWindowBar,
                    { height: getBarHeight(secondsInWindow), backgroundColor: colors.inRangeMark },
                  ]}
                />
              )}
            </View>
          ))}
          <ChartReadout points={readoutPoints} touchX={touchX} width={width} />
        </ScrubArea>
        <View style={styles.labels}>
          <AppText variant="axis" color="textCaption">
            {dateFormatter.formatMonthDay(recentWeeks[0].startMs)}
          </AppText>
          <AppText variant="axis" color="textCaption">
            This week
          </AppText>
        </View>
      </View>
    </TitledCard>
  );
});

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  chart: { gap: SPACING.xs },
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: BAR_GAP, height: PLOT_HEIGHT },
  movingBar: { flex: 1, justifyContent: 'flex-end', borderRadius: SPACING.s },
  inWindowBar: { borderRadius: SPACING.s },
});
