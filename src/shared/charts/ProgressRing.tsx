import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/theme';

const STROKE_TO_SIZE_RATIO = 0.095;

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  /** The label in the center. */
  children: ReactNode;
}

export function ProgressRing({ fraction, size, children }: ProgressRingProps): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const strokeWidth = size * STROKE_TO_SIZE_RATIO;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circleProps} stroke={colors.fill} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.inRangeMark}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
