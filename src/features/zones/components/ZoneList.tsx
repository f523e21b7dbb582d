import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MISSING_VALUE, ZONE_NAMES } from '@/shared/format';
import { ZONE_PERCENT_BOUNDS, type TargetWindow, type ZoneBounds } from '@/shared/model';
import { AppText, ColorBar, ListCard, ListRow } from '@/shared/ui';
import { ZONE_COLORS } from '@/theme';

const ZONE_PURPOSES = ['Recovery', 'Easy, long runs', 'Steady', 'Tempo', 'Short efforts'];

function createZoneWindow(zoneBounds: ZoneBounds, zoneIndex: number): TargetWindow {
  const [low, high] = zoneBounds.slice(zoneIndex);
  return { name: `Zone ${zoneIndex + 1}`, metric: 'hr', mode: 'range', low, high };
}

function formatRange(bounds: number[], zoneIndex: number): string {
  return `${bounds[zoneIndex]}–${bounds[zoneIndex + 1]}`;
}

interface ZoneListProps {
  zoneBounds: ZoneBounds | null;
  onSelect?: (window: TargetWindow) => void;
}

export function ZoneList({ zoneBounds, onSelect }: ZoneListProps): ReactElement {
  return (
    <ListCard>
      {ZONE_NAMES.map((name, index) => (
        <ListRow
          key={name}
          title={`Z${index + 1} · ${name}`}
          titleVariant="bodyBold"
          subtitle={`${formatRange(ZONE_PERCENT_BOUNDS, index)}% · ${ZONE_PURPOSES[index]}`}
          leading={<ColorBar color={ZONE_COLORS[index]} />}
          trailing={
            <AppText variant="bodyBold" align="right" style={styles.range}>
              {zoneBounds ? formatRange(zoneBounds, index) : MISSING_VALUE}
              <AppText variant="captionBold" color="textCaption">
                {' bpm'}
              </AppText>
            </AppText>
          }
          onPress={
            zoneBounds && onSelect ? () => onSelect(createZoneWindow(zoneBounds, index)) : undefined
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // With large text, the unit wraps to a second line.
  range: { maxWidth: 108 },
});
