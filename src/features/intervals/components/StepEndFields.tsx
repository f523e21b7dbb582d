import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/settings';
import type { StepEnd } from '@/shared/model';
import { AppText, Card, SegmentedControl, TextField, type SegmentOption } from '@/shared/ui';
import { SPACING } from '@/theme';

import { formatStepDistance } from '../lib/stepDistance';
import { formatStepDuration } from '../lib/stepDuration';
import {
  parseStepEnd,
  validateBpm,
  validateDistance,
  validateDuration,
  type StepForm,
} from '../lib/stepForm';

const END_OPTIONS: SegmentOption<StepEnd['type']>[] = [
  { value: 'time', label: 'Time' },
  { value: 'distance', label: 'Distance' },
  { value: 'button', label: 'Button' },
];
const RECOVERY_END_OPTIONS = END_OPTIONS.concat({ value: 'heartRate', label: 'Heart rate' });

/** This keyboard has the colon and both decimal separators, and switches to letters for units. */
const AMOUNT_INPUT_PROPS = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
  selectTextOnFocus: true,
  maxLength: 40,
} as const;

/** Spells out how the typed text was understood. */
function describeStepEnd(end: StepEnd): string {
  switch (end.type) {
    case 'time':
      return `Ends after ${formatStepDuration(end.durationS)}.`;
    case 'distance':
      return `Ends after ${formatStepDistance(end.distanceM)}.`;
    case 'button':
      return 'Ends when you tap Next step on your watch.';
    case 'heartRate':
      return `Ends once you are down to ${end.bpm} bpm, or after ${formatStepDuration(end.timeLimitS)}.`;
  }
}

interface StepEndFieldsProps {
  form: StepForm;
  areErrorsVisible: boolean;
  onChange: (changes: Partial<StepForm>) => void;
  onEndEditing: () => void;
}

export function StepEndFields({
  form,
  areErrorsVisible,
  onChange,
  onEndEditing,
}: StepEndFieldsProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const end = parseStepEnd(form, units);
  const results = {
    durationText: validateDuration(form.durationText),
    distanceText: validateDistance(form.distanceText, units),
    bpmText: validateBpm(form.bpmText),
  };

  function renderField(label: string, name: keyof typeof results): ReactElement {
    return (
      <View style={styles.field}>
        <TextField
          {...AMOUNT_INPUT_PROPS}
          label={label}
          value={form[name]}
          error={areErrorsVisible ? results[name].error : undefined}
          onChangeText={(text) => onChange({ [name]: text })}
          onEndEditing={onEndEditing}
        />
      </View>
    );
  }

  return (
    <>
      <SegmentedControl
        label="Ends by"
        options={form.kind === 'recovery' ? RECOVERY_END_OPTIONS : END_OPTIONS}
        value={form.endType}
        onChange={(endType) => onChange({ endType })}
      />
      <Card>
        {form.endType !== 'button' && (
          <View style={styles.fields}>
            {form.endType === 'time' && renderField('Duration', 'durationText')}
            {form.endType === 'distance' && renderField('Length', 'distanceText')}
            {form.endType === 'heartRate' && renderField('Down to (bpm)', 'bpmText')}
            {form.endType === 'heartRate' && renderField('Time limit', 'durationText')}
          </View>
        )}
        {(end || !areErrorsVisible) && (
          <AppText variant="caption" color="textCaption">
            {end ? describeStepEnd(end) : 'Ends after…'}
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
