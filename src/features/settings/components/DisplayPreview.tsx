import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import type { Settings } from '@/shared/model';
import { VerticalGradient } from '@/shared/ui';
import { COLOR_FIELD_GRADIENTS, DARK_COLORS, FONT_FAMILIES, WATCH_SCREEN_COLOR } from '@/theme';

export const PREVIEW_RADIUS = 20;
const WIDTH = 72;
const HEIGHT = 84;
const RING_TICK_ANGLE_DEG = 13;
const TUNER_TICK_SPACING = 4.5;
/** Ticks up to this many positions from the center are inside the window. */
const IN_RANGE_TICK_OFFSET = 2;

/** Returns the ticks from `-sideCount` to `sideCount`, colored from too easy to too hard. */
function listTicks(sideCount: number): { offset: number; color: string }[] {
  return Array.from({ length: 2 * sideCount + 1 }, (_, index) => {
    const offset = index - sideCount;
    if (Math.abs(offset) <= IN_RANGE_TICK_OFFSET) return { offset, color: DARK_COLORS.inRangeMark };
    return { offset, color: offset < 0 ? DARK_COLORS.tooLowMark : DARK_COLORS.tooHighMark };
  });
}

function Value({ y, fontSize }: { y: number; fontSize: number }): ReactElement {
  return (
    <Text
      y={y}
      fontSize={fontSize}
      fontFamily={FONT_FAMILIES.bold}
      textAnchor="middle"
      fill={DARK_COLORS.textOnColor}
    >
      148
    </Text>
  );
}

function TickRing(): ReactElement {
  return (
    <G strokeWidth={2} strokeLinecap="round">
      {listTicks(10).map(({ offset, color }) => (
        <Line
          key={offset}
          y1={-28}
          y2={-24}
          stroke={color}
          transform={`rotate(${offset * RING_TICK_ANGLE_DEG})`}
        />
      ))}
      <Line y1={-29} y2={-22} stroke={DARK_COLORS.textOnColor} strokeWidth={3.5} />
      <Value y={6} fontSize={17} />
    </G>
  );
}

function Tuner(): ReactElement {
  return (
    <G strokeWidth={1.75} strokeLinecap="round">
      <Value y={-9} fontSize={17} />
      <Rect x={-11} y={4} width={22} height={20} rx={3} fill={DARK_COLORS.inRangeBackground} />
      {listTicks(6).map(({ offset, color }) => {
        const x = offset * TUNER_TICK_SPACING;
        return <Line key={offset} x1={x} x2={x} y1={10} y2={18} stroke={color} />;
      })}
      <Line y1={3} y2={25} stroke={DARK_COLORS.textOnColor} strokeWidth={3} />
    </G>
  );
}

/** A miniature of a watch display. The drawing's origin is its center. */
export function DisplayPreview({ display }: { display: Settings['displayDefault'] }): ReactElement {
  return (
    <View aria-hidden style={styles.screen}>
      {display === 'color' && <VerticalGradient colors={COLOR_FIELD_GRADIENTS.inRange} />}
      <View>
        <Svg
          width={WIDTH}
          height={HEIGHT}
          viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
        >
          {display === 'color' && <Value y={9} fontSize={24} />}
          {display === 'ring' && <TickRing />}
          {display === 'tuner' && <Tuner />}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { borderRadius: PREVIEW_RADIUS, overflow: 'hidden', backgroundColor: WATCH_SCREEN_COLOR },
});
