import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING, TEXT_STYLES, useColors } from '@/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.divider;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionBold" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textCaption}
        selectionColor={colors.primary}
        returnKeyType="done"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { color: colors.textPrimary, borderColor: error ? colors.errorText : validBorderColor },
        ]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.s },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.heading.fontSize,
  },
});
