import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WindowMode } from '@/shared/model';
import { AppText } from '@/shared/ui';

/** Names the cue of each color on the track. */
export function TrackLegend({ mode }: { mode: WindowMode }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {mode !== 'max' && (
        <AppText variant="captionBold" color="tooLowText">
          Speed up
        </AppText>
      )}
      <AppText variant="captionBold" color="inRangeText">
        In range
      </AppText>
      {mode !== 'min' && (
        <AppText variant="captionBold" color="tooHighText">
          Ease off
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', justifyContent: 'space-between' },
});
