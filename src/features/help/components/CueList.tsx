import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, ListCard } from '@/shared/ui';
import { RADIUS, SPACING, useColors } from '@/theme';

import type { CueDescription } from '../lib/cueDescriptions';

function TapRhythm({ cue }: { cue: CueDescription }): ReactElement {
  const colors = useColors();
  const tapStyle = [styles.tap, { backgroundColor: colors[cue.markColor] }];
  return (
    <View style={styles.rhythm}>
      {[...cue.rhythm].map((symbol, index) => (
        <View key={index} style={symbol === '|' ? tapStyle : styles.pause} />
      ))}
    </View>
  );
}

interface CueListProps {
  cues: CueDescription[];
  hasMeanings?: boolean;
}

export function CueList({ cues, hasMeanings = false }: CueListProps): ReactElement {
  return (
    <ListCard>
      {cues.map((cue) => (
        <View key={cue.word} accessible style={styles.cue}>
          <View style={styles.row}>
            <View style={styles.text}>
              <AppText variant="bodyBold" color={cue.textColor}>
                {cue.word}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {cue.tapPattern}
              </AppText>
            </View>
            <TapRhythm cue={cue} />
          </View>
          {hasMeanings && (
            <AppText variant="caption" color="textCaption" style={styles.meaning}>
              {cue.meaning}
            </AppText>
          )}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  cue: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, paddingVertical: SPACING.xxs },
  meaning: { paddingVertical: SPACING.xs },
  rhythm: { flexDirection: 'row', justifyContent: 'center', width: 110 },
  tap: { width: 6, height: 24, marginHorizontal: SPACING.xxs, borderRadius: RADIUS.pill },
  pause: { width: 5 },
});
