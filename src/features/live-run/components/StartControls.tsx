import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings, useUpdateSettings } from '@/features/settings';
import { useIsReadOnly } from '@/features/watch-sync';
import type { IntervalPlan, RunEnvironment } from '@/shared/model';
import { Button, SegmentedControl, type SegmentOption } from '@/shared/ui';
import { SPACING } from '@/theme';

import { useLiveRun } from '../hooks/useLiveRun';
import { RunningIndicator } from './RunningIndicator';
import { StartProblemBanner, type StartProblem } from './StartProblemBanner';

const ENVIRONMENT_OPTIONS: SegmentOption<RunEnvironment>[] = [
  { value: 'outdoor', label: 'Outdoor', icon: 'pine-tree' },
  { value: 'indoor', label: 'Indoor', icon: 'home-variant' },
];

interface StartControlsProps {
  /** Absent for a steady run in the active window. */
  plan?: IntervalPlan;
  isDisabled: boolean;
  onStart?: () => void;
}

function hasPaceStep({ blocks }: IntervalPlan): boolean {
  return blocks.some(({ steps }) => steps.some((step) => step.window?.metric === 'pace'));
}

/** The start button, the Outdoor or Indoor toggle, and whatever prevents a start. */
export function StartControls({ plan, isDisabled, onStart }: StartControlsProps): ReactElement {
  const window = useSettings((settings) => settings.activeWindow);
  const environment = useSettings((settings) => settings.environment);
  const updateSettings = useUpdateSettings();
  const isReadOnly = useIsReadOnly();
  const startStatus = useLiveRun((state) => state.startStatus);
  const missingPermission = useLiveRun((state) => state.missingPermission);
  const startRun = useLiveRun((state) => state.startRun);
  if (startStatus === 'running') return <RunningIndicator />;

  const isStarting = startStatus === 'starting';
  const needsGps = plan ? hasPaceStep(plan) : window.metric === 'pace';
  const isIndoorPace = needsGps && environment === 'indoor';
  const problem = findProblem();

  function findProblem(): StartProblem | null {
    if (isIndoorPace) return plan ? 'indoorPaceStep' : 'indoorPaceWindow';
    if (startStatus === 'timedOut') return 'timedOut';
    if (missingPermission === 'location' && !needsGps) return null;
    return missingPermission;
  }

  function requestStart(): void {
    onStart?.();
    startRun({ window, environment, plan });
  }

  return (
    <>
      {problem && <StartProblemBanner problem={problem} />}
      <View style={styles.row}>
        <SegmentedControl
          isCompact
          label="Where you run"
          options={ENVIRONMENT_OPTIONS}
          value={environment}
          isDisabled={isReadOnly || isStarting}
          onChange={(value) => updateSettings({ environment: value })}
        />
        <Button
          label={isStarting ? 'Starting…' : 'Start on Watch'}
          size="large"
          icon="watch"
          isBusy={isStarting}
          isDisabled={isDisabled || isIndoorPace}
          onPress={requestStart}
          style={styles.startButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  startButton: { flex: 1 },
});
