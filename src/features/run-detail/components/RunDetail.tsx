import { useState, type ReactElement } from 'react';

import { DeleteRunDialog } from '@/features/history';
import { useSettings } from '@/features/settings';
import type { RunSummary } from '@/shared/model';
import { Button, Card, navigateBack } from '@/shared/ui';

import { useRecording } from '../hooks/useRecording';
import { ChartSection } from './ChartSection';
import { SplitsCard } from './SplitsCard';
import { StatsCard } from './StatsCard';
import { StepsCard } from './StepsCard';
import { WindowSummary } from './WindowSummary';
import { ZonesCard } from './ZonesCard';

export function RunDetail({ run }: { run: RunSummary }): ReactElement {
  const units = useSettings((settings) => settings.units);
  const recordingResult = useRecording(run);
  const recording = recordingResult?.status === 'loaded' ? recordingResult.recording : undefined;
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  function leaveDeletedRun(): void {
    setIsDeleteDialogOpen(false);
    navigateBack();
  }

  return (
    <>
      <Card>
        <WindowSummary run={run} units={units} />
        <ChartSection recordingResult={recordingResult} units={units} />
      </Card>
      <StatsCard run={run} units={units} />
      {recording && <StepsCard steps={recording.steps} units={units} />}
      {recordingResult && <ZonesCard run={run} samples={recording?.samples} />}
      {recording && <SplitsCard samples={recording.samples} units={units} />}
      {recordingResult && (
        <Button
          label="Delete Run"
          icon="trash-can-outline"
          variant="cardDestructive"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      )}
      {isDeleteDialogOpen && (
        <DeleteRunDialog
          run={run}
          onDeleted={leaveDeletedRun}
          onDismiss={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
