import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

const MAX_REGULAR_FONT_SCALE = 1.1;

/** Returns the factor by which a fixed size around text grows with the system text size. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** Returns true if the system text size is too large for four columns. */
export function useHasLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
