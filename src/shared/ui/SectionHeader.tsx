import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface SectionHeaderProps {
  title: string;
  action: ButtonAction;
}

/** The heading of a section in a Screen, with the section's action. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <Button variant="text" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The button's touch area already separates the header from its neighbors.
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
