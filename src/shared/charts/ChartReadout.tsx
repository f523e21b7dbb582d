import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { MAX_FONT_SCALE, RADIUS, SPACING, TEXT_STYLES, useColors, useFontScale } from '@/theme';

import { findNearestPoint, type ReadoutPoint } from './geometry';

const TOOLTIP_WIDTH = 148;
const DOT_SIZE = 14;

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface ReadoutTextProps {
  point: DerivedValue<ReadoutPoint>;
  field: 'title' | 'subtitle';
}

/** A TextInput, because the UI thread can set its `text` prop, and cannot set a Text's children. */
function ReadoutText({ point, field }: ReadoutTextProps): ReactElement {
  const colors = useColors();
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const text = point.get()[field];
    return { text, defaultValue: text };
  });
  return (
    <AnimatedTextInput
      testID={`readout-${field}`}
      readOnly
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      animatedProps={animatedProps}
      style={[styles.text, styles[field], { color: colors.card }]}
    />
  );
}

interface ChartReadoutProps {
  /** At least one. */
  points: ReadoutPoint[];
  touchX: SharedValue<number | null>;
  /** The width within which the tooltip stays. */
  width: number;
}

/** Marks the point nearest to `touchX`, with a tooltip above the plot. Runs on the UI thread. */
export function ChartReadout({ points, touchX, width }: ChartReadoutProps): ReactElement {
  const colors = useColors();
  const tooltipWidth = TOOLTIP_WIDTH * useFontScale();
  const point = useDerivedValue(() => findNearestPoint(points, touchX.get() ?? 0));

  const overlayStyle = useAnimatedStyle(() => ({ opacity: touchX.get() === null ? 0 : 1 }));
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateX: point.get().x }] }));
  const dotStyle = useAnimatedStyle(() => {
    const { x, y } = point.get();
    return { opacity: y === null ? 0 : 1, transform: [{ translateX: x }, { translateY: y ?? 0 }] };
  });
  const tooltipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(point.get().x - tooltipWidth / 2, 0, width - tooltipWidth) }],
  }));
  const fillStyle = { backgroundColor: colors.textPrimary };

  return (
    <Animated.View testID="readout" aria-hidden style={[styles.overlay, overlayStyle]}>
      <Animated.View style={[styles.line, fillStyle, lineStyle]} />
      <Animated.View style={[styles.dot, fillStyle, { borderColor: colors.card }, dotStyle]} />
      <Animated.View style={[styles.tooltip, fillStyle, { width: tooltipWidth }, tooltipStyle]}>
        <ReadoutText point={point} field="title" />
        <ReadoutText point={point} field="subtitle" />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  line: { position: 'absolute', top: 0, bottom: 0, left: -0.5, width: 1 },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
  tooltip: {
    position: 'absolute',
    left: 0,
    bottom: '100%',
    marginBottom: -SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  text: { padding: 0, textAlign: 'center', fontVariant: ['tabular-nums'] },
  title: TEXT_STYLES.bodyBold,
  subtitle: TEXT_STYLES.axis,
});
