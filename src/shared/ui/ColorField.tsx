import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { COLOR_FIELD_GRADIENTS } from '@/theme';

interface ColorFieldProps {
  gradient: keyof typeof COLOR_FIELD_GRADIENTS;
}

/** Fills its parent, behind the later siblings, with a gradient of the watch's Color Field. */
export function ColorField({ gradient }: ColorFieldProps): ReactElement {
  const gradientId = useId();
  const [topColor, bottomColor] = COLOR_FIELD_GRADIENTS[gradient];
  // On iOS, a Rect sized in percent keeps its first size when the parent grows.
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
