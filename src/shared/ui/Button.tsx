import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, useColors, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'secondaryDestructive'
  | 'card'
  | 'cardDestructive'
  | 'destructive'
  | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; label: ColorName }> = {
  primary: { background: 'primary', label: 'textOnPrimary' },
  secondary: { background: 'fill', label: 'textPrimary' },
  secondaryDestructive: { background: 'errorBackground', label: 'errorText' },
  card: { background: 'card', label: 'textPrimary' },
  cardDestructive: { background: 'card', label: 'errorText' },
  destructive: { background: 'destructive', label: 'textOnColor' },
  text: { label: 'primary' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  /** `large` is for a screen's main action. */
  size?: 'regular' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner instead of the icon and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, label: labelColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        size === 'large' && styles.large,
        isBusy && styles.busy,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={size === 'large' ? 'heading' : 'label'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  filled: { borderRadius: RADIUS.lg, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  large: { minHeight: 54 },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
});
