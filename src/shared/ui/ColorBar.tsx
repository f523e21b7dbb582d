import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme';

/** The mark at the start of a row for a zone or an interval step. */
export function ColorBar({ color }: { color: string }): ReactElement {
  return <View style={[styles.bar, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  bar: { width: 6, height: 36, borderRadius: RADIUS.pill },
});
