import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { useSettings } from '@/features/settings';
import { STEP_KIND_LABELS } from '@/shared/format';
import { stepKindSchema, type IntervalBlock, type IntervalStep } from '@/shared/model';
import { BackHeader, Button, Screen, SectionLabel, SegmentedControl } from '@/shared/ui';

import { useTargetZoneBounds } from '../hooks/useTargetZoneBounds';
import { removeStep, setStep, type StepPath } from '../lib/planEdits';
import { createDefaultStep } from '../lib/planTemplates';
import { changeStepKind, createStepForm, parseStepForm, type StepForm } from '../lib/stepForm';
import { DiscardDialog } from './DiscardDialog';
import { StepEndFields } from './StepEndFields';
import { StepTargetFields } from './StepTargetFields';

const KIND_ICONS = {
  warmUp: 'trending-up',
  work: 'run-fast',
  recovery: 'walk',
  coolDown: 'trending-down',
} as const;
const KIND_OPTIONS = stepKindSchema.options.map((value) => ({
  value,
  label: STEP_KIND_LABELS[value],
  icon: KIND_ICONS[value],
}));

interface StepEditorProps {
  blocks: IntervalBlock[];
  path: StepPath;
  onChange: (blocks: IntervalBlock[]) => void;
  onClose: () => void;
}

/** Covers the plan editor on the same route, so going back closes only the step. */
export function StepEditor({ blocks, path, onChange, onClose }: StepEditorProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const zoneBounds = useTargetZoneBounds();
  const [editedForm, setEditedForm] = useState<StepForm | null>(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const step: IntervalStep | undefined = blocks[path.blockIndex]?.steps[path.stepIndex];
  const isNew = step === undefined;
  const form = editedForm ?? createStepForm(step ?? createDefaultStep(zoneBounds));
  const parsedStep = parseStepForm(form, units);

  usePreventRemove(true, () => (editedForm ? setIsConfirmingDiscard(true) : onClose()));

  function updateForm(changes: Partial<StepForm>): void {
    setEditedForm({ ...form, ...changes });
  }

  function submitForm(): void {
    if (!parsedStep) return setAreErrorsVisible(true);
    onChange(setStep(blocks, path, parsedStep));
    onClose();
  }

  function removeAndClose(): void {
    onChange(removeStep(blocks, path));
    onClose();
  }

  const submitButton = (
    <Button
      label={isNew ? 'Add' : 'Done'}
      variant="text"
      isDisabled={areErrorsVisible && !parsedStep}
      onPress={submitForm}
    />
  );
  return (
    <Screen
      header={<BackHeader title={isNew ? 'New step' : 'Edit step'} trailing={submitButton} />}
    >
      <SegmentedControl
        label="Kind of step"
        options={KIND_OPTIONS}
        value={form.kind}
        onChange={(kind) => setEditedForm(changeStepKind(form, kind))}
      />
      <SectionLabel>Ends by</SectionLabel>
      <StepEndFields
        form={form}
        areErrorsVisible={areErrorsVisible}
        onChange={updateForm}
        onEndEditing={() => setAreErrorsVisible(true)}
      />
      <SectionLabel>Target</SectionLabel>
      <StepTargetFields form={form} onChange={updateForm} />
      {!isNew && (
        <Button
          label="Remove step"
          variant="cardDestructive"
          icon="trash-can-outline"
          onPress={removeAndClose}
        />
      )}
      {isConfirmingDiscard && (
        <DiscardDialog
          noun="step"
          onDiscard={onClose}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
