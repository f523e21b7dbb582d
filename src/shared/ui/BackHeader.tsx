import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

const SIDE_WIDTH = 72;

interface BackHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function BackHeader({ title, trailing }: BackHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <IconButton
          label="Back"
          icon="chevron-left"
          color="primary"
          size={30}
          onPress={navigateBack}
        />
      </View>
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.sm },
  leading: { minWidth: SIDE_WIDTH, alignItems: 'flex-start', paddingLeft: SPACING.sm },
  title: { flex: 1 },
  trailing: { minWidth: SIDE_WIDTH, alignItems: 'flex-end', paddingRight: SPACING.lg },
});
