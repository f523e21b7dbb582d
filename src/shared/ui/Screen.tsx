import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useColors } from '@/theme';

import { VerticalGradient } from './VerticalGradient';

/** Content fades out above the footer. Equal bottom padding keeps its end clear of the fade. */
const FADE_HEIGHT = SPACING.lg;

interface ScreenProps {
  /** A TabHeader or a BackHeader. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** True if the tab bar covers the bottom safe area. */
  hasTabBar?: boolean;
  /** False if `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  hasTabBar = false,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: SPACING.md + (hasTabBar ? 0 : insets.bottom) };

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <>
          <View style={styles.fade}>
            <VerticalGradient colors={[colors.background, colors.background]} topOpacity={0} />
          </View>
          <View style={[styles.footer, bottomPadding]}>{footer}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: FADE_HEIGHT,
  },
  fade: { height: FADE_HEIGHT, marginTop: -FADE_HEIGHT, pointerEvents: 'none' },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxs },
});
