import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { TargetWindow } from '@/shared/model';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '@/theme';

import type { TrackLayout } from '../hooks/useTrackDrag';
import type { BoundControl } from '../lib/boundControls';
import { convertPositionToX } from '../lib/trackViewport';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrackMarkerProps {
  control: BoundControl;
  unitLabel: string;
  layout: TrackLayout;
  isDisabled: boolean;
  onChange: (window: TargetWindow) => void;
}

export function TrackMarker({
  control,
  unitLabel,
  layout,
  isDisabled,
  onChange,
}: TrackMarkerProps): ReactElement {
  const { side, label, formattedValue, incrementedWindow, decrementedWindow } = control;
  const { markers, viewport, width } = layout;
  const colors = useColors();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: convertPositionToX(markers.get()[side], viewport.get(), width) }],
  }));

  function adjustBound({ nativeEvent }: AccessibilityActionEvent): void {
    const window = nativeEvent.actionName === 'increment' ? incrementedWindow : decrementedWindow;
    if (window && !isDisabled) onChange(window);
  }

  return (
    <Animated.View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={`${formattedValue} ${unitLabel}`}
      aria-disabled={isDisabled}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustBound}
      style={[styles.target, positionStyle]}
    >
      <View style={[styles.outline, { backgroundColor: colors.card }]}>
        <View style={[styles.handle, { backgroundColor: colors.textPrimary }]}>
          <View style={[styles.grip, { backgroundColor: colors.card }]} />
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
  },
  outline: { flex: 1, paddingHorizontal: SPACING.xxs },
  handle: {
    flex: 1,
    width: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  grip: { width: 2, height: 18, borderRadius: RADIUS.pill },
});
