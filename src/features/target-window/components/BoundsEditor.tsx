import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/settings';
import type { TargetWindow } from '@/shared/model';
import { SPACING } from '@/theme';

import { listBoundControls } from '../lib/boundControls';
import { BoundStepper } from './BoundStepper';
import { DragTrack } from './DragTrack';
import { WindowReadout } from './WindowReadout';

interface BoundsEditorProps {
  window: TargetWindow;
  isDisabled: boolean;
  onChange: (window: TargetWindow) => void;
}

/** Shows a drag or a held stepper from local state, and calls `onChange` only on release. */
export function BoundsEditor({ window, isDisabled, onChange }: BoundsEditorProps): ReactElement {
  const units = useSettings((settings) => settings.units);
  const [steppedWindow, setSteppedWindow] = useState<TargetWindow | null>(null);
  const [draggedWindow, setDraggedWindow] = useState<TargetWindow | null>(null);
  const trackWindow = steppedWindow ?? window;
  const displayedWindow = draggedWindow ?? trackWindow;

  const commitWindow = useCallback(
    (releasedWindow: TargetWindow) => {
      setSteppedWindow(null);
      setDraggedWindow(null);
      onChange(releasedWindow);
    },
    [onChange]
  );

  return (
    <>
      <WindowReadout window={displayedWindow} units={units} />
      <DragTrack
        // A track cannot animate from one scale to another.
        key={`${window.metric}-${units}`}
        window={trackWindow}
        units={units}
        isDisabled={isDisabled}
        onPreview={setDraggedWindow}
        onChange={commitWindow}
      />
      <View style={styles.steppers}>
        {listBoundControls(displayedWindow, units).map((control) => (
          <BoundStepper
            key={control.side}
            control={control}
            isDisabled={isDisabled}
            onStep={setSteppedWindow}
            onRelease={() => commitWindow(trackWindow)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steppers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
});
