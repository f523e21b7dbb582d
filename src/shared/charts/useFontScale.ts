import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

/** Returns the factor by which a fixed size around text grows with the system text size. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
