import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, useColors } from '@/theme';

interface CardProps extends ViewProps {
  /** False for rows that reach the card's edges. */
  hasPadding?: boolean;
}

export function Card({ hasPadding = true, style, ...viewProps }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.card, hasPadding && styles.padded, { backgroundColor: colors.card }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
