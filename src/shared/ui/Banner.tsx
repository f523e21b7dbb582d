import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '@/theme';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const VARIANT_COLORS = {
  warning: { text: 'warningText', background: 'warningBackground' },
  error: { text: 'errorText', background: 'errorBackground' },
} as const;

export interface BannerProps {
  variant: keyof typeof VARIANT_COLORS;
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

export function Banner({ variant, icon, title, message, action }: BannerProps): ReactElement {
  const colors = useColors();
  const { text, background } = VARIANT_COLORS[variant];
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={text} size={24} />
      <View accessible role="alert" style={styles.text}>
        <AppText variant="bodyBold" color={text}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color={text}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="bodyBold" color={text} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.lg,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
