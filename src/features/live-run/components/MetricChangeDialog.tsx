import type { ReactElement } from 'react';

import { useSettings } from '@/features/settings';
import { formatWindow, METRIC_LABELS } from '@/shared/format';
import type { TargetWindow } from '@/shared/model';
import { Dialog } from '@/shared/ui';

interface MetricChangeDialogProps {
  window: TargetWindow;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function MetricChangeDialog({
  window,
  onConfirm,
  onDismiss,
}: MetricChangeDialogProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const environment = useSettings((settings) => settings.environment);

  if (environment === 'indoor' && window.metric === 'pace') {
    return (
      <Dialog
        title="Pace needs GPS"
        message="This is an indoor run, so it can only follow your heart rate."
        dismissLabel="OK"
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Dialog
      title={`Switch this run to ${METRIC_LABELS[window.metric].toLowerCase()}?`}
      message={`Your target becomes ${formatWindow(window, units)} right away, and the taps follow it.`}
      confirmAction={{ label: 'Switch', onPress: onConfirm }}
      onDismiss={onDismiss}
    />
  );
}
