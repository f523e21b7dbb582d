import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/ui';
import { SPACING } from '@/theme';

/** On a shorter screen, the logo would push the cues out of the viewport. */
const MIN_HEIGHT_FOR_LOGO = 700;

export function Introduction(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height >= MIN_HEIGHT_FOR_LOGO && (
        <Image source={require('../../../../assets/logo.png')} style={styles.logo} />
      )}
      <AppText role="heading" variant="title" align="center">
        {'Run by feel.\nStay in your window.'}
      </AppText>
      <AppText color="textSecondary" align="center">
        Holdpace taps your wrist when your heart rate or pace drifts. It needs an Apple Watch.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  logo: { width: 88, height: 88, marginBottom: SPACING.sm },
});
