import { useState, type ReactElement } from 'react';

import { replaceLastWindow } from '@/features/live-run';
import { WindowEditor } from '@/features/target-window';
import { findWindowError, type TargetWindow } from '@/shared/model';
import { Card, ListRow, SegmentedControl } from '@/shared/ui';

import type { StepForm } from '../lib/stepForm';

const CUE_OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
];

interface StepTargetFieldsProps {
  form: StepForm;
  onChange: (changes: Partial<StepForm>) => void;
}

export function StepTargetFields({ form, onChange }: StepTargetFieldsProps): ReactElement {
  const [lastWindows, setLastWindows] = useState([form.window]);

  function changeWindow(window: TargetWindow): void {
    if (!findWindowError(window)) setLastWindows(replaceLastWindow(lastWindows, window));
    onChange({ window });
  }

  return (
    <>
      <Card hasPadding={false}>
        <ListRow
          title="Cues"
          titleVariant="bodyBold"
          subtitle={form.hasCues ? 'Taps keep you on target' : 'No taps during this step'}
          trailing={
            <SegmentedControl
              isCompact
              label="Cues"
              options={CUE_OPTIONS}
              value={form.hasCues ? 'on' : 'off'}
              onChange={(value) => onChange({ hasCues: value === 'on' })}
            />
          }
        />
      </Card>
      {form.hasCues && (
        <WindowEditor window={form.window} lastWindows={lastWindows} onChange={changeWindow} />
      )}
    </>
  );
}
