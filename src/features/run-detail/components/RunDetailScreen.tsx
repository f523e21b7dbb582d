import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDateFormatter, useHistory } from '@/features/history';
import type { RunSummary } from '@/shared/model';
import { BackHeader, EmptyState, Screen } from '@/shared/ui';
import { useColors } from '@/theme';

import { RunDetail } from './RunDetail';

/** Searches the storage and the health store for a run that is not listed. */
function UnlistedRun(): ReactElement {
  const colors = useColors();
  const refreshRuns = useHistory((state) => state.refreshRuns);
  const [isSearching, setIsSearching] = useState(true);

  useEffect(() => {
    void refreshRuns().then(() => setIsSearching(false));
  }, [refreshRuns]);

  if (isSearching) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading run"
        color={colors.textCaption}
        style={styles.fill}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title="Run not found"
      message="It may have been deleted, or it hasn’t arrived from your watch yet."
      action={{ label: 'Open History', onPress: () => router.dismissTo('/history') }}
    />
  );
}

export function RunDetailScreen(): ReactElement {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const { formatDayAndTime } = useDateFormatter();
  const listedRun = useHistory((state) => state.runs.find((run) => run.runId === runId));

  // A deleted run stays on screen during the transition back.
  const [lastRun, setLastRun] = useState<RunSummary | undefined>(listedRun);
  if (listedRun && listedRun !== lastRun) setLastRun(listedRun);
  const run = lastRun?.runId === runId ? lastRun : undefined;

  return (
    <Screen header={<BackHeader title={run ? formatDayAndTime(run.start) : 'Run'} />}>
      {run ? <RunDetail key={runId} run={run} /> : <UnlistedRun key={runId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
