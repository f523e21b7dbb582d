import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/shared/ui';
import { SPACING, useColors } from '@/theme';

import { useAppBanner } from './useAppBanner';

/** Shows a storage or version problem above every screen. */
export function AppBannerLayout({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const banner = useAppBanner();

  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      {banner && (
        <View style={[styles.banner, { paddingTop: insets.top }]}>
          <Banner {...banner} />
        </View>
      )}
      <SafeAreaInsetsContext value={banner ? { ...insets, top: SPACING.sm } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { paddingHorizontal: SPACING.lg },
});
