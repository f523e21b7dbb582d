import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { formatMetricUnit } from '@/shared/format';
import type { TargetWindow, Units } from '@/shared/model';
import { OPACITY, SPACING } from '@/theme';

import { useTrackDrag } from '../hooks/useTrackDrag';
import { listBoundControls } from '../lib/boundControls';
import { createWindowAtMarkers, getMarkers, getTrackScale } from '../lib/trackScale';
import { TrackAxis } from './TrackAxis';
import { TrackLegend } from './TrackLegend';
import { TrackMarker } from './TrackMarker';
import { TRACK_HEIGHT, TrackTicks } from './TrackTicks';

interface DragTrackProps {
  window: TargetWindow;
  units: Units;
  isDisabled: boolean;
  /** Called at each whole step of a drag. */
  onPreview: (window: TargetWindow) => void;
  /** Called on release, and for a VoiceOver adjustment. */
  onChange: (window: TargetWindow) => void;
}

/** Memoized, so that a preview renders the labels around the track but not the track. */
export const DragTrack = memo(function DragTrack({
  window,
  units,
  isDisabled,
  onPreview,
  onChange,
}: DragTrackProps): ReactElement {
  const [width, setWidth] = useState(0);
  const scale = getTrackScale(window.metric, units);
  const { pan, layout } = useTrackDrag({
    markers: getMarkers(window, scale),
    scale,
    width,
    onStep: (markers) => onPreview(createWindowAtMarkers(window, markers, scale)),
    onRelease: (markers) => onChange(createWindowAtMarkers(window, markers, scale)),
  });

  return (
    <GestureDetector gesture={pan.enabled(!isDisabled)} touchAction="pan-y">
      <View
        testID="drag-track"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.container}
      >
        <View style={[styles.track, isDisabled && styles.disabled]}>
          {width > 0 && <TrackTicks layout={layout} mode={window.mode} />}
          {listBoundControls(window, units).map((control) => (
            <TrackMarker
              key={control.side}
              control={control}
              unitLabel={formatMetricUnit(window.metric, units)}
              layout={layout}
              isDisabled={isDisabled}
              onChange={onChange}
            />
          ))}
        </View>
        <TrackAxis window={window} units={units} layout={layout} />
        <TrackLegend mode={window.mode} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  container: { gap: SPACING.s },
  track: { height: TRACK_HEIGHT },
  disabled: { opacity: OPACITY.disabled },
});
