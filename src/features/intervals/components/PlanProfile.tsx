import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IntervalBlock, StepKind } from '@/shared/model';
import { STEP_KIND_COLORS } from '@/theme';

import { estimateDurationS, expandSteps } from '../lib/planSummary';

const HEIGHT_FRACTIONS: Record<StepKind, number> = {
  warmUp: 0.4,
  work: 1,
  recovery: 0.3,
  coolDown: 0.4,
};
const MAX_GAP = 2;
/** The gaps of a long workout shrink to share this width. */
const MAX_TOTAL_GAP = 40;

interface PlanProfileProps {
  blocks: IntervalBlock[];
  height: number;
}

/** One bar a step, as wide as the step is long. The summary beside it is its text equivalent. */
export function PlanProfile({ blocks, height }: PlanProfileProps): ReactElement {
  const steps = expandSteps(blocks);
  const gap = Math.min(MAX_GAP, MAX_TOTAL_GAP / steps.length);
  return (
    <View aria-hidden style={[styles.profile, { height, gap }]}>
      {steps.map((step, index) => (
        <View
          key={index}
          style={{
            flexGrow: estimateDurationS(step),
            height: height * HEIGHT_FRACTIONS[step.kind],
            borderRadius: height / 12,
            backgroundColor: STEP_KIND_COLORS[step.kind],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'flex-end' },
});
