import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/shared/ui';
import { RADIUS, SPACING, useColors } from '@/theme';

export interface ChartNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains why a run has no chart. */
export function ChartNotice({ icon, title, message }: ChartNoticeProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={[styles.notice, { backgroundColor: colors.background }]}>
      <Icon name={icon} color="textCaption" size={28} />
      <AppText variant="bodyBold" align="center">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.md },
});
