import type { ReactElement } from 'react';

import { ProgressRing } from '@/shared/charts';
import { formatPercentInWindow } from '@/shared/format';
import type { RunSummary } from '@/shared/model';
import { AppText } from '@/shared/ui';
import { useFontScale } from '@/theme';

const SIZES = {
  small: { diameter: 48, textVariant: 'captionBold' },
  large: { diameter: 70, textVariant: 'heading' },
} as const;

interface PercentRingProps {
  run: RunSummary;
  size: keyof typeof SIZES;
}

/** Shows the share of a run's moving time that was in the window. */
export function PercentRing({ run, size }: PercentRingProps): ReactElement {
  const { diameter, textVariant } = SIZES[size];
  const fraction = run.secondsMoving === 0 ? 0 : run.secondsInWindow / run.secondsMoving;
  return (
    <ProgressRing fraction={fraction} size={diameter * useFontScale()}>
      <AppText variant={textVariant}>{formatPercentInWindow(run)}</AppText>
    </ProgressRing>
  );
}
