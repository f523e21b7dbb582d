import { Canvas, LinearGradient, Path, Skia, vec } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { clamp, useDerivedValue } from 'react-native-reanimated';

import type { WindowMode } from '@/shared/model';
import { useColors } from '@/theme';

import type { TrackLayout } from '../hooks/useTrackDrag';
import { convertPositionToX, listTickPositions } from '../lib/trackViewport';

export const TRACK_HEIGHT = 60;
const TICK_WIDTH = 3.5;
const IN_RANGE_TICK_HEIGHT = 40;
const OUT_OF_RANGE_TICK_HEIGHT = 22;
/** Appended to a hex color: 80% opacity. */
const OUT_OF_RANGE_ALPHA = 'CC';

interface TrackTicksProps {
  layout: TrackLayout;
  mode: WindowMode;
}

export function TrackTicks({ layout, mode }: TrackTicksProps): ReactElement {
  const { markers, viewport, scale, width } = layout;
  const colors = useColors();

  const band = useDerivedValue(() => ({
    leftX: mode === 'max' ? 0 : convertPositionToX(markers.get().left, viewport.get(), width),
    rightX: mode === 'min' ? width : convertPositionToX(markers.get().right, viewport.get(), width),
  }));

  const path = useDerivedValue(() => {
    const { leftX, rightX } = band.get();
    const builder = Skia.PathBuilder.Make();
    for (const position of listTickPositions(viewport.get(), scale)) {
      const x = convertPositionToX(position, viewport.get(), width);
      if (x < TICK_WIDTH / 2 || x > width - TICK_WIDTH / 2) continue;
      const height = x >= leftX && x <= rightX ? IN_RANGE_TICK_HEIGHT : OUT_OF_RANGE_TICK_HEIGHT;
      builder.moveTo(x, (TRACK_HEIGHT - height) / 2).lineTo(x, (TRACK_HEIGHT + height) / 2);
    }
    return builder.build();
  });

  // Two stops at one offset switch the gradient's color there without blending.
  const gradientStops = useDerivedValue(() => {
    const leftStop = clamp(band.get().leftX / width, 0, 1);
    const rightStop = clamp(band.get().rightX / width, 0, 1);
    return [leftStop, leftStop, rightStop, rightStop];
  });

  return (
    <Canvas style={{ width, height: TRACK_HEIGHT }}>
      <Path path={path} style="stroke" strokeWidth={TICK_WIDTH} strokeCap="round">
        <LinearGradient
          start={vec(0, 0)}
          end={vec(width, 0)}
          positions={gradientStops}
          colors={[
            colors.tooLowMark + OUT_OF_RANGE_ALPHA,
            colors.inRangeMark,
            colors.inRangeMark,
            colors.tooHighMark + OUT_OF_RANGE_ALPHA,
          ]}
        />
      </Path>
    </Canvas>
  );
}
