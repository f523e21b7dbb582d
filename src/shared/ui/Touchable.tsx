import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, OPACITY } from '@/theme';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the minimum touch size, and pressed and disabled feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
        pressed && { opacity: OPACITY.pressed },
        pressableProps.disabled && { opacity: OPACITY.disabled },
        style,
      ]}
      {...pressableProps}
    />
  );
}
