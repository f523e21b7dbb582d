import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useSettings } from '@/features/settings';
import type { RunSummary } from '@/shared/model';
import { SPACING } from '@/theme';

import { useDateFormatter } from '../hooks/useDateFormatter';
import { useHistory } from '../hooks/useHistory';
import { groupRunsByWeek, PAGE_WEEK_COUNT } from '../lib/weeks';
import { RunRow } from './RunRow';
import { WeekHeader } from './WeekHeader';
import { WeeklyChart } from './WeeklyChart';

/** In screen heights, including the visible one. */
const RENDER_WINDOW_SIZE = 5;

interface RunListProps {
  /** Shown above the chart, if there are runs. */
  banner: ReactElement;
  emptyContent: ReactElement;
  onDeleteRequest: (run: RunSummary) => void;
}

export function RunList({ banner, emptyContent, onDeleteRequest }: RunListProps): ReactElement {
  const runs = useHistory((state) => state.runs);
  const refreshRuns = useHistory((state) => state.refreshRuns);
  const units = useSettings((settings) => settings.units);
  const dateFormatter = useDateFormatter();
  const [maxWeekCount, setMaxWeekCount] = useState(PAGE_WEEK_COUNT);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const swipedRowRef = useRef<SwipeableMethods | null>(null);

  const sections = useMemo(
    () =>
      groupRunsByWeek(runs, maxWeekCount).map((week) => ({
        ...week,
        key: String(week.startMs),
        data: week.runs,
      })),
    [runs, maxWeekCount]
  );

  /** Keeps at most one row open. */
  const setSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (swipedRowRef.current !== row) swipedRowRef.current?.close();
    swipedRowRef.current = row;
  }, []);

  async function refreshOnPull(): Promise<void> {
    setIsRefreshing(true);
    await refreshRuns();
    setIsRefreshing(false);
  }

  return (
    <SectionList
      testID="run-list"
      sections={sections}
      keyExtractor={(run) => run.runId}
      renderSectionHeader={({ section }) => (
        <WeekHeader
          week={section}
          title={dateFormatter.formatWeek(section.startMs)}
          units={units}
        />
      )}
      renderItem={({ item, index, section }) => (
        <RunRow
          run={item}
          dateLabel={dateFormatter.formatDay(item.start)}
          units={units}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onSwipeStart={setSwipedRow}
          onDeleteRequest={onDeleteRequest}
        />
      )}
      ListHeaderComponent={
        runs.length === 0 ? null : (
          <View style={styles.header}>
            {banner}
            <WeeklyChart weeks={sections} dateFormatter={dateFormatter} />
          </View>
        )
      }
      ListEmptyComponent={emptyContent}
      stickySectionHeadersEnabled={false}
      windowSize={RENDER_WINDOW_SIZE}
      refreshing={isRefreshing}
      onRefresh={refreshOnPull}
      onEndReached={() => setMaxWeekCount(sections.length + PAGE_WEEK_COUNT)}
      onScrollBeginDrag={() => setSwipedRow(null)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md },
});
