import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatRunTarget, PercentRing } from '@/features/history';
import { formatAveragePace, formatDuration, MISSING_VALUE } from '@/shared/format';
import type { RunSummary, Units } from '@/shared/model';
import { AppText } from '@/shared/ui';
import { SPACING } from '@/theme';

import { STATE_LABELS } from '../lib/chartLayout';
import { formatAverageHr } from '../lib/formatAverageHr';

function formatTargetAndAverage(run: RunSummary, units: Units): string {
  const parts = [formatRunTarget(run, units)];
  const average =
    run.windowSnapshot.metric === 'hr' ? formatAverageHr(run) : formatAveragePace(run, units);
  const hasOneWindow = run.planName === undefined && run.windowChangeCount === 0;
  if (hasOneWindow && average !== MISSING_VALUE) parts.push(`average\u00A0${average}`);
  return parts.join(' · ');
}

function formatNotes({ environment, windowChangeCount }: RunSummary): string {
  const notes = [];
  if (environment === 'indoor') notes.push('Indoor run');
  if (windowChangeCount === 1) notes.push('Window changed once');
  if (windowChangeCount > 1) notes.push(`Window changed ${windowChangeCount} times`);
  return notes.join(' · ');
}

export function WindowSummary({ run, units }: { run: RunSummary; units: Units }): ReactElement {
  const { secondsInWindow, secondsBelow, secondsAbove } = run;
  const notes = formatNotes(run);
  return (
    <View accessible style={styles.summary}>
      <PercentRing run={run} size="large" />
      <View style={styles.text}>
        <AppText variant="heading">
          {run.secondsMoving === 0
            ? 'Time in window unknown'
            : `${formatDuration(secondsInWindow)} ${STATE_LABELS.in}`}
        </AppText>
        <AppText variant="caption" color="textCaption">
          {formatTargetAndAverage(run, units)}
        </AppText>
        {notes !== '' && (
          <AppText variant="caption" color="textCaption">
            {notes}
          </AppText>
        )}
        <View style={styles.deviations}>
          {secondsBelow > 0 && (
            <AppText variant="captionBold" color="tooLowText">
              {formatDuration(secondsBelow)} {STATE_LABELS.below}
            </AppText>
          )}
          {secondsAbove > 0 && (
            <AppText variant="captionBold" color="tooHighText">
              {formatDuration(secondsAbove)} {STATE_LABELS.above}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  deviations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
