import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  isWarning?: boolean;
}

/** Fills the free space of a screen that has no content, or that failed to load it. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  isWarning = false,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isWarning ? colors.warningBackground : colors.inRangeBackground;
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor }]}>
        <Icon name={icon} color={isWarning ? 'warningText' : 'inRangeText'} size={36} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconCircle: { padding: SPACING.xl, borderRadius: RADIUS.pill, marginBottom: SPACING.sm },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
