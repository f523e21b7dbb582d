import type { ReactElement, ReactNode } from 'react';

import { useSettings } from '@/features/settings';
import { formatDuration, formatWindow, STEP_KIND_LABELS } from '@/shared/format';
import type { IntervalStep, StepEnd } from '@/shared/model';
import { AppText, ColorBar, ListRow } from '@/shared/ui';
import { STEP_KIND_COLORS } from '@/theme';

import { formatStepDistance } from '../lib/stepDistance';

function formatStepEnd(end: StepEnd): string {
  switch (end.type) {
    case 'time':
      return formatDuration(end.durationS);
    case 'distance':
      return formatStepDistance(end.distanceM);
    case 'button':
      return 'Until I tap';
    case 'heartRate':
      return `To ${end.bpm} bpm`;
  }
}

interface StepRowProps {
  step: IntervalStep;
  /** Shown instead of the step's end. */
  buttons: ReactNode;
  onPress?: () => void;
}

export function StepRow({ step, buttons, onPress }: StepRowProps): ReactElement {
  const { kind, end, window } = step;
  const units = useSettings((settings) => settings.units);
  const details = [window ? formatWindow(window, units) : 'No cues'];
  if (end.type === 'heartRate') details.push(`${formatDuration(end.timeLimitS)} at most`);

  return (
    <ListRow
      title={STEP_KIND_LABELS[kind]}
      titleVariant="bodyBold"
      subtitle={details.join(' · ')}
      leading={<ColorBar color={STEP_KIND_COLORS[kind]} />}
      trailing={buttons || <AppText variant="bodyBold">{formatStepEnd(end)}</AppText>}
      onPress={onPress}
    />
  );
}
