import { useState, type ReactElement } from 'react';

import { useSettings } from '@/features/settings';
import { formatDistance, formatHoursAndMinutes } from '@/shared/format';
import type { RunSummary } from '@/shared/model';
import { Dialog, FieldError } from '@/shared/ui';

import { useDateFormatter } from '../hooks/useDateFormatter';
import { useHistory } from '../hooks/useHistory';

interface DeleteRunDialogProps {
  run: RunSummary;
  onDeleted: () => void;
  onDismiss: () => void;
}

export function DeleteRunDialog({ run, onDeleted, onDismiss }: DeleteRunDialogProps): ReactElement {
  const deleteRun = useHistory((state) => state.deleteRun);
  const units = useSettings((settings) => settings.units);
  const { formatDay } = useDateFormatter();
  const [status, setStatus] = useState<'confirming' | 'deleting' | 'failed'>('confirming');
  const runLength =
    run.distanceM === 0
      ? formatHoursAndMinutes(run.durationS)
      : formatDistance(run.distanceM, units);
  const description = `Your ${runLength} run on ${formatDay(run.start)}`;

  function confirmDeletion(): void {
    setStatus('deleting');
    deleteRun(run.runId).then(onDeleted, () => setStatus('failed'));
  }

  return (
    <Dialog
      title="Delete this run?"
      message={`${description} will be removed from Holdpace and from Health. This can’t be undone.`}
      confirmAction={{
        label: status === 'failed' ? 'Try again' : 'Delete',
        isDestructive: true,
        isBusy: status === 'deleting',
        onPress: confirmDeletion,
      }}
      onDismiss={onDismiss}
    >
      {status === 'failed' && (
        <FieldError message="Couldn’t delete this run. Check that Holdpace may write workouts in Health, then try again." />
      )}
    </Dialog>
  );
}
