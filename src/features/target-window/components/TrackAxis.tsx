import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { formatMetricValue } from '@/shared/format';
import type { TargetWindow, Units } from '@/shared/model';
import { AppText } from '@/shared/ui';

import type { TrackLayout } from '../hooks/useTrackDrag';
import { getMarkers, getValueAtPosition } from '../lib/trackScale';
import { convertPositionToX, fitViewport, listLabelPositions } from '../lib/trackViewport';

const LABEL_WIDTH = 56;
/** Keeps the text of a label at either end within the track. */
const EDGE_INSET = 12;
/** A label fades out over this distance past either end of the track. */
const FADE_DISTANCE = 4;

interface AxisLabelProps {
  text: string;
  position: number;
  layout: TrackLayout;
}

function AxisLabel({ text, position, layout }: AxisLabelProps): ReactElement {
  const { viewport, width } = layout;
  const positionStyle = useAnimatedStyle(() => {
    const x = convertPositionToX(position, viewport.get(), width);
    return {
      opacity: interpolate(Math.min(x, width - x), [-FADE_DISTANCE, 0], [0, 1], 'clamp'),
      transform: [{ translateX: clamp(x, EDGE_INSET, width - EDGE_INSET) - LABEL_WIDTH / 2 }],
    };
  });

  return (
    <Animated.View style={[styles.label, positionStyle]}>
      <AppText variant="axis" color="textCaption" align="center">
        {text}
      </AppText>
    </Animated.View>
  );
}

interface TrackAxisProps {
  window: TargetWindow;
  units: Units;
  layout: TrackLayout;
}

export function TrackAxis({ window, units, layout }: TrackAxisProps): ReactElement {
  const { scale } = layout;
  const { span } = fitViewport(getMarkers(window, scale), scale);
  return (
    <View aria-hidden style={styles.axis}>
      {listLabelPositions(span, scale).map((position) => (
        <AxisLabel
          key={position}
          text={formatMetricValue(getValueAtPosition(position, scale), window.metric, units)}
          position={position}
          layout={layout}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row' },
  // The negative margin stacks the labels at x = 0, while they still give the row its height.
  label: { width: LABEL_WIDTH, marginRight: -LABEL_WIDTH },
});
