import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface VerticalGradientProps {
  colors: readonly [top: string, bottom: string];
  topOpacity?: number;
}

/** Fills its parent, behind the later siblings. */
export function VerticalGradient({
  colors: [topColor, bottomColor],
  topOpacity = 1,
}: VerticalGradientProps): ReactElement {
  const gradientId = useId();
  // On iOS, a Rect sized in percent keeps its first size when the parent grows.
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} stopOpacity={topOpacity} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
