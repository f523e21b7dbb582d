import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TargetWindow, Units } from '@/shared/model';
import { SPACING } from '@/theme';

import { listBoundControls } from '../lib/boundControls';
import { BoundStepper } from './BoundStepper';
import { DragTrack } from './DragTrack';
import { WindowReadout } from './WindowReadout';

interface BoundsEditorProps {
  window: TargetWindow;
  units: Units;
  isDisabled: boolean;
  onChange: (window: TargetWindow) => void;
}

/** Shows a drag or a held stepper from local state, and calls `onChange` only on release. */
export function BoundsEditor({
  window,
  units,
  isDisabled,
  onChange,
}: BoundsEditorProps): ReactElement {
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
