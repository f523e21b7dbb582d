import type { ReactElement } from 'react';

import { getLastWindow } from '@/features/live-run';
import { useSettings } from '@/features/settings';
import { METRIC_LABELS, MODE_LABELS } from '@/shared/format';
import type { TargetWindow } from '@/shared/model';
import { Card, SegmentedControl } from '@/shared/ui';

import { BoundsEditor } from './BoundsEditor';

const METRIC_OPTIONS = (['hr', 'pace'] as const).map((value) => ({
  value,
  label: METRIC_LABELS[value],
}));
const MODE_OPTIONS = (['range', 'max', 'min'] as const).map((value) => ({
  value,
  label: MODE_LABELS[value],
}));

interface WindowEditorProps {
  window: TargetWindow;
  /** The windows that a change of metric or mode restores. */
  lastWindows: TargetWindow[];
  isDisabled?: boolean;
  /** The new window can be too narrow: check it with `findWindowError` before storing it. */
  onChange: (window: TargetWindow) => void;
}

export function WindowEditor({
  window,
  lastWindows,
  isDisabled = false,
  onChange,
}: WindowEditorProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  return (
    <>
      <SegmentedControl
        label="Metric"
        options={METRIC_OPTIONS}
        value={window.metric}
        isDisabled={isDisabled}
        onChange={(metric) => onChange(getLastWindow(lastWindows, { metric, mode: window.mode }))}
      />
      <Card>
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={window.mode}
          isDisabled={isDisabled}
          onChange={(mode) => onChange(getLastWindow(lastWindows, { metric: window.metric, mode }))}
        />
        <BoundsEditor
          // Neither the track nor a drag in progress carries over to another scale.
          key={`${window.metric}-${units}`}
          window={window}
          units={units}
          isDisabled={isDisabled}
          onChange={onChange}
        />
      </Card>
    </>
  );
}
