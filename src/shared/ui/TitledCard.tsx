import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

interface TitledCardProps {
  title: string;
  /** Shown at the end of the title's row. */
  caption?: string;
  children: ReactNode;
}

export function TitledCard({ title, caption, children }: TitledCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyBold">
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textCaption">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
