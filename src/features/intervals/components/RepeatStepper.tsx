import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { REPEAT_COUNT_LIMITS } from '@/shared/model';
import { AppText, StepperButton } from '@/shared/ui';

interface RepeatStepperProps {
  repeatCount: number;
  isDisabled: boolean;
  onChange: (repeatCount: number) => void;
}

export function RepeatStepper({
  repeatCount,
  isDisabled,
  onChange,
}: RepeatStepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <StepperButton
        icon="minus"
        label="Fewer repeats"
        valueText={String(repeatCount)}
        isDisabled={isDisabled || repeatCount <= REPEAT_COUNT_LIMITS.min}
        onStep={() => onChange(repeatCount - 1)}
      />
      <AppText variant="bodyBold" align="center" style={styles.count}>
        {repeatCount}×
      </AppText>
      <StepperButton
        icon="plus"
        label="More repeats"
        valueText={String(repeatCount)}
        isDisabled={isDisabled || repeatCount >= REPEAT_COUNT_LIMITS.max}
        onStep={() => onChange(repeatCount + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minWidth: 60 },
});
