import { useState, type ReactElement } from 'react';

import { replaceLastWindow } from '@/features/live-run';
import { WindowEditor } from '@/features/target-window';
import { findWindowError, type TargetWindow } from '@/shared/model';
import { ListCard, SwitchRow } from '@/shared/ui';

import type { StepForm } from '../lib/stepForm';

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
      <ListCard>
        <SwitchRow
          title="Cues"
          subtitle={form.hasCues ? 'Taps keep you on target' : 'No taps during this step'}
          isOn={form.hasCues}
          onChange={(hasCues) => onChange({ hasCues })}
        />
      </ListCard>
      {form.hasCues && (
        <WindowEditor window={form.window} lastWindows={lastWindows} onChange={changeWindow} />
      )}
    </>
  );
}
