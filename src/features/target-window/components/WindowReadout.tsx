import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/settings';
import { formatMetricUnit, formatWindow, formatWindowBounds } from '@/shared/format';
import { findWindowError, type TargetWindow, type Units } from '@/shared/model';
import { AppText, FieldError } from '@/shared/ui';
import { SPACING } from '@/theme';

import { describeWindow } from '../lib/describeWindow';

/** The length of "9:00–9:30". Longer bounds need a smaller size to fit a narrow phone. */
const MAX_FULL_SIZE_LENGTH = 9;

interface WindowReadoutProps {
  window: TargetWindow;
  units: Units;
}

export function WindowReadout({ window, units }: WindowReadoutProps): ReactElement {
  const zoneBounds = useSettings((settings) => settings.zoneBounds);
  const bounds = formatWindowBounds(window, units);
  return (
    <View>
      <View accessible aria-label={`Target ${formatWindow(window, units)}`} style={styles.bounds}>
        <AppText variant="hero" style={bounds.length > MAX_FULL_SIZE_LENGTH && styles.longBounds}>
          {bounds}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {formatMetricUnit(window.metric, units)}
        </AppText>
      </View>
      {findWindowError(window) === 'tooNarrow' ? (
        <FieldError message="Window too narrow" align="center" />
      ) : (
        <AppText variant="caption" color="textCaption" align="center">
          {describeWindow(window, zoneBounds)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  longBounds: { fontSize: 42 },
});
