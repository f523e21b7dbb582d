import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, useColors, type ColorName, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'hero' ? 1 : MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
