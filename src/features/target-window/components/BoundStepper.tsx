import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TargetWindow } from '@/shared/model';
import { AppText, StepperButton } from '@/shared/ui';
import { SPACING } from '@/theme';

import type { BoundControl } from '../lib/boundControls';

interface BoundStepperProps {
  control: BoundControl;
  isDisabled: boolean;
  onStep: (window: TargetWindow) => void;
  onRelease: () => void;
}

export function BoundStepper({
  control,
  isDisabled,
  onStep,
  onRelease,
}: BoundStepperProps): ReactElement {
  const { label, formattedValue, decrementedWindow, incrementedWindow } = control;
  return (
    <View style={styles.stepper}>
      <StepperButton
        icon="minus"
        label={`Decrease ${label}`}
        valueText={formattedValue}
        isDisabled={isDisabled || !decrementedWindow}
        onStep={() => decrementedWindow && onStep(decrementedWindow)}
        onRelease={onRelease}
      />
      <View accessible aria-label={`${label} ${formattedValue}`} style={styles.value}>
        <AppText variant="caption" color="textCaption">
          {label}
        </AppText>
        <AppText variant="bodyBold">{formattedValue}</AppText>
      </View>
      <StepperButton
        icon="plus"
        label={`Increase ${label}`}
        valueText={formattedValue}
        isDisabled={isDisabled || !incrementedWindow}
        onStep={() => incrementedWindow && onStep(incrementedWindow)}
        onRelease={onRelease}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    maxWidth: 176,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // On iOS, `flexGrow` here would widen each stepper to `maxWidth`, and the two would wrap.
  value: { minWidth: 56, alignItems: 'center', paddingHorizontal: SPACING.xs },
});
