import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/shared/ui';
import { RADIUS, SPACING, useColors } from '@/theme';

import { useWatchSync } from '../hooks/useWatchSync';

const BADGES = {
  synced: { label: 'Synced', icon: 'watch', text: 'inRangeText', background: 'inRangeBackground' },
  waiting: {
    label: 'Waiting for watch',
    icon: 'clock-outline',
    text: 'warningText',
    background: 'warningBackground',
  },
  noWatch: { label: 'No watch', icon: 'watch', text: 'textSecondary', background: 'fill' },
} as const;

export function SyncBadge(): ReactElement {
  const colors = useColors();
  const syncStatus = useWatchSync((state) => state.syncStatus);
  const { label, icon, text, background } = BADGES[syncStatus];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={text} size={16} />
      <AppText variant="captionBold" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.s,
    borderRadius: RADIUS.pill,
  },
});
