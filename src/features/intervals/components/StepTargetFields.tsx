import { useState, type ReactElement } from 'react';

import { replaceLastWindow } from '@/features/live-run';
import { WindowEditor } from '@/features/target-window';
import { findWindowError, type TargetWindow } from '@/shared/model';
import { ListCard, SwitchRow } from '@/shared/ui';

import { parseStepDuration } from '../lib/stepDuration';
import type { StepForm } from '../lib/stepForm';

/** The pace average, the Relaxed hold time and the muted end of a step add up to this. */
const MAX_UNCUED_PACE_STEP_DURATION_S = 32;

function describeCues({ hasCues, window, endType, durationText }: StepForm): string {
  if (!hasCues) return 'No taps during this step';
  const durationS = endType === 'time' ? parseStepDuration(durationText) : null;
  const isShort = durationS !== null && durationS <= MAX_UNCUED_PACE_STEP_DURATION_S;
  return window.metric === 'pace' && isShort
    ? 'A step this short may end before a pace cue can start'
    : 'Taps keep you on target';
}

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
          subtitle={describeCues(form)}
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
