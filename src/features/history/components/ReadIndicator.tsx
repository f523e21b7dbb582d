import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/shared/ui';
import { SPACING, useColors } from '@/theme';

import { useHistory } from '../hooks/useHistory';

/** A read that ends within the delay shows nothing. */
const DELAYED_FADE_IN = FadeIn.delay(400);

/** Marks the listed runs as cached while the health store is slow to answer. */
export function ReadIndicator(): ReactElement | null {
  const colors = useColors();
  const isVisible = useHistory((state) => state.readStatus === 'reading' && state.runs.length > 0);
  if (!isVisible) return null;
  return (
    <Animated.View entering={DELAYED_FADE_IN} style={styles.indicator}>
      <ActivityIndicator aria-hidden color={colors.textCaption} />
      <AppText variant="captionBold" color="textCaption">
        Updating…
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
