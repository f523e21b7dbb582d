import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES, useColors, type ColorName, type TextVariant } from '@/theme';

/** As in iOS's own text styles, large text grows less than body text. */
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = { hero: 1, title: 1.15 };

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
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
